import {
    armNap,
    cancelNap,
    saveAlarm,
    skipNext,
    skipOccurrence,
    unskip
} from "@/state/actions/alarmActions";
import { ringEarly, stopRing } from "@/state/actions/ringActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectNextBySource, selectNextRing } from "@/state/selectors/alarmSelectors";
import { DAY, HOUR, MINUTE } from "@/utils/time/units";

import {
    daily,
    leftToday,
    ringing,
    short,
    startMorning,
    startRinging,
    timesOf,
    tuesday
} from "../../support/alarms";
import { LONDON } from "../../support/seed";

// The sun rises at 08:02 that Tuesday, and at 08:01 the next day.
const SUNRISE = { alarms: [], settings: { ...LONDON, sunriseEnabled: true } };

const nextArmed = (app) => timesOf(app.pending())[0];

const startStopped = async (options) => {
    const app = await startRinging(options);
    await app.dispatch(stopRing());
    return app;
};

const arriveIn = (app, zone) => {
    app.kill();
    app.phone.set({ zone });
    return app.reopen();
};

describe("an edit around the ring time", () => {
    test("an alarm made at 07:00:30 for 07:00 is tomorrow's", async () => {
        const app = await startMorning({ alarms: [daily(22)] });
        await app.advanceTo(tuesday("07:00:30"));
        await app.dispatch(saveAlarm({}));
        expect(ringing(app)).toBeNull();
        expect(timesOf(app.pending()).slice(0, 2)).toEqual([
            "01-12 22:00",
            "01-13 07:00"
        ]);
    });

    test("a sunrise moved into the past does not ring", async () => {
        const app = await startMorning(SUNRISE);
        await app.advanceTo(tuesday("07:40"));
        await app.dispatch(settingsChanged({ sunriseOffsetMin: -30 }));
        expect([ringing(app), nextArmed(app)]).toEqual([null, "01-13 07:31"]);
    });

    test("a sunrise that rang while the app was closed does not ring again", async () => {
        const app = await startMorning(SUNRISE);
        app.kill();
        await app.advanceTo(tuesday("09:00"));
        await app.reopen();
        await app.dispatch(settingsChanged({ sunriseOffsetMin: 120 }));
        expect(nextArmed(app)).toBe("01-13 10:01");
    });

    test.each([
        ["a few minutes more ring today", daily(7), { minute: 15 }, "01-12 07:15"],
        ["a new label waits for tomorrow", daily(7), { label: "Gym" }, "01-13 07:00"],
        ["a time later in the day rings today", daily(7), { hour: 14 }, "01-12 14:00"],
        [
            "a one-off can be used again at once",
            { hour: 7 },
            { minute: 5, enabled: true },
            "01-12 07:05"
        ]
    ])("after Stop, %s", async (_, alarm, change, next) => {
        const app = await startStopped({ alarms: [alarm] });
        await app.dispatch(saveAlarm({ id: "alarm-1", ...change }));
        expect(nextArmed(app)).toBe(next);
    });

    test.each([{ hour: 24 }, { label: "x".repeat(41) }, { id: "sunrise" }])(
        "%j is refused",
        async (fields) => {
            const app = await startMorning({ alarms: [] });
            await expect(app.dispatch(saveAlarm(fields))).rejects.toThrow();
            expect(app.state().alarms).toEqual([]);
        }
    );
});

test("one-offs switch themselves off, even if the app was closed", async () => {
    const settings = { ...SUNRISE.settings, sunriseRepeatDays: [] };
    const app = await startMorning({ alarms: [{ hour: 7 }], settings });
    app.kill();
    await app.advance(3 * DAY + 15 * MINUTE);
    await app.reopen();
    expect([
        app.stored("alarms")[0].enabled,
        app.stored("settings").sunriseEnabled
    ]).toEqual([false, false]);
    expect([ringing(app), app.pending()]).toEqual([null, []]);
});

describe("travel", () => {
    test("classic alarms follow the new wall clock, with no ring for a time jumped over", async () => {
        const app = await arriveIn(
            await startMorning({ now: tuesday("06:10") }),
            "Europe/Paris"
        );
        expect([ringing(app), nextArmed(app)]).toEqual([null, "01-13 06:00"]);
    });

    test("a morning that has rung does not ring again further west", async () => {
        const app = await arriveIn(await startStopped(), "Atlantic/Azores");
        expect(nextArmed(app)).toBe("01-13 08:00");
    });

    test("a ring at the old zone's time does not use up the new zone's morning", async () => {
        const app = await startMorning({ alarms: [{ hour: 7 }] });
        app.kill();
        await app.advanceTo(tuesday("07:00:20"));
        app.services.scheduler.tap("stop");
        await arriveIn(app, "America/New_York");
        expect([ringing(app), leftToday(app)]).toEqual([
            null,
            ["12:00", "12:01", "12:02"]
        ]);
    });

    test("a date lived twice across the date line has two mornings", async () => {
        const app = await startStopped({ zone: "Pacific/Auckland", alarms: [daily(20)] });
        await arriveIn(app, "Pacific/Honolulu");
        expect(nextArmed(app)).toBe("01-13 06:00");
    });
});

describe("the phone's clock", () => {
    test("put back a little, does not bring back a stopped ring", async () => {
        const app = await startStopped();
        await app.jump(-10 * MINUTE);
        await app.advance(11 * MINUTE);
        expect([ringing(app), nextArmed(app)]).toEqual([null, "01-13 07:00"]);
    });

    test("put right after running far ahead, still gives the real morning", async () => {
        const app = await startStopped();
        await app.jump(-9 * HOUR);
        await app.advance(MINUTE);
        expect(nextArmed(app)).toBe("01-12 07:00");
    });
});

describe("skipping", () => {
    const statusOf = (app) => {
        const { next, skippedAt } = selectNextBySource(app.state())["alarm-1"];
        return [short(next.at), skippedAt && short(skippedAt)];
    };

    test("leaves out one date, can be undone, and ends by itself", async () => {
        const app = await startMorning();
        await app.dispatch(skipNext("alarm-1"));
        await app.reopen();
        expect(statusOf(app)).toEqual(["01-13 07:00", "01-12 07:00"]);
        expect(nextArmed(app)).toBe("01-13 07:00");

        await app.dispatch(unskip("alarm-1"));
        expect(statusOf(app)).toEqual(["01-12 07:00", null]);

        await app.dispatch(skipNext("alarm-1"));
        await app.advanceTo(tuesday("07:00"));
        expect([ringing(app), ...statusOf(app)]).toEqual([null, "01-13 07:00", null]);
    });

    test("the first date after a long pause leaves the next one armed", async () => {
        const app = await startMorning({
            alarms: [{ hour: 7, repeatDays: [1] }],
            settings: { pausedUntil: "2027-03-02" }
        });
        await app.dispatch(skipNext("alarm-1"));
        expect(statusOf(app)).toEqual(["03-15 07:00", "03-08 07:00"]);
        expect(nextArmed(app)).toBe("03-15 07:00");
    });

    test("one alarm leaves another in its minute, and an occurrence takes both", async () => {
        const app = await startMorning({ alarms: [daily(7), daily(7), { hour: 7 }] });
        await app.dispatch(skipNext("alarm-1"));
        const shared = selectNextRing(app.state());
        expect(shared.sources).toEqual(["alarm-2", "alarm-3"]);
        await app.dispatch(skipOccurrence(shared));
        expect([leftToday(app), app.state().alarms[2].enabled]).toEqual([[], false]);
    });
});

test("a nap rings through a pause, replaces the last and can be cancelled", async () => {
    const app = await startMorning({ settings: { pausedUntil: "2027-01-20" } });
    await app.dispatch(armNap(app.now() + 90 * MINUTE));
    await app.dispatch(armNap(app.now() + 20 * MINUTE));
    expect(leftToday(app)).toEqual(["07:10", "07:11", "07:12"]);
    await app.dispatch(cancelNap());
    expect(leftToday(app)).toEqual([]);
});

test.each([
    [daily(7), "01-13 07:00"],
    [{ hour: 7 }, undefined]
])("an early ring replaces its occurrence: %j", async (alarm, next) => {
    const app = await startMorning({ alarms: [alarm] });
    await app.dispatch(ringEarly(selectNextRing(app.state())));
    expect(leftToday(app)).toEqual(["06:51", "06:52"]);
    await app.dispatch(stopRing());
    await app.advanceTo(tuesday("07:01"));
    expect([ringing(app), nextArmed(app)]).toEqual([null, next]);
});
