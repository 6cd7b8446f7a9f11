import { skipNext } from "@/state/actions/alarmActions";
import { stopRing } from "@/state/actions/ringActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectDraftRingAt } from "@/state/selectors/sunriseSelectors";

import { short, startMorning, timesOf, tuesday } from "../../support/alarms";
import { LONDON } from "../../support/seed";

const DRAFT = { sunriseOffsetMin: 60 };

// The sun rises at 08:02 that Tuesday, and at 08:01 the next day.
test.each([
    ["switched off", "07:00", settingsChanged({ sunriseEnabled: false }), "01-12 09:02"],
    ["after it has rung", "08:02", stopRing(), "01-13 09:01"],
    ["with a skip", "07:00", skipNext("sunrise"), "01-13 09:01"],
    ["in a pause", "07:00", settingsChanged({ pausedUntil: "2027-01-13" }), "01-13 09:01"]
])(
    "the sunrise editor shows the ring that Save arms, %s",
    async (_, time, action, ring) => {
        const app = await startMorning({
            alarms: [],
            settings: { ...LONDON, sunriseEnabled: true }
        });
        await app.advanceTo(tuesday(time));
        await app.dispatch(action);
        expect(short(selectDraftRingAt(app.state(), DRAFT))).toBe(ring);

        await app.dispatch(settingsChanged({ ...DRAFT, sunriseEnabled: true }));
        expect(timesOf(app.pending())[0]).toBe(ring);
    }
);
