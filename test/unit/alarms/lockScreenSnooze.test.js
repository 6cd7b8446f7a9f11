import { leftToday, ringing, startMorning, tuesday } from "../../support/alarms";

/** Snooze starts the app, which is killed while one kind of call is still under way. */
const snoozeAndKill = async (service, method) => {
    const app = await startMorning();
    app.kill();
    await app.advanceTo(tuesday("07:00"));
    app.services.scheduler.tap("snooze");
    const call = jest
        .spyOn(app.services[service], method)
        .mockReturnValue(new Promise(() => {}));
    await app.reopen();
    expect(call).toHaveBeenCalled();
    app.kill();
    call.mockRestore();
    return app;
};

test("a snooze that was armed but not saved still rings", async () => {
    const app = await snoozeAndKill("storage", "multiSet");
    expect(leftToday(app)).toEqual(["07:09", "07:10", "07:11"]);

    await app.advanceTo(tuesday("07:09"));
    app.services.scheduler.tap("stop");
    await app.reopen();
    expect(ringing(app)).toBeNull();
    expect(leftToday(app)).toEqual([]);
});

test("a snooze that was saved but not armed keeps the follow-ups until it is", async () => {
    const app = await snoozeAndKill("scheduler", "schedule");
    expect(leftToday(app)).toEqual(["07:01", "07:02"]);

    await app.reopen();
    expect(leftToday(app)).toEqual(["07:09", "07:10", "07:11"]);
});
