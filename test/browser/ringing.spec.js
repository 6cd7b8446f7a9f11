import { MINUTE } from "@/utils/time/units";

import { WORK } from "../scenes/people";
import { expect, test } from "../support/browser";

const MORNING = { now: "2027-01-12T06:58:00Z", speed: 0, alarms: [WORK] };

const ringOn = (page) => {
    const screen = page.getByRole("alertdialog", { name: "Alarm ringing" });
    return {
        screen,
        snooze: screen.getByRole("button", { name: /^Snooze/ }),
        stop: screen.getByRole("button", { name: "Stop" })
    };
};

test("tap a fired notification, snooze three times, stop", async ({ app, page }) => {
    const { screen, snooze, stop } = ringOn(page);
    await app.open(MORNING);
    await expect.poll(app.pending).not.toEqual([]);
    await app.setPhone({ inForeground: false });
    await app.fire();
    await expect(screen).toBeHidden();
    await app.tap("open");
    await app.setPhone({ inForeground: true });
    await expect(screen.getByRole("heading", { name: "Work" })).toBeVisible();

    for (const left of [3, 2, 1]) {
        await expect(snooze).toContainText(`9 min · ${left} left`);
        await expect.poll(app.playing).toMatchObject({ loop: true });
        await snooze.click();
        await expect(page.getByText(/^Snoozing until/)).toBeVisible();
        await expect.poll(app.playing).toBeNull();
        await app.advance(9 * MINUTE);
    }

    await expect(stop).toBeVisible();
    await expect(snooze).toBeHidden();
    await stop.click();
    await expect(screen).toBeHidden();
    await expect.poll(app.playing).toBeNull();
    await expect
        .poll(async () => (await app.pending())[0].at)
        .toBe(Date.parse("2027-01-13T07:00:00Z"));
});

test("a ring covers the editor on a small phone, and gives it back as it was", async ({
    app,
    page
}) => {
    const { snooze, stop } = ringOn(page);
    const label = page.getByRole("textbox", { name: "Label" });
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open(MORNING);
    await page.getByRole("button", { name: /^Edit alarm/ }).click();
    await label.fill("Early shift");
    await app.advance(2 * MINUTE);

    await expect(snooze).toBeInViewport({ ratio: 1 });
    await expect(stop).toBeInViewport({ ratio: 1 });
    const [upper, lower] = [await snooze.boundingBox(), await stop.boundingBox()];
    expect(lower.y - upper.y - upper.height).toBeGreaterThan(80);

    await stop.click();
    await expect(label).toHaveValue("Early shift");
});

for (const path of ["/sleep", "/place"]) {
    test(`an old notification leads from ${path} to the missed note`, async ({
        app,
        page
    }) => {
        await app.open(MORNING);
        await app.go(path);
        await app.setPhone({ inForeground: false });
        await app.fire();
        await app.jump(45 * MINUTE);
        await app.tap("open");

        await expect(page.getByText("You missed your 07:00 alarm")).toBeVisible();
        await expect(page).toHaveURL("/");
        expect(await app.playing()).toBeNull();
    });
}

test("Test my alarm rings in 10 seconds", async ({ app, page }) => {
    const { screen, stop } = ringOn(page);
    await app.open({ ...MORNING, alarms: [] });
    await page.getByRole("button", { name: /^Test my alarm/ }).click();
    await expect.poll(app.pending).toHaveLength(1);
    await app.advance(10_000);
    await expect(screen.getByRole("heading", { name: "Test alarm" })).toBeVisible();
    await stop.click();
    await expect(screen).toBeHidden();
});

test("the bedtime check names a problem, and clears once it is fixed", async ({
    app,
    page
}) => {
    await app.open({ alarms: [WORK], battery: { level: 0.12, charging: false } });
    await page.getByRole("button", { name: "Go to bed", exact: true }).click();
    await expect(page.getByText("The battery is at 12%")).toBeVisible();

    await app.setPhone({ battery: { level: 0.12, charging: true } });
    await page.getByRole("button", { name: "Check again" }).click();
    await expect(page.getByText(/^All set/)).toBeVisible();
    await page.getByRole("button", { name: "Continue", exact: true }).click();
    await expect(page).toHaveURL("/night");
});

test("a double tap on Stop does not press Go to bed beneath it", async ({
    app,
    page
}) => {
    await app.open(MORNING);
    const goToBed = page.getByRole("button", { name: "Go to bed" });
    const beneath = await goToBed.boundingBox();
    await app.advance(2 * MINUTE);
    const stop = await ringOn(page).stop.boundingBox();
    const y = Math.max(stop.y, beneath.y) + 8;
    expect(y).toBeLessThan(beneath.y + beneath.height);

    await page.mouse.dblclick(beneath.x + beneath.width / 2, y, { delay: 30 });
    await expect(ringOn(page).screen).toBeHidden();
    await goToBed.click({ trial: true });
    expect(await app.state("session")).toBeNull();
});
