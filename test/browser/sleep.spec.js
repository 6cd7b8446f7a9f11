import { expect, test } from "../support/browser";
import { nightsOf } from "../support/browserReads";
import { LONDON } from "../support/seed";
import { tap } from "../support/taps";

const SLEEP_TAB = { settings: LONDON, premium: true, path: "/sleep" };

test("a night is added, refused with reasons, corrected, annotated and deleted", async ({
    app,
    page
}) => {
    await app.open(SLEEP_TAB);
    await tap(page, "Add a night");
    await page.getByLabel("Date you went to bed").fill("2027-01-11");
    await tap(page, "Save");
    await expect(page.getByText("The end must come after the start.")).toBeVisible();
    await page.getByLabel("Time you went to bed").fill("00:30");
    await tap(page, "Save");
    await expect(page.getByTestId("night-row")).toContainText("6 h 30 min");

    await tap(page, "Add a night", "Save");
    await expect(
        page.getByText("overlaps the sleep of Mon 11 Jan, 00:30 – 07:00")
    ).toBeVisible();
    await tap(page, "Back");

    await page.getByTestId("night-row").click();
    await tap(page, "Edit night");
    await page.getByLabel("Time you got up").fill("08:00");
    await page.getByRole("checkbox", { name: "Late coffee" }).click();
    await page.getByLabel("Your own tag").fill("Nose strip");
    await page.getByRole("textbox", { name: "Note" }).fill("<b>{{hot}}</b>");
    await tap(page, "Back", "Keep editing", "Save");
    await expect(page.getByTestId("night-summary")).toContainText("7 h 30 min");

    await expect(page).not.toHaveURL(/edit/);
    await app.reload();
    await expect(page.getByTestId("night-notes")).toContainText(
        "Late coffeeNose strip<b>{{hot}}</b>"
    );
    await tap(page, "Delete this night", /^Delete$/);
    await expect(page.getByText("Tap Go to bed tonight")).toBeVisible();
});

test("the trend averages across midnight, and leaves marked nights out", async ({
    app,
    page
}) => {
    const nights = [
        { start: "2027-01-10T23:30Z", end: "2027-01-11T07:30Z" },
        { start: "2027-01-10T00:30Z", end: "2027-01-10T06:30Z" },
        { start: "2027-01-08T22:00Z", end: "2027-01-08T22:10Z", state: "aborted" },
        { start: "2027-01-06T20:00Z", end: "2027-01-07T13:00Z" },
        { start: "2026-12-25T00:00Z", end: "2026-12-25T10:00Z" }
    ];
    await app.open({ ...SLEEP_TAB, nights });
    const trend = page.getByTestId("sleep-trend");
    await expect(trend).toContainText("Average sleep7 h");
    await expect(trend).toContainText("Average bedtime00:00");
    await expect(page.getByTestId("night-row").nth(2)).toContainText("Stopped early");
    await expect(page.getByTestId("night-row").nth(3)).toContainText("Over 16 h");

    await page.getByRole("radio", { name: "28 days" }).click();
    await expect(trend).toContainText("Average sleep8 h");
});

test("scrubbing the timeline reads out the minute under the finger", async ({
    app,
    page
}) => {
    await app.open({ ...SLEEP_TAB, nights: 2 });
    const [{ start, end }] = await nightsOf(app);
    await page.getByTestId("night-row").first().click();
    const scrubber = page.getByRole("slider", { name: "Through the night" });
    const reads = (ms) =>
        expect(scrubber).toHaveAttribute(
            "aria-valuetext",
            new RegExp(`^${new Date(ms).toISOString().slice(11, 16)} · `)
        );

    const { x, y, width } = await scrubber.boundingBox();
    await page.mouse.move(x + width / 2, y + 40);
    await page.mouse.down();
    await expect(scrubber).toHaveAttribute(
        "aria-valuetext",
        /(Awake|Light|Deep|REM) · movement/
    );
    await page.mouse.move(x - 10, y + 40);
    await reads(Date.parse(start));
    await page.mouse.move(x + width + 10, y + 40);
    await reads(Date.parse(end) - 1);
});

test("a free user can delete the nights past the last three", async ({ app, page }) => {
    await app.open({ ...SLEEP_TAB, premium: false, nights: 30 });
    await tap(page, "Delete");
    await tap(page.getByRole("dialog"), "Delete");
    await expect(page.getByText("older nights")).toHaveCount(0);
    expect(await nightsOf(app)).toHaveLength(3);
});
