import { expect, test } from "../support/browser";

const panelOf = (page) => page.getByRole("complementary", { name: "Dev panel" });

test("the panel sets the time, zone, permissions and plan, and a reload keeps them", async ({
    app,
    page
}) => {
    await app.open({ now: "2027-06-21T20:00:00Z", speed: 0, panel: true });
    const panel = panelOf(page);
    await panel.getByRole("button", { name: "Dev" }).click();

    await panel.getByLabel("Date and time").fill("2027-06-21T20:50");
    await panel.getByRole("button", { name: "Set", exact: true }).click();
    await panel.getByRole("button", { name: "Run 10 min" }).click();
    await expect(panel.getByLabel("Date and time")).toHaveValue("2027-06-21T20:50");
    await panel.getByRole("button", { name: "Run 1 h" }).click();
    await expect(panel).toContainText("2027-06-21 22:00:00");
    await panel.getByLabel("Zone").selectOption("America/New_York");
    await panel.getByLabel("Notifications").selectOption("Denied");
    await panel.getByLabel("Plan").selectOption("Premium");
    await expect
        .poll(() => app.state("device"))
        .toMatchObject({
            zone: "America/New_York",
            permissions: { notifications: "denied" }
        });

    await app.reload();
    await expect(panel).toContainText("2027-06-21 17:00:00");
    expect(await app.state("entitlement")).toMatchObject({ premium: true });
});

test("clearing the site's data gives a new phone", async ({ app, page }) => {
    await app.open({ premium: true });
    await page.evaluate(() => localStorage.clear());
    await app.reload();
    expect((await app.phone()).purchase).toBeNull();

    await app.setPremium(true);
    await app.reload();
    expect((await app.phone()).purchase).not.toBeNull();
});

for (const width of [320, 1280]) {
    test(`the open panel leaves the app uncovered at ${width} points`, async ({
        app,
        page
    }) => {
        await page.setViewportSize({ width, height: 700 });
        await app.open({ panel: true });
        if (width < 900) await panelOf(page).getByRole("button", { name: "Dev" }).click();
        await expect(panelOf(page).getByLabel("Speed")).toBeVisible();

        const screen = await page.locator(".dev-app").boundingBox();
        const panel = await panelOf(page).boundingBox();
        expect(panel.x >= screen.width || panel.y >= screen.height).toBe(true);
        expect(screen.height).toBeGreaterThan(350);
    });
}

test("the panel lists pending notifications, and fires one", async ({ app, page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.open({ panel: true, alarms: [{ hour: 7 }] });
    const pending = panelOf(page).getByRole("group", { name: "Pending" });
    await expect(pending).toContainText("01-12 07:00 ring");

    await pending.getByRole("button", { name: "fire" }).first().click();
    await expect(page.getByRole("button", { name: /^Snooze/ })).toBeVisible();
});

test("ten years of sample nights outgrow localStorage, and are there after a reload", async ({
    app,
    page
}) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.open({ panel: true });
    const countNights = () =>
        page.evaluate(
            () =>
                Object.values(window.eastsill.store.getState().nights.months).flat()
                    .length
        );

    await page.getByRole("button", { name: "Load 3650 sample nights" }).click();
    await expect.poll(countNights, { timeout: 120_000 }).toBe(3650);
    await app.reload();
    await expect.poll(countNights, { timeout: 120_000 }).toBe(3650);
});
