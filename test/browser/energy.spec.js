import { EVERY_DAY } from "@/utils/time/calendar";
import { toMs } from "@/utils/time/units";

import { expect, test } from "../support/browser";
import { LONDON } from "../support/seed";
import { IN_OSLO, NOWHERE, sleepsFrom } from "../support/sleeps";
import { openTab } from "../support/taps";

const button = (page, name) => page.getByRole("button", { name });
const score = (page, card) => page.getByTestId(card).getByRole("img").first();

const openEnergy = async (app, nights, options) => {
    const records = nights.map((night) => ({ night, epochs: null }));
    await app.open({ premium: true, settings: LONDON, nights: records, ...options });
    await openTab(app.page, "Energy");
};

test("acceptance 9: Energy minimum", async ({ app, page }) => {
    await openEnergy(app, sleepsFrom("2027-01-10", 2, "23:00-07:00"));
    await expect(page.getByText("Needs 3 nights")).toBeVisible();
    await expect(page.getByRole("progressbar", { name: "2 of 3" })).toBeVisible();
    await expect(page.getByTestId("alignment")).toHaveCount(0);

    await app.setPremium(false);
    await expect(button(page, "Unlock with Premium")).toBeVisible();
    await expect(page.getByText("Needs 3 nights")).toBeVisible();
});

test("scores follow a night that is added, edited and deleted", async ({ app, page }) => {
    await openEnergy(app, sleepsFrom("2027-01-09", 2, "00:00-07:00"));

    await button(page, "Add a past night").click();
    await button(page, "Save").click();
    await expect(score(page, "recovery")).toHaveAccessibleName("100 out of 100");
    await expect(
        page.getByTestId("sleep-debt").getByText("2 h", { exact: true })
    ).toBeVisible();

    await page.getByRole("link", { name: "Last night" }).click();
    await button(page, "Edit night").click();
    await page.getByLabel("Date you went to bed").fill("2027-01-11");
    await page.getByLabel("Time you went to bed").fill("05:00");
    await page.getByLabel("Time you got up").fill("11:00");
    await button(page, "Save").click();
    await button(page, "Back").click();
    // The sun rose at 08:02.
    await expect(score(page, "alignment")).toHaveAccessibleName("51 out of 100");
    await expect(score(page, "recovery")).toHaveAccessibleName("75 out of 100");

    await page.getByRole("link", { name: "Last night" }).click();
    await button(page, "Delete this night").click();
    await button(page.getByRole("dialog"), "Delete").click();
    await expect(page.getByText("Needs 3 nights")).toBeVisible();
});

test("a free user sees what Energy offers, and no figure", async ({ app, page }) => {
    await openEnergy(app, sleepsFrom("2027-01-09", 3, "23:00-07:00"), { premium: false });
    await expect(button(page, "Unlock with Premium")).toBeVisible();
    await expect(page.getByTestId("alignment")).toHaveCount(0);
    await button(page, "Unlock with Premium").click();
    await expect(page).toHaveURL(/paywall/);
});

test("a short summer night is named as the cap", async ({ app, page }) => {
    const nights = sleepsFrom("2027-06-19", 3, "23:00-07:00", IN_OSLO);
    await openEnergy(app, nights, { now: "2027-06-21T10:00:00Z" });
    await expect(score(page, "alignment")).toHaveAccessibleName("40 out of 100");
    await expect(page.getByText("could score 40 at most")).toBeVisible();
    await expect(page.getByText("Solar night 00:43 – 03:53")).toBeVisible();
});

test("without a place there is no alignment, and a way to set one", async ({
    app,
    page
}) => {
    await openEnergy(app, sleepsFrom("2027-01-09", 3, "23:00-07:00", NOWHERE), {
        settings: {}
    });
    await expect(score(page, "alignment")).toHaveAccessibleName("No score");
    await button(page, "Set a place for the next nights").click();
    await expect(page).toHaveURL(/place/);
});

test("social jet lag follows the chosen free days", async ({ app, page }) => {
    await openEnergy(app, [
        ...sleepsFrom("2027-01-03", 5, "23:00-07:00"),
        ...sleepsFrom("2027-01-08", 2, "01:00-09:00")
    ]);
    const card = page.getByTestId("jet-lag");
    // Circular means: 03:23 on workdays, 04:00 on free days.
    await expect(card).toContainText("37 min");
    await button(page, "Your free days").click();
    await page.getByRole("checkbox", { name: "Sunday" }).click();
    await page.getByRole("checkbox", { name: "Friday" }).click();
    await button(page, "Close").click();
    await expect(card.getByText("2 h", { exact: true })).toBeVisible();
});

test("Profile shows the chronotype", async ({ app, page }) => {
    await openEnergy(app, sleepsFrom("2027-01-05", 7, "21:30-05:30"));
    await openTab(page, "Profile");
    await expect(page.getByTestId("chronotype")).toContainText(/Lark.*01:30.*50%/);
});

test("tonight's bedtime follows the sleep need, and can remind", async ({
    app,
    page
}) => {
    const alarms = [{ hour: 7, repeatDays: EVERY_DAY }];
    await app.open({ now: "2027-01-11T20:00:00Z", settings: LONDON, alarms });
    await button(page, "Bedtime 22:45 to wake at 07:00").click();
    await button(page, "Increase: Sleep need").click();
    await page.getByRole("switch", { name: "Bedtime reminder" }).click();
    await button(page, "Close").click();

    await expect(button(page, "Bedtime 22:30")).toBeVisible();
    await expect
        .poll(async () => (await app.pending()).map(({ at }) => at))
        .toContain(toMs("2027-01-11T22:30:00Z"));
});
