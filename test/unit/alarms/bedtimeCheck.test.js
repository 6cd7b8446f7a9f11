import { saveAlarm } from "@/state/actions/alarmActions";
import { checkBedtime } from "@/state/actions/bedtimeCheckActions";

import { startMorning } from "../../support/alarms";

const problemsOf = async (app) =>
    (await app.dispatch(checkBedtime())).map(({ name }) => name);

test.each([
    [{}, []],
    [{ battery: null }, []],
    [{ battery: { level: 0.05, charging: true } }, []],
    [{ battery: { level: 0.8, charging: false } }, []],
    [{ battery: { level: 0.2, charging: false } }, ["lowBattery"]],
    [
        { obstacles: ["channelOff", "timeSensitiveOff"] },
        ["channelOff", "timeSensitiveOff"]
    ],
    [
        { permissions: { notifications: "denied" }, obstacles: ["soundOff"] },
        ["notificationsOff"]
    ]
])("a phone with %j has the problems %j", async (phone, problems) => {
    const app = await startMorning();
    await app.setPhone(phone);
    expect(await problemsOf(app)).toEqual(problems);
});

test("an alarm that the system refused is a problem", async () => {
    const app = await startMorning();
    app.services.scheduler.fail("schedule");
    await app.dispatch(saveAlarm({ hour: 8 }));
    expect(await problemsOf(app)).toEqual(["notArmed"]);
});

test("a check that fails never keeps anyone from bed", async () => {
    const app = await startMorning();
    app.services.scheduler.fail("findObstacles");
    app.services.battery.fail("read");
    expect(await problemsOf(app)).toEqual([]);
});
