import { MINUTE } from "@/utils/time/units";

import { expect, test } from "../support/browser";
import { nightsOf } from "../support/browserReads";
import { LONDON } from "../support/seed";

const EVENING = { speed: 0, settings: LONDON, alarms: [{ hour: 6, label: "Work" }] };

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
const shown = (page, text) =>
    expect(page.getByText(text).filter({ visible: true })).toBeVisible();

const stopTracking = async (page) => {
    await press(page, "Stop tracking");
    await press(page, "Stop and save");
    await expect(page).toHaveURL(/\/sleep\/.+/);
};

test("acceptance 5: Night session", async ({ app, page }) => {
    await app.open({ ...EVENING, alarms: [{ hour: 22, minute: 2 }] });
    await press(page, "Go to bed");
    await page.getByRole("radio", { name: "Off" }).click();
    await shown(page, "Tracking your sleep");

    await app.advanceTo("2027-01-11T22:01:59Z");
    expect((await app.state("session")).state).toBe("tracking");
    await app.advanceTo("2027-01-11T22:02:00Z");
    expect((await app.state("session")).state).toBe("ringing");
    await expect.poll(app.playing).toMatchObject({ source: { tone: "daybreak" } });

    await press(page, "Stop");
    await press(page, "Back");
    await expect(page.getByTestId("night-row")).toContainText("22:02");
    expect(await nightsOf(app)).toMatchObject([{ state: "done" }]);
});

test("acceptance 6: Early stop", async ({ app, page }) => {
    const nights = [{ start: "2027-01-09T23:00:00Z", end: "2027-01-10T06:30:00Z" }];
    await app.open({ ...EVENING, premium: true, nights });
    await press(page, "Go to bed");
    await shown(page, "Winding down");
    await app.advance(20 * MINUTE);
    await stopTracking(page);
    await press(page, "Back");

    expect(await nightsOf(app)).toMatchObject([{ state: "aborted" }, { state: "done" }]);
    await expect(page.getByTestId("night-row").first()).toContainText("Stopped early");
    await expect(page.getByTestId("sleep-trend")).toContainText("7 h 30 min");
    await expect(page.getByTestId("sleep-trend")).toContainText("From 1 night.");
});

test("acceptance 7: Microphone refused", async ({ app, page }) => {
    await app.open({
        ...EVENING,
        premium: true,
        permissions: { microphone: "refusing" }
    });
    await press(page, "Go to bed");
    await press(page, "Continue");
    await shown(page, "Sounds are off");
    await app.advance(40 * MINUTE);
    await shown(page, "Tracking your sleep");
    await stopTracking(page);

    expect(await nightsOf(app)).toMatchObject([
        { micUsed: false, sounds: null, summary: { staging: "staged" } }
    ]);
    expect(await app.files("clips")).toEqual([]);
});

test("a whole night is staged, outlasts a reload and asks nothing of the network", async ({
    app,
    page,
    baseURL
}) => {
    const requests = [];
    page.on("request", (request) => requests.push(request));
    await app.open({ ...EVENING, premium: true });
    await press(page, "Go to bed");
    await expect(page.getByTestId("next-wake")).toContainText(/06:00.*Work/);
    await shown(page, "Winding down until 22:10");
    await expect.poll(app.playing).toMatchObject({ source: { tone: "drift" } });

    const clock = page.getByTestId("night-clock");
    const placeAtBedtime = await clock.boundingBox();
    await app.advanceTo("2027-01-12T03:00:00Z");
    await expect(clock).toHaveText("03:00");
    expect(await clock.boundingBox()).not.toEqual(placeAtBedtime);

    await app.advanceTo("2027-01-12T06:00:00Z");
    await press(page, "Stop");
    await shown(page, "Stages (estimated)");
    const [night] = await nightsOf(app);
    expect(night.summary).toMatchObject({ durationMin: 480, awakenings: 1 });
    expect(Math.min(...Object.values(night.summary.stageMinutes))).toBeGreaterThan(10);

    await app.reload();
    await shown(page, "Stages (estimated)");
    expect(await nightsOf(app)).toEqual([night]);
    const isOwnFile = (request) =>
        request.method() === "GET" &&
        new URL(request.url()).origin === new URL(baseURL).origin;
    expect(
        requests.filter((request) => !isOwnFile(request)).map((request) => request.url())
    ).toEqual([]);
});

test("going back from the editor, or following a link, returns to the night", async ({
    app,
    page
}) => {
    await app.open({ ...EVENING, alarms: [] });
    await press(page, "Go to bed");
    await press(page, "Set an alarm");
    await expect(page).toHaveURL("/alarm/new");
    await page.goBack();
    await expect(page).toHaveURL("/night");
    await app.go("/energy");
    await expect(page).toHaveURL("/night");
    await shown(page, "Winding down");
    await stopTracking(page);
});

test("a night that the app was killed in is saved, and says so", async ({
    app,
    page
}) => {
    await app.open(EVENING);
    await press(page, "Go to bed");
    await shown(page, "Winding down");
    await app.advance(45 * MINUTE);
    await app.reload();
    await shown(page, "Your sleep up to then is saved");
    await app.go("/sleep");
    await page.getByTestId("night-row").filter({ visible: true }).click();
    await shown(page, "Eastsill was closed during the night");
});

test("with no alarm near, one can be set from bed, and skipped on getting up", async ({
    app,
    page
}) => {
    await app.open({
        ...EVENING,
        now: "2027-01-12T05:30:00Z",
        alarms: [{ enabled: false }]
    });
    await press(page, "Go to bed");
    await shown(page, "No alarm in the next 16 hours");
    await press(page, "Set an alarm");
    await press(page, "Save");
    await expect(page.getByTestId("next-wake")).toContainText("07:00");

    await press(page, "Stop tracking");
    await page.getByRole("switch", { name: "Skip the 07:00 alarm" }).click();
    await press(page, "Stop and save");
    await expect.poll(app.pending).toEqual([]);
});

test("a nap takes two taps", async ({ app, page }) => {
    await app.open({ ...EVENING, now: "2027-01-11T14:00:00Z" });
    await press(page, "Nap");
    await page.getByRole("button", { name: "45 min" }).click();
    await expect(page.getByTestId("next-wake")).toContainText(/14:45.*Nap/);
});

test("the options are remembered", async ({ app, page }) => {
    await app.open({ ...EVENING, premium: true });
    await press(page, "Go to bed");
    await page.getByRole("radio", { name: "30 min" }).click();
    await press(page, "Night options");
    await page.getByRole("switch", { name: "Dawn light" }).click();
    await page
        .getByRole("radiogroup", { name: "Smart wake" })
        .getByText("20 min")
        .click();
    await press(page, "Close");
    await shown(page, "Smart wake from 05:40");
    await app.reload();
    expect(await app.state("settings")).toMatchObject({
        windDownMin: 30,
        dawnLight: false,
        smartWakeMin: 20
    });
});
