import { LIFETIME } from "../services/billing";
import { expect, test } from "../support/browser";
import { nightsOf } from "../support/browserReads";
import { LONDON } from "../support/seed";
import { openTab, tap } from "../support/taps";

test("acceptance 10: Restore purchase", async ({ app, page }) => {
    await app.open({
        purchase: LIFETIME.id,
        settings: LONDON,
        nights: 30,
        path: "/energy"
    });
    await tap(page, "Unlock with Premium", "Restore purchases", "Done");

    await expect(page.getByRole("heading", { name: "Alignment" }).first()).toBeVisible();
    await openTab(page, "Profile");
    await expect(page.getByTestId("premium-card")).toContainText("Unlocked for life");
});

test("acceptance 11: Delete all data", async ({ app, page }) => {
    const settings = { ...LONDON, sunriseEnabled: true };
    await app.open({ settings, alarms: [{ hour: 7 }], premium: true, nights: 30 });
    await expect.poll(() => app.pending()).not.toEqual([]);
    await openTab(page, "Profile");
    await tap(page, "Delete all data", "Delete everything");

    await expect(page.getByText("No classic alarms yet")).toBeVisible();
    await openTab(page, "Sleep");
    await expect(page.getByText("Tap Go to bed tonight")).toBeVisible();
    await openTab(page, "Energy");
    await expect(page.getByText("Needs 3 nights")).toBeVisible();
    expect(await app.pending()).toEqual([]);
    expect(await app.files("clips")).toEqual([]);
    expect(
        await page.evaluate(() => window.eastsill.services.storage.getAllKeys())
    ).toEqual([]);

    await openTab(page, "Profile");
    await expect(page.getByRole("button", { name: "Choose your place" })).toBeVisible();
    await tap(page, "Restore purchases");
    await expect.poll(() => app.state("entitlement")).toMatchObject({ premium: true });
});

test("the paywall shows price, trial and renewal, and survives a bad store", async ({
    app,
    page
}) => {
    await app.open({ storeBehaviour: "unreachable", speed: 0, path: "/paywall" });
    await expect(page.getByText("The store cannot be reached")).toBeVisible();
    await app.setPhone({ storeBehaviour: "failed" });
    await tap(page, "Try again");
    await expect(
        page.getByText("7 days free, then £19.99 a year. Renews automatically")
    ).toBeVisible();

    await tap(page, "Start free trial");
    await expect(page.getByText("The purchase did not go through.")).toBeVisible();
    expect((await app.state("entitlement")).premium).toBe(false);

    await app.setPhone({ storeBehaviour: "slow" });
    await page.getByRole("radio", { name: "£49.99 once" }).click();
    await tap(page, "Buy once");
    await expect(page.getByRole("button", { name: "Buy once" })).toHaveAttribute(
        "aria-busy",
        "true"
    );
    await app.advance(5000);
    await expect(page.getByText("Premium is active.")).toBeVisible();
});

test("a link does not get a free user past a lock", async ({ app, page }) => {
    await app.open({ settings: LONDON, nights: 30, path: "/sleep" });
    await expect(page.getByTestId("night-row")).toHaveCount(3);
    const [newest, , , fourth] = await nightsOf(app);
    const unlock = page.getByRole("button", { name: "Unlock with Premium" }).first();

    for (const path of [
        `/sleep/${fourth.id}`,
        `/sleep/edit?id=${fourth.id}`,
        "/energy",
        "/snoring"
    ]) {
        await page.goto(path);
        await expect(unlock).toBeVisible();
        await expect(page.getByTestId("night-summary")).toHaveCount(0);
    }

    await page.goto(`/sleep/${newest.id}`);
    await expect(page.getByTestId("night-summary")).toBeVisible();
    await expect(unlock).toBeVisible();
    await expect(page.getByTestId("night-stages")).toHaveCount(0);
});

test("the privacy statement and terms open from the paywall", async ({ app, page }) => {
    await app.open({ path: "/paywall" });
    await tap(page, "Privacy statement");
    await expect(
        page.getByRole("heading", { name: "Nothing leaves your phone" })
    ).toBeVisible();
    await tap(page, "Back", "Terms of use");
    await expect(page.getByRole("heading", { name: "Subscription" })).toBeVisible();
});
