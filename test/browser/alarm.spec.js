import { expect, test } from "../support/browser";
import { ringsOf } from "../support/browserReads";
import { LONDON } from "../support/seed";
import { tap } from "../support/taps";

const MIDSUMMER = "2027-06-21T10:00:00Z";
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"];
const SUNRISE_ON = { ...LONDON, sunriseEnabled: true };

const sunriseSwitch = (page) => page.getByRole("switch", { name: "Sunrise alarm" });

const rings = async (app) =>
    (await ringsOf(app)).map(({ at }) => new Date(at).toISOString().slice(0, 16));
const expectFirstRing = (app, utc) =>
    expect.poll(async () => (await rings(app))[0]).toBe(utc);

const typePlace = async (page, lat, lon) => {
    await tap(page, "Choose your place");
    await page.getByRole("radio", { name: "Coordinates" }).click();
    await page.getByLabel("Latitude").fill(lat);
    await page.getByLabel("Longitude").fill(lon);
    await tap(page, "Use these coordinates");
};

test("acceptance 1: Sunrise alarm with offset", async ({ app, page }) => {
    await app.open({ now: MIDSUMMER, zone: "Europe/London" });
    await typePlace(page, "51.51", "−0.13");
    await sunriseSwitch(page).click();
    await tap(page, "Edit sunrise alarm");
    for (let step = 0; step < 3; step++) await tap(page, "Decrease");
    await expect(page.getByTestId("draft-wake-time")).toHaveText("04:28");
    await tap(page, "Save");

    await expect(page.getByTestId("sunrise-today")).toContainText("04:43");
    await expect(page.getByTestId("wake-time")).toHaveText("04:28");
    await expect(page.getByTestId("sunrise-card")).toContainText("15 min before sunrise");
    await expectFirstRing(app, "2027-06-22T03:28");
});

test("acceptance 3: Repeating classic alarm", async ({ app, page }) => {
    await app.open({ premium: true });
    await expect(page.getByText("No classic alarms yet")).toBeVisible();
    await tap(page, "Add alarm");
    await page.getByLabel("Time", { exact: true }).fill("07:00");
    for (const name of WEEKDAYS) await page.getByRole("checkbox", { name }).click();
    await tap(page, "Save");

    await expect(page.getByTestId("classic-alarm")).toContainText("07:00Mon–Fri");
    await expect
        .poll(async () => (await rings(app)).slice(0, 5))
        .toEqual([12, 13, 14, 15, 18].map((date) => `2027-01-${date}T07:00`));
});

test("acceptance 4: Free alarm limit", async ({ app, page }) => {
    await app.open({ alarms: [{ hour: 7 }] });
    await tap(page, "Add alarm");
    await expect(page.getByRole("heading", { name: "Eastsill Premium" })).toBeVisible();
});

test("acceptance 12: Polar day", async ({ app, page }) => {
    await app.open({ now: MIDSUMMER, zone: "Arctic/Longyearbyen" });
    await typePlace(page, "78.2", "15.63");
    await expect(page.getByText("No sunrise today")).toBeVisible();
    await expect(page.getByTestId("wake-time")).toHaveText(/^01:\d\d$/);

    await sunriseSwitch(page).click();
    await tap(page, "Follow the sun anyway");
    await expect(sunriseSwitch(page)).toBeChecked();
    await expect.poll(async () => (await rings(app))[0] ?? "").toMatch(/^2027-06-21T23:/);
});

test("an early summer offers limits, which then hold the wake time", async ({
    app,
    page
}) => {
    await app.open({ now: MIDSUMMER, settings: SUNRISE_ON });
    await expect(page.getByText(/as early as 04:43/)).toBeVisible();
    await tap(page, "Set limits");
    await page.getByLabel("Earliest wake time").fill("06:15");
    await expect(page.getByRole("img", { name: /from 06:15 .* to 08:00/ })).toBeVisible();
    await tap(page, "Use these limits");

    await expect(page.getByTestId("wake-time")).toHaveText("06:15");
    await expect(page.getByText(/as early as/)).toBeHidden();
    await expectFirstRing(app, "2027-06-22T05:15");
});

test("a skip and a pause move the next ring, and both can be undone", async ({
    app,
    page
}) => {
    await app.open({ speed: 0, alarms: [{ hour: 7, repeatDays: [1, 2, 3, 4, 5] }] });
    await tap(page, "Skip next");
    await expect(page.getByText("Skipping Tue 12 Jan")).toBeVisible();
    await expectFirstRing(app, "2027-01-13T07:00");
    await tap(page, "Undo skip");
    await expect(page.getByText("Rings in 9 h")).toBeVisible();

    await tap(page, "Pause repeating alarms");
    await page.getByLabel("Ring again on").fill("2027-01-20");
    await tap(page, "Pause until Wed 20 Jan");
    await expectFirstRing(app, "2027-01-20T07:00");
    await tap(page, "Resume now");
    await expectFirstRing(app, "2027-01-12T07:00");
});

test("a traveller keeps home time until they pick a city", async ({ app, page }) => {
    await app.open({ settings: SUNRISE_ON, zone: "America/New_York" });
    await expect(page.getByTestId("wake-time")).toHaveText("08:02");
    await expect(page.getByText(/Keeping your home clock time/)).toBeVisible();
    await tap(page, "New York City");
    await expect(page.getByTestId("wake-time")).toHaveText("07:19");
    await expect(page.getByText("Your time zone has changed")).toBeHidden();
});

test("with location refused, a far city is found by its local name", async ({
    app,
    page
}) => {
    await app.open({ path: "/place", permissions: { location: "refusing" } });
    await tap(page, "Use my location");
    await expect(page.getByText(/Location is not allowed/)).toBeVisible();
    await page.getByLabel("Search for a city").fill("münchen");
    await tap(page, "Munich");
    await expect(page.getByTestId("sunrise-today")).toContainText(
        "08:0207:02 on your clock"
    );
    await expect(page.getByTestId("sunrise-card")).toContainText("MunichSet manually");
});

test("the device's position is rounded and named", async ({ app, page }) => {
    await app.open({ path: "/place" });
    await tap(page, "Use my location");
    await expect(page.getByTestId("sunrise-card")).toContainText("Near London");
    expect(await app.state("settings")).toMatchObject({ lat: 51.51, lon: -0.13 });
});
