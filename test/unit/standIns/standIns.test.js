import { checkServices } from "@/services";
import { settingsChanged } from "@/state/actions/settingsActions";
import { MINUTE } from "@/utils/time/units";

import { createTestServices } from "../../services";
import { LIFETIME } from "../../services/billing";
import { createManualClock } from "../../services/clock";
import { startTestApp } from "../../support/testApp";

const RING = { kind: "ring" };

test("there is a whole stand-in for every service", () => {
    expect(() => checkServices(createTestServices())).not.toThrow();
});

test("advancing runs each timer at its own time, and a jump runs them late", async () => {
    const clock = createManualClock(0);
    const seen = [];
    const note = () => seen.push(clock.now());
    clock.after(30, note);
    clock.after(10, () => Promise.resolve().then(() => clock.after(5, note)));
    clock.after(150, note);

    await clock.advance(100);
    await clock.jump(900);
    expect(seen).toEqual([15, 30, 1000]);
});

test.each([
    ["ios", 64],
    ["android", 500]
])("the %s scheduler holds %i items", async (platform, cap) => {
    const { clock, scheduler } = createTestServices({ platform });
    const add = () => scheduler.schedule(clock.now() + MINUTE, "daybreak", RING);
    for (let count = 0; count < cap; count++) await add();
    await expect(add()).rejects.toThrow("Too many");
});

test("a notification tapped while the app is closed is given once at launch", async () => {
    const { clock, scheduler } = createTestServices();
    await scheduler.schedule(clock.now() + MINUTE, "daybreak", RING);
    await clock.advance(MINUTE);
    scheduler.tap("snooze");

    expect(await scheduler.takeLaunchResponse()).toEqual({
        action: "snooze",
        payload: RING
    });
    expect(await scheduler.takeLaunchResponse()).toBeNull();
});

test("after an erase, only Restore finds the purchase", async () => {
    const { billing, storage } = createTestServices();
    await billing.purchase(LIFETIME.id);
    await storage.multiRemove(["entitlement"]);

    expect((await billing.getEntitlement()).premium).toBe(false);
    expect((await billing.restore()).premium).toBe(true);
});

test("a killed app has no further effect, and a reopened one has its data", async () => {
    const app = await startTestApp();
    await app.dispatch(settingsChanged({ goal: "early" }));
    const killed = app.store;
    const killedAt = app.now();

    app.kill();
    killed.dispatch(settingsChanged({ goal: "consistent" }));
    await app.advance(5 * MINUTE);
    await app.reopen();

    expect(killed.getState().device.now).toBe(killedAt);
    expect(app.state().settings.goal).toBe("early");
});
