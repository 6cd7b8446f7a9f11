import { armNap, skipNext } from "@/state/actions/alarmActions";
import { deleteNights, saveNight } from "@/state/actions/nightActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectTonightsBedtime } from "@/state/selectors/bedtimeSelectors";
import { bedtimeLeadMin } from "@/utils/energy/bedtime";
import { HOUR, toIso } from "@/utils/time/units";

import { daily } from "../../support/alarms";
import { LONDON } from "../../support/seed";
import { sleepOn } from "../../support/sleeps";
import { startTestApp } from "../../support/testApp";

const startAt = (time, alarms = [daily(7)]) =>
    startTestApp({ now: `${time}:00Z`, alarms });

/** In UTC, which is London's winter time. */
const bedtimeOf = (app) => {
    const bedtime = selectTonightsBedtime(app.state());
    return bedtime && toIso(bedtime.at).slice(0, 16);
};

describe("tonight's bedtime", () => {
    test("leaves the sleep need, and 15 minutes to fall asleep", async () => {
        const app = await startAt("2027-01-11T20:00");
        expect(bedtimeOf(app)).toBe("2027-01-11T22:45");
        await app.dispatch(settingsChanged({ sleepNeedMin: 390 }));
        expect(bedtimeOf(app)).toBe("2027-01-12T00:15");
    });

    test("learns the time to fall asleep from three nights", async () => {
        const app = await startAt("2027-01-11T20:00");
        const nights = [25, 200, 30].map((latencyMin, step) =>
            sleepOn(`2027-01-0${step + 5}`, "23:00-07:00", { summary: { latencyMin } })
        );
        for (const night of nights) await app.dispatch(saveNight(night));
        expect(bedtimeOf(app)).toBe("2027-01-11T22:30");
        await app.dispatch(deleteNights([nights[0].id]));
        expect(bedtimeOf(app)).toBe("2027-01-11T22:45");
    });

    test("allows an hour at most for falling asleep", () => {
        expect(bedtimeLeadMin(480, 150)).toBe(540);
    });

    test("comes an hour earlier when the clocks go forward", async () => {
        expect(bedtimeOf(await startAt("2027-03-27T20:00"))).toBe("2027-03-27T21:45");
    });

    test.each([
        ["stays once it has passed", "01:00", [daily(7)], "2027-01-10T22:45"],
        ["moves on shortly before waking", "05:00", [daily(7)], "2027-01-11T22:45"],
        ["ignores a backup alarm", "05:00", [daily(7), daily(9)], "2027-01-11T22:45"],
        [
            "ignores an evening reminder",
            "09:00",
            [daily(7), daily(21)],
            "2027-01-11T22:45"
        ],
        ["serves a day sleeper", "06:00", [daily(17)], "2027-01-11T08:45"],
        ["needs an alarm", "20:00", [], null]
    ])("%s", async (_, time, alarms, expected) => {
        expect(bedtimeOf(await startAt(`2027-01-11T${time}`, alarms))).toBe(expected);
    });

    test("ignores a nap, and goes when tomorrow's alarm is skipped", async () => {
        const app = await startAt("2027-01-11T08:00");
        await app.dispatch(armNap(app.now() + 4 * HOUR));
        expect(bedtimeOf(app)).toBe("2027-01-11T22:45");
        await app.dispatch(skipNext("alarm-1"));
        expect(bedtimeOf(app)).toBeNull();
    });

    test("follows the sunrise, and the reminder is set for the same minute", async () => {
        const app = await startTestApp({
            now: "2027-06-20T12:00:00Z",
            settings: { ...LONDON, sunriseEnabled: true, bedtimeReminder: true }
        });
        expect(bedtimeOf(app)).toBe("2027-06-20T19:28"); // 04:43 summer time, less 8 h 15 min
        expect(app.pending().map(({ at }) => toIso(at))).toContain(
            "2027-06-20T19:28:00.000Z"
        );
    });
});
