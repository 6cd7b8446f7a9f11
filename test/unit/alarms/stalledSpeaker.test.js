import { stopRing } from "@/state/actions/ringActions";
import { DEFAULT_TONE } from "@/utils/model/alarm";
import { SECOND } from "@/utils/time/units";

import { startMorning, tuesday } from "../../support/alarms";

test.each(["play", "stop"])(
    "a call to %s that never returns costs the alarm only seconds",
    async (method) => {
        const app = await startMorning();
        const { audio, speaker } = app.services;
        await audio.play("windDown", { tone: "drift" }, { loop: true });
        jest.spyOn(speaker, method).mockReturnValueOnce(new Promise(() => {}));

        await app.advanceTo(tuesday("07:00"));
        await app.advance(10 * SECOND);
        expect(speaker.playing().source).toEqual({ tone: DEFAULT_TONE });

        await app.dispatch(stopRing());
        expect(speaker.playing().source).toEqual({ tone: "drift" });
    }
);
