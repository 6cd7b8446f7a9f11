import { deleteAlarm, setAlarmEnabled, testAlarm } from "@/state/actions/alarmActions";
import { cancelSnooze, snoozeRing, stopRing } from "@/state/actions/ringActions";
import { selectMissed, selectNextRing } from "@/state/selectors/alarmSelectors";
import { MINUTE, SECOND } from "@/utils/time/units";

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

const SUNRISE_AT_SEVEN = { ...LONDON, sunriseEnabled: true, wakeLatestMin: 420 };

const tapWhileClosed = async (time, action) => {
    const app = await startMorning();
    app.kill();
    await app.advanceTo(tuesday(time));
    const item = app.phone.get().tray.at(-1);
    app.services.scheduler.tap(action, item);
    return { app: await app.reopen(), item };
};

describe("Stop", () => {
    test("cancels the follow-ups, which replanning and a restart leave alone", async () => {
        const app = await startRinging();
        const followUps = app.pending().slice(0, 2);
        await app.advance(30 * SECOND);
        await app.reopen();
        expect(leftToday(app)).toEqual(["07:01", "07:02"]);
        expect(app.pending().slice(0, 2)).toEqual(followUps);

        await app.advance(40 * SECOND);
        await app.dispatch(stopRing());
        expect([leftToday(app), app.phone.get().tray]).toEqual([[], []]);
    });

    test("is final, even if the follow-ups cannot be cancelled", async () => {
        const app = await startRinging();
        app.services.scheduler.fail("cancel");
        await app.dispatch(stopRing());
        await app.advance(3 * MINUTE);
        await app.reopen();
        expect([ringing(app), app.phone.get().tray]).toEqual([null, []]);
    });

    test("ends both of two alarms that ran into each other", async () => {
        const app = await startRinging({
            alarms: [daily(7, 0, { label: "Up" }), daily(7, 1, { label: "Now" })]
        });
        const followUps = app.pending().slice(1, 3);
        await app.advance(MINUTE);
        expect(app.pending().slice(0, 2)).toEqual(followUps);
        expect(ringing(app).labels).toEqual(["Now", "Up"]);
        await app.dispatch(stopRing());
        expect([ringing(app), leftToday(app)]).toEqual([null, []]);
    });
});

describe("Snooze", () => {
    test("survives a kill, has follow-ups, and fits a full plan", async () => {
        const app = await startRinging({ alarms: [daily(7), daily(5), daily(6)] });
        await app.advance(20 * SECOND);
        await app.dispatch(snoozeRing());
        await app.reopen();
        expect(leftToday(app)).toEqual(["07:09:20", "07:10:20", "07:11:20"]);
        expect(app.pending()).toHaveLength(64);
    });

    test("works three times, at the sunrise alarm's own length", async () => {
        const app = await startRinging({
            alarms: [],
            settings: { ...SUNRISE_AT_SEVEN, sunriseSnoozeMin: 5 }
        });
        for (const canSnoozeAgain of [true, true, false]) {
            await app.dispatch(snoozeRing());
            expect([ringing(app), app.pending()[0].payload.canSnooze]).toEqual([
                null,
                canSnoozeAgain
            ]);
            await app.advance(5 * MINUTE);
        }
        await app.dispatch(snoozeRing());
        expect(short(ringing(app).at)).toBe("01-12 07:15");
    });

    test("merges with an alarm in the minute it ends", async () => {
        const app = await startRinging({ alarms: [daily(7), daily(7, 9)] });
        await app.advance(20 * SECOND);
        await app.dispatch(snoozeRing());
        expect(leftToday(app)).toEqual(["07:09", "07:10", "07:11"]);
        await app.advanceTo(tuesday("07:09:05"));
        await app.dispatch(stopRing());
        await app.advance(MINUTE);
        expect(ringing(app)).toBeNull();
    });

    test("outlasts a one-off switching itself off, and another alarm's Stop", async () => {
        const app = await startRinging({ alarms: [{ hour: 7 }, daily(7, 5)] });
        await app.dispatch(snoozeRing());
        await app.advance(5 * MINUTE);
        await app.dispatch(stopRing());
        expect(app.state().alarms[0].enabled).toBe(false);
        expect(leftToday(app)).toEqual(["07:09", "07:10", "07:11"]);
    });

    test.each([
        ["deleted", deleteAlarm("alarm-1"), {}],
        ["switched off", setAlarmEnabled("alarm-1", false), {}],
        [
            "the sunrise, switched off",
            setAlarmEnabled("sunrise", false),
            { alarms: [], settings: SUNRISE_AT_SEVEN }
        ]
    ])("leaves nothing pending when the alarm is %s", async (_, action, options) => {
        const app = await startRinging(options);
        await app.dispatch(snoozeRing());
        await app.dispatch(action);
        expect(app.pending()).toEqual([]);
    });

    test("can be cancelled by someone who is up", async () => {
        const app = await startRinging();
        await app.dispatch(snoozeRing());
        await app.dispatch(cancelSnooze(selectNextRing(app.state())));
        expect(timesOf(app.pending())[0]).toBe("01-13 07:00");
    });
});

describe("a notification", () => {
    test("opens the ring from a cold start", async () => {
        const { app } = await tapWhileClosed("07:30", "open");
        expect(short(ringing(app).at)).toBe("01-12 07:00");
        expect(app.services.speaker.isAudible()).toBe(true);
    });

    test.each([
        ["stop", []],
        ["snooze", ["07:09:10", "07:10:10", "07:11:10"]]
    ])("has its %s button obeyed without a sound", async (action, left) => {
        const { app } = await tapWhileClosed("07:00:10", action);
        expect([ringing(app), leftToday(app)]).toEqual([null, left]);
        expect(app.services.calls).not.toContain("speaker.play");
    });

    test("rings nothing after 30 minutes, and leaves a note", async () => {
        const { app } = await tapWhileClosed("07:31", "snooze");
        expect([ringing(app), leftToday(app)]).toEqual([null, []]);
        expect(short(selectMissed(app.state()).at)).toBe("01-12 07:00");
    });

    test.each([5, 120])(
        "that Android replays %i minutes after Stop does nothing",
        async (minutes) => {
            const { app, item } = await tapWhileClosed("07:00:10", "stop");
            app.kill();
            await app.advance(minutes * MINUTE);
            app.services.scheduler.tap("open", item);
            await app.reopen();
            expect([ringing(app), selectMissed(app.state())]).toEqual([null, null]);
        }
    );

    test("that comes ahead of the app's clock is the same ring", async () => {
        const app = await startMorning({ now: tuesday("06:59:59") });
        app.services.scheduler.fire();
        expect(short(ringing(app).at)).toBe("01-12 07:00");
        await app.dispatch(stopRing());
        await app.advance(MINUTE);
        expect(ringing(app)).toBeNull();
    });

    test("that the system is late with is not cancelled", async () => {
        const app = await startMorning();
        const [late] = app.pending();
        await app.advanceTo(tuesday("07:00:01"));
        app.services.scheduler.pending = async () => [late, ...app.pending()];
        const cancel = jest.spyOn(app.services.scheduler, "cancel");
        await app.background();
        expect(cancel).not.toHaveBeenCalled();
    });

    test("with a payload that is not ours is ignored", async () => {
        const app = await startMorning();
        app.services.scheduler.tap("open", { payload: { kind: "ring", occurrence: 7 } });
        expect([ringing(app), selectMissed(app.state())]).toEqual([null, null]);
    });
});

describe("Test my alarm", () => {
    test("sounds a real notification in 10 s, and leaves the alarms alone", async () => {
        const app = await startMorning({ alarms: [daily(7, 0, { soundId: "bugle" })] });
        await app.dispatch(testAlarm());
        expect(selectNextRing(app.state()).sources).toEqual(["alarm-1"]);
        await app.advance(10 * SECOND);
        expect(app.phone.get().tray).toMatchObject([{ soundId: "bugle" }]);
        await app.dispatch(stopRing());
        expect(leftToday(app)).toEqual(["07:00", "07:01", "07:02"]);
    });

    test("says so when notifications are refused", async () => {
        const app = await startMorning({ permissions: { notifications: "refusing" } });
        await app.dispatch(testAlarm());
        expect(app.state().toast.key).toBe("ring.test.refused");
        await app.advance(10 * SECOND);
        expect(ringing(app)).toBeNull();
    });
});
