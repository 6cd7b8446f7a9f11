import { expect, test } from "../support/browser";
import { tap } from "../support/taps";

const pickTrack = async (page, file) => {
    const chooser = page.waitForEvent("filechooser");
    await tap(page, "Choose my track");
    await (await chooser).setFiles(file);
};

test("a free user's first alarm is saved whole, and a link to a second meets the paywall", async ({
    app,
    page
}) => {
    await app.open({ path: "/alarm/new" });
    await page.getByLabel("Time", { exact: true }).fill("06:45");
    await page.getByLabel("Label").fill(" <b>Gym</b> {{days}} ");
    await page.getByRole("radio", { name: "5 min" }).click();
    await page.getByRole("switch", { name: "Gradual volume" }).click();
    await tap(page, "Sound");
    await page.getByRole("radio", { name: "Marimba" }).click();
    await expect.poll(app.playing).toMatchObject({ source: { tone: "marimba" } });
    await tap(page, "Close");
    await expect.poll(app.playing).toBeNull();
    await tap(page, "Save");

    await expect(page.getByTestId("classic-alarm")).toContainText(
        "<b>Gym</b> {{days}} · Once"
    );
    await app.reload();
    expect(await app.state("alarms")).toMatchObject([
        { hour: 6, minute: 45, snoozeMin: 5, gradual: false, soundId: "marimba" }
    ]);
    await app.go("/alarm/new");
    await expect(page.getByRole("heading", { name: "Eastsill Premium" })).toBeVisible();
});

test("unsaved edits are dropped only after a question", async ({ app, page }) => {
    await app.open({ alarms: [{ label: "Work" }] });
    await tap(page, "Edit alarm");
    await page.getByLabel("Label").fill("Train");
    await tap(page, "Back");
    await tap(page, "Keep editing");
    await expect(page.getByLabel("Label")).toHaveValue("Train");
    await tap(page, "Back");
    await tap(page, "Discard");
    await expect(page.getByText("Work · Once")).toBeVisible();
});

test("an own track is checked, kept with its alarm and removed with it", async ({
    app,
    page
}) => {
    await app.open({ premium: true, alarms: [{ soundId: "bugle" }] });
    await tap(page, "Edit alarm");
    await tap(page, "Sound");
    await pickTrack(page, {
        name: "notes.mp3",
        mimeType: "audio/mpeg",
        buffer: Buffer.from("not audio")
    });
    await expect(page.getByRole("dialog").getByText(/cannot be played/)).toBeVisible();
    await expect(page.getByRole("radio", { name: "Daybreak" })).toBeChecked();

    await pickTrack(page, "assets/tones/drift.wav");
    await expect(page.getByRole("radio", { name: "drift" })).toBeChecked();
    await tap(page, "Close");
    await tap(page, "Save");
    await tap(page, "Edit alarm");
    expect(await app.files("tracks")).toHaveLength(1);

    await tap(page, "Delete alarm");
    await tap(page, /^Delete$/);
    await expect(page.getByText("No classic alarms yet")).toBeVisible();
    await expect.poll(() => app.files("tracks")).toEqual([]);
    await expect.poll(app.pending).toEqual([]);
});

test("a draft outlasts the reading of the history", async ({ app, page }) => {
    await page.addInitScript(() => {
        const held = new Promise((resolve) => (window.releaseHistory = resolve));
        Object.defineProperty(window, "eastsill", {
            configurable: true,
            set: (value) => {
                const { attach } = value;
                value.attach = (opened) => {
                    const { storage } = attach(opened).services;
                    const { getAllKeys } = storage;
                    storage.getAllKeys = () => held.then(getAllKeys);
                };
                Object.defineProperty(window, "eastsill", { value });
            }
        });
    });
    await app.open({ path: "/alarm/new" });
    await page.getByLabel("Label").fill("Train");
    expect(await app.state("nights")).toMatchObject({ status: "loading" });

    await page.evaluate(() => window.releaseHistory());
    await expect.poll(() => app.state("nights")).toMatchObject({ status: "ready" });
    await expect(page.getByLabel("Label")).toHaveValue("Train");
});
