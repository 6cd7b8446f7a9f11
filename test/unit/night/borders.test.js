import { saveAlarm } from "@/state/actions/alarmActions";
import { stopRing } from "@/state/actions/ringActions";

import { daily, leftToday, ringing, timesOf, tuesday } from "../../support/alarms";
import { atMinute, startInBed } from "../../support/inBed";

const crossInto = async (app, zone, minute) => {
    await app.until(minute - 0.5);
    await app.setPhone({ zone });
    await app.until(minute);
};

test.each([
    [daily(1), "01-13 00:00"],
    [{ hour: 1 }, undefined]
])("a wake time that the new zone jumps over rings at once: %j", async (alarm, next) => {
    const app = await startInBed({ alarms: [alarm] });
    await crossInto(app, "Europe/Paris", 40);
    expect(app.session().state).toBe("ringing");
    expect(leftToday(app)).toEqual(["00:41", "00:42"]);

    await app.dispatch(stopRing());
    await app.until(61);
    expect([ringing(app), timesOf(app.pending())[0]]).toEqual([null, next]);
    expect(app.night()).toMatchObject({ endedBy: "alarm", actualWake: atMinute(40) });
});

test("so does a sunrise that has passed at the new GPS place", async () => {
    const app = await startInBed({
        now: tuesday("07:45"),
        alarms: [],
        settings: { sunriseEnabled: true, locationSource: "gps" },
        position: { lat: 48.86, lon: 2.35 }
    });
    await crossInto(app, "Europe/Paris", 7 * 60 + 50);
    expect(ringing(app).sources).toEqual(["sunrise"]);
});

test.each([
    ["Europe/Paris", 4 * 60],
    ["Atlantic/Azores", 6 * 60],
    ["Pacific/Auckland", 16 * 60]
])("a wake time still to come in %s follows its clock", async (zone, minute) => {
    const app = await startInBed({ alarms: [daily(5)] });
    await crossInto(app, zone, 10);
    expect(app.session()).toMatchObject({
        state: "tracking",
        plannedWake: atMinute(minute)
    });
});

test("a time that the sleeper sets in the past is tomorrow's", async () => {
    const app = await startInBed();
    await app.until(10);
    await app.dispatch(saveAlarm({ id: "alarm-1", hour: 0, minute: 5 }));
    expect([ringing(app), timesOf(app.pending())]).toEqual([null, ["01-13 00:05"]]);
});
