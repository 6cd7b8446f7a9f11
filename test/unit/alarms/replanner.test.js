import { deleteAlarm, saveAlarm } from "@/state/actions/alarmActions";
import { stopRing } from "@/state/actions/ringActions";
import { goToBed } from "@/state/actions/sessionActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { eraseAllData, unreadableAcknowledged } from "@/state/actions/storageActions";
import { selectPlanFailed } from "@/state/selectors/alarmSelectors";
import { range } from "@/utils/numbers";
import { DAY, MINUTE } from "@/utils/time/units";

import {
    daily,
    leftToday,
    ringing,
    startMorning,
    timesOf,
    tuesday
} from "../../support/alarms";

const moveTo = (hour) => saveAlarm({ id: "alarm-1", hour });
const changes = ({ services }) =>
    services.calls.filter((call) => /^scheduler\.(schedule|cancel)$/.test(call));
const hoursOf = (app) => [
    ...new Set(timesOf(app.pending()).map((time) => time.slice(6)))
];

test("a pass that changes nothing makes no call, in the same run or the next", async () => {
    const app = await startMorning({ alarms: [daily(7), daily(8), daily(9)] });
    const before = changes(app).length;
    await app.background();
    await app.advance(MINUTE);
    await app.foreground();
    await app.reopen();
    expect([before, changes(app).length]).toEqual([61, 61]);
});

test("each alarm lists the ids of its own notifications", async () => {
    const app = await startMorning({ alarms: [{ hour: 7 }, { hour: 8 }] });
    await app.dispatch(moveTo(9));
    const ids = app.pending().map(({ id }) => id);
    const stored = app.stored("alarms").map(({ notificationIds }) => notificationIds);
    expect(stored).toEqual([ids.slice(3), ids.slice(0, 3)]);
});

test("opening the app after weeks fills the plan again", async () => {
    const app = await startMorning();
    app.kill();
    await app.advance(35 * DAY);
    expect(app.pending()).toEqual([]);
    await app.reopen();
    expect(timesOf(app.pending())).toHaveLength(30);
});

test("edits during a pass wait for it, and only the last is left", async () => {
    const app = await startMorning();
    const before = changes(app).length;
    const release = app.services.scheduler.hold("schedule");
    for (const hour of [8, 9, 10]) await app.dispatch(moveTo(hour));
    expect(changes(app)).toHaveLength(before + 1);

    release();
    await app.settle();
    expect(hoursOf(app)).toEqual(["10:00"]);
});

test.each(range(0, 14))(
    "a kill after %i calls at the cap leaves each morning armed",
    async (calls) => {
        const app = await startMorning({ alarms: [daily(7), daily(20), daily(21)] });
        const { scheduler } = app.services;
        let left = calls;
        for (const method of ["schedule", "cancel"]) {
            const call = scheduler[method];
            scheduler[method] = async (...args) =>
                left-- === 0 ? app.kill() : call(...args);
        }
        await app.dispatch(moveTo(8));
        const mornings = timesOf(app.pending()).filter((time) => / 0[78]/.test(time));
        expect(new Set(mornings.map((time) => time.slice(0, 5))).size).toBe(7);
        expect(mornings.length).toBeLessThanOrEqual(8);

        await app.reopen();
        expect(hoursOf(app)).toEqual(["08:00", "20:00", "21:00"]);
        expect(selectPlanFailed(app.state())).toBe(false);
    }
);

test.each(["pending", "schedule", "cancel"])(
    "a failing %s is shown and retried, and the old ring stays",
    async (method) => {
        const app = await startMorning();
        const mend = app.services.scheduler.fail(method);
        await app.dispatch(moveTo(8));
        expect(selectPlanFailed(app.state())).toBe(true);
        expect(leftToday(app)).toContain("07:00");

        mend();
        await app.advance(MINUTE);
        expect(selectPlanFailed(app.state())).toBe(false);
        expect(hoursOf(app)).toEqual(["08:00"]);
    }
);

test("a deleted alarm is cancelled even while nothing can be armed", async () => {
    const app = await startMorning({ alarms: [daily(7), daily(8)] });
    app.services.scheduler.fail("schedule");
    await app.dispatch(deleteAlarm("alarm-1"));
    expect(hoursOf(app)).toEqual(["08:00"]);
});

test("a refused permission is no failure, and granting it arms the plan", async () => {
    const app = await startMorning({ permissions: { notifications: "denied" } });
    expect([app.pending(), selectPlanFailed(app.state())]).toEqual([[], false]);
    await app.background();
    await app.setPhone({ permissions: { notifications: "granted" } });
    await app.foreground();
    expect(leftToday(app)).toEqual(["07:00", "07:01", "07:02"]);
});

test("texts and buttons follow the language, and a label stays as it was typed", async () => {
    const label = "$t(ring.stop) {{x}} <b>";
    const app = await startMorning({ alarms: [{ hour: 7 }, { hour: 8, label }] });
    const ring = { stop: "Stopp", sources: { classic: "Wecker" } };
    app.services.i18n.addResourceBundle("de", "translation", { ring }, true, true);
    await app.dispatch(settingsChanged({ language: "de" }));

    expect([...new Set(app.pending().map(({ payload }) => payload.title))]).toEqual([
        "Wecker",
        label
    ]);
    expect(app.services.scheduler.labels().stop).toBe("Stopp");
});

test("the bedtime reminder is quiet, and going to bed drops tonight's", async () => {
    const app = await startMorning({
        now: tuesday("21:00"),
        settings: { bedtimeReminder: true }
    });
    expect(leftToday(app)).toEqual(["22:45"]);
    expect(app.pending()[0]).toMatchObject({
        soundId: null,
        payload: { kind: "bedtime", body: expect.stringContaining("07:00") }
    });
    await app.dispatch(goToBed());
    expect(timesOf(app.pending(), "bedtime")[0]).toBe("01-13 22:45");
});

test("Delete all data leaves nothing, even in the middle of a pass", async () => {
    const app = await startMorning();
    const release = app.services.scheduler.hold("schedule");
    await app.dispatch(moveTo(8));
    await app.dispatch(eraseAllData());
    release();
    await app.advance(90 * MINUTE);
    expect([app.pending(), app.stored("ring"), app.stored("alarms")]).toEqual([
        [],
        null,
        null
    ]);
});

describe("when the saved alarms cannot be read", () => {
    const startDamaged = async () => {
        const app = await startMorning();
        app.services.storage.contents.set("alarms", "[{");
        return app.reopen();
    };

    test("what is armed stays until the user has seen the report", async () => {
        const app = await startDamaged();
        await app.dispatch(saveAlarm(daily(9)));
        await app.reopen();
        expect(hoursOf(app)).toEqual(["07:00", "09:00"]);
        await app.dispatch(unreadableAcknowledged());
        expect(hoursOf(app)).toEqual(["09:00"]);
    });

    test("it still rings in the app, and can be stopped", async () => {
        const app = await startDamaged();
        await app.advanceTo(tuesday("07:00"));
        expect(ringing(app).sources).toEqual(["alarm-1"]);
        await app.dispatch(stopRing());
        expect(leftToday(app)).toEqual([]);
        expect(timesOf(app.pending())).toHaveLength(29);
    });

    test("setting the same alarm again does not double it", async () => {
        const app = await startDamaged();
        await app.dispatch(saveAlarm(daily(7)));
        expect(timesOf(app.pending())).toHaveLength(30);
    });
});
