import { deleteAlarm, saveAlarm, testAlarm } from "@/state/actions/alarmActions";
import { snoozeRing, stopRing } from "@/state/actions/ringActions";
import { stopTracking } from "@/state/actions/sessionActions";
import { exclusionOf } from "@/utils/sleep/sleepDays";
import { HOUR, MINUTE } from "@/utils/time/units";

import { atMinute, startInBed } from "../../support/inBed";

test("the wake time moves the Session to ringing, and Stop to done", async () => {
    const app = await startInBed();
    await app.until(59.9);
    expect(app.session().state).toBe("tracking");
    await app.until(60);
    expect(app.session().state).toBe("ringing");
    expect(app.services.speaker.isAudible()).toBe(true);
    await app.until(61);
    await app.dispatch(stopRing());
    expect(app.night()).toMatchObject({
        state: "done",
        endedBy: "alarm",
        alarmSource: "alarm-1",
        plannedWake: atMinute(60),
        actualWake: atMinute(61),
        summary: { durationMin: 61 }
    });
});

test("an alarm during wind-down rings, and the short night is done but left out", async () => {
    const app = await startInBed({
        settings: { windDownMin: 30 },
        alarms: [{ hour: 0, minute: 5 }]
    });
    await app.until(5);
    expect(app.session().state).toBe("ringing");
    await app.dispatch(snoozeRing());
    expect(app.services.speaker.playing()).toBeNull();
    await app.until(14);
    await app.dispatch(stopRing());
    expect(app.night().state).toBe("done");
    expect(exclusionOf(app.night())).toBe("short");
});

test("snoozes are counted from the first ring", async () => {
    const app = await startInBed({ placement: "nightstand" });
    for (const minute of [60, 69]) {
        await app.until(minute);
        await app.dispatch(snoozeRing());
        expect(app.session().state).toBe("tracking");
    }
    await app.until(78);
    await app.dispatch(stopRing());
    expect(app.night()).toMatchObject({
        snoozes: 2,
        plannedWake: atMinute(60),
        firstRingAt: atMinute(60),
        summary: { staging: "still", wakeQuality: 60 }
    });
});

test("Stop tracking during a snooze counts as waking", async () => {
    const app = await startInBed();
    await app.until(60);
    await app.dispatch(snoozeRing());
    await app.until(64);
    await app.dispatch(stopTracking());
    expect(app.night()).toMatchObject({ snoozes: 1, actualWake: atMinute(64) });
});

test("Sleep on keeps the night going until the next alarm", async () => {
    const app = await startInBed({ alarms: [{ hour: 0, minute: 20 }, { hour: 1 }] });
    await app.until(20);
    await app.dispatch(stopRing({ sleepOn: true }));
    expect(app.session()).toMatchObject({ state: "tracking", alarmSource: "alarm-2" });
    await app.until(60);
    await app.dispatch(stopRing());
    expect(app.night()).toMatchObject({ start: atMinute(0), firstRingAt: atMinute(60) });
});

test("an unanswered alarm closes the night as missed, and its vibration is no motion", async () => {
    const app = await startInBed();
    await app.until(125);
    expect(app.night()).toMatchObject({
        state: "done",
        endedBy: "missed",
        actualWake: null,
        summary: { wakeQuality: null }
    });
    expect(
        new Set(
            app
                .epochs()
                .slice(60)
                .map(({ motion }) => motion)
        )
    ).toEqual(new Set([null]));
});

test("a night that the app slept through ends at its alarm, not that evening", async () => {
    const app = await startInBed();
    await app.until(5);
    await app.jump(18 * HOUR);
    expect(app.night()).toMatchObject({ endedBy: "missed", end: atMinute(60) });
});

test("Stop on the notification ends the night", async () => {
    const app = await startInBed({ platform: "android" });
    await app.background();
    await app.jump(62 * MINUTE);
    app.services.scheduler.tap("stop");
    await app.foreground();
    expect(app.night()).toMatchObject({
        firstRingAt: atMinute(60),
        actualWake: atMinute(62),
        summary: { staging: "sparse" }
    });
});

test("a test alarm leaves the night alone", async () => {
    const app = await startInBed();
    const before = app.session();
    await app.dispatch(testAlarm());
    await app.until(0.5);
    expect(app.state().ring.active).not.toBeNull();
    await app.dispatch(stopRing());
    expect(app.session()).toEqual(before);
});

test("the planned wake follows alarms that are edited in the night", async () => {
    const app = await startInBed({ alarms: [{ hour: 17 }] });
    expect(app.session().plannedWake).toBeNull();
    const { id } = await app.dispatch(saveAlarm({ hour: 2 }));
    expect(app.session()).toMatchObject({ alarmSource: id, plannedWake: atMinute(120) });
    await app.dispatch(deleteAlarm(id));
    expect(app.session()).toMatchObject({ alarmSource: null, plannedWake: null });
});

describe("naps", () => {
    test.each([20, 45, 90])(
        "one of %i minutes rings then, with no wind-down",
        async (napMin) => {
            const app = await startInBed({
                napMin,
                alarms: [],
                settings: { windDownMin: 10 }
            });
            expect(app.session()).toMatchObject({
                state: "tracking",
                alarmSource: "nap"
            });
            expect(app.ringTimes()).toEqual([atMinute(napMin)]);
            await app.until(napMin);
            await app.dispatch(stopRing());
            expect(app.night()).toMatchObject({
                kind: "nap",
                summary: { durationMin: napMin }
            });
        }
    );

    test("sleeping on after one makes it the night, still with no wind-down", async () => {
        const app = await startInBed({ napMin: 20, settings: { windDownMin: 30 } });
        await app.until(20);
        await app.dispatch(stopRing({ sleepOn: true }));
        expect(app.session()).toMatchObject({ kind: "night", state: "tracking" });
        expect(app.services.speaker.playing()).toBeNull();
    });

    test("one that is cut short is not aborted, and takes only its own alarm with it", async () => {
        const app = await startInBed({ napMin: 20 });
        await app.until(5);
        await app.dispatch(stopTracking());
        expect(app.night().state).toBe("done");
        expect(app.ringTimes()).toEqual([atMinute(60)]);
    });
});
