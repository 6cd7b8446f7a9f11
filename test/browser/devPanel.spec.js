import { expect, test } from "../support/browser";

const panelOf = (page) => page.getByRole("complementary", { name: "Dev panel" });

test("the panel sets the time, zone, permissions and plan, and a reload keeps them", async ({
    app,
    page
}) => {
    await app.open({ now: "2027-06-21T20:00:00Z", speed: 0, panel: true });
    const panel = panelOf(page);
    await panel.getByRole("button", { name: "Dev" }).click();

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
