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

test("with a dead speaker the microphone stays shut, so that the follow-ups are heard", async () => {
    const app = await startMorning();
    const { audio, calls, microphone, speaker } = app.services;
    await app.advanceTo(tuesday("06:59"));
    await audio.listen(() => {});
    speaker.fail("play");

    await app.advanceTo(tuesday("07:00"));
    calls.length = 0;
    await app.advanceTo(tuesday("07:02"));
    expect(microphone.isOpen()).toBe(false);
    expect(calls).not.toContain("microphone.start");

    await app.dispatch(stopRing());
    expect(microphone.isOpen()).toBe(true);
});
