import { expect, test } from "../support/browser";
import { ringsOf } from "../support/browserReads";
import { LONDON } from "../support/seed";
import { tap } from "../support/taps";

const NEW_USER = {
    onboarded: false,
    now: "2027-06-20T21:00+01:00",
    permissions: { location: "undetermined", notifications: "undetermined" }
};

const FIVE_TAPS = [
    "Continue",
    "Use my location",
    "Continue",
    "Allow notifications",
    "Close"
];

const firstRing = async (app) => (await ringsOf(app))[0];

test("a new user has an armed alarm after five taps and two system prompts", async ({
    app,
    page
}) => {
    await app.open(NEW_USER);
    await tap(page, ...FIVE_TAPS);

    await expect(page.getByTestId("sunrise-card")).toContainText("04:43");
    await expect
        .poll(() => firstRing(app))
        .toMatchObject({ at: Date.parse("2027-06-21T04:43+01:00"), soundId: "chimes" });
    expect(await app.state("settings")).toMatchObject({
        lat: 51.51,
        lon: -0.13,
        locationSource: "gps",
        windDownMin: 20
    });

    await app.reload();
    await expect(page.getByTestId("sunrise-card")).toBeVisible();
});

test("acceptance 2: Location denied", async ({ app, page }) => {
    await app.open({
        ...NEW_USER,
        zone: "Europe/Oslo",
        permissions: { location: "refusing" }
    });
    await tap(page, "Continue", "Use my location");
    await expect(page.getByText("Location is not allowed")).toBeVisible();
    await page.getByLabel("Search for a city").fill("oslo");
    await tap(page, "Oslo", "Continue", "Continue", "Close");

    await expect(page.getByTestId("sunrise-card")).toContainText(
        /Sunrise tomorrow\s*03:5[34]/
    );
    await expect(page.getByTestId("sunrise-card")).toContainText("Set manually");
    expect(await app.state("settings")).toMatchObject({
        placeName: "Oslo",
        locationSource: "manual"
    });
});

test("each goal has its effect, the slider shows the wake time, and Back works", async ({
    app,
    page
}) => {
    const preview = page.getByTestId("wake-preview");
    await app.open(NEW_USER);
    await page.getByRole("radio", { name: "Early" }).click();
    await tap(page, "Continue", "Use my location");
    await expect(preview).toContainText("04:13");
    await tap(page, "Increase");
    await expect(preview).toContainText("04:18");

    await tap(page, "Back", "Back");
    await page.getByRole("radio", { name: "Consistently" }).click();
    await tap(page, "Continue", "Keep");
    await expect(preview).toContainText("04:43");
    await page.getByRole("switch", { name: "Never before" }).click();
    await expect(preview).toContainText("06:00");
});

test("refused notifications leave a banner that leads to Settings", async ({
    app,
    page
}) => {
    await app.open({ ...NEW_USER, permissions: { notifications: "refusing" } });
    await tap(page, ...FIVE_TAPS);
    const banner = page.getByRole("button", {
        name: /alarms cannot ring.*Open Settings/
    });
    await expect(banner).toBeVisible();
    expect(await app.pending()).toEqual([]);

    await app.setPhone({
        permissions: { notifications: "granted" },
        inForeground: false
    });
    await app.setPhone({ inForeground: true });
    await expect(banner).toBeHidden();
    await expect.poll(() => firstRing(app)).toBeDefined();
});

test("a replay keeps the user's data", async ({ app, page }) => {
    const settings = { ...LONDON, sunriseOffsetMin: 25, sunriseSoundId: "bugle" };
    await app.open({ settings, alarms: [{ hour: 6 }], nights: 2, path: "/profile" });
    const kept = () =>
        Promise.all(["settings", "alarms", "nights"].map((slice) => app.state(slice)));
    await tap(page, "Replay the introduction");
    const before = await kept();

    await tap(page, "Continue", "Keep London", "Continue", "Continue", "Close");
    await expect(page.getByTestId("sunrise-card")).toBeVisible();
    expect(await kept()).toEqual(before);
});

test("a new goal in Profile shows the wake time before it moves", async ({
    app,
    page
}) => {
    await app.open({ settings: { ...LONDON, sunriseEnabled: true }, path: "/profile" });
    await tap(page, "Wake goal");
    await page.getByRole("radio", { name: "Early" }).click();
    await tap(page, "Continue");
    expect((await app.state("settings")).sunriseOffsetMin).toBe(0);
    await tap(page, "Continue");
    await expect(page.getByRole("button", { name: "Wake goal" })).toContainText("Early");
    expect((await app.state("settings")).sunriseOffsetMin).toBe(-30);
});
