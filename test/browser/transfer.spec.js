import { readFile } from "node:fs/promises";

import { expect, test } from "../support/browser";
import { nightsOf } from "../support/browserReads";
import { sleepAsAndroidExport } from "../support/exportFiles";
import { LONDON } from "../support/seed";
import { openTab, tap } from "../support/taps";

const download = async (page, name) => {
    const [file] = await Promise.all([page.waitForEvent("download"), tap(page, name)]);
    return {
        name: file.suggestedFilename(),
        text: await readFile(await file.path(), "utf8")
    };
};

const choose = async (page, name, text) => {
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        tap(page, name)
    ]);
    await chooser.setFiles({
        name: "file",
        mimeType: "text/plain",
        buffer: Buffer.from(text)
    });
};

const belongingsOf = async (app) => ({
    settings: await app.state("settings"),
    alarms: (await app.state("alarms")).map(({ notificationIds, ...alarm }) => alarm),
    rings: (await app.pending()).map(({ at }) => at).sort(),
    history: await app.page.evaluate(async () => {
        const { storage } = window.eastsill.services;
        const keys = (await storage.getAllKeys()).filter((key) =>
            /^(nights|epochs)\//.test(key)
        );
        const pairs = await storage.multiGet(keys.sort());
        return pairs.map(([key, text]) => [key, JSON.parse(text)]);
    })
});

test("Backup, Delete all data and restore give back the same state", async ({
    app,
    page
}) => {
    await app.open({
        speed: 0,
        settings: { ...LONDON, sunriseEnabled: true, sunriseOffsetMin: -15 },
        alarms: [{ hour: 6, minute: 30, label: "Work", repeatDays: [1, 2, 3, 4, 5] }],
        nights: 40,
        path: "/data"
    });
    await expect(page.getByText(/Audio is left out/)).toBeVisible();
    const backup = await download(page, "Back up now");
    const before = await belongingsOf(app);
    expect(backup.name).toBe("eastsill-2027-01-11-backup.json");
    expect(before.history.length).toBeGreaterThan(40);

    await app.go("/profile");
    await tap(page, "Delete all data", "Delete everything");
    await expect.poll(() => belongingsOf(app)).toMatchObject({ history: [], rings: [] });

    await openTab(page, "Profile");
    await tap(page, "Backup and import");
    await choose(page, "Restore a backup", backup.text);
    await expect(page.getByRole("dialog")).toContainText("Classic alarms (1 new)");
    expect(await app.state("alarms")).toEqual([]);
    await tap(page, /^Restore$/);
    await expect(page.getByText("Your backup is restored.")).toBeVisible();
    await app.reload();
    await expect.poll(() => belongingsOf(app)).toEqual(before);
});

test("an import accounts for every record, and a second adds nothing", async ({
    app,
    page
}) => {
    await app.open({ settings: LONDON, path: "/data" });
    await expect(page.getByText(/only the last three will show/)).toBeVisible();
    const nights = sleepAsAndroidExport({
        count: 2,
        now: await app.now(),
        zone: "Europe/London"
    });
    const file = `${nights}"1","Europe/London","02. 03. 2026 23:00","02. 03. 2026 23:00"\n`;
    const sheet = page.getByRole("dialog");

    await choose(page, "Choose a file", file);
    await expect(sheet).toContainText("Imported from Sleep as Android");
    await expect(sheet).toContainText("Line 5: The end is not after the start.");
    await tap(page, "Done");

    const spreadsheet = await download(page, "Export 2 nights as CSV");
    for (const [source, text] of [
        ["Sleep as Android", file],
        ["Eastsill", spreadsheet.text]
    ]) {
        await choose(page, "Choose a file", text);
        await expect(sheet).toContainText(`Nothing new from ${source}`);
        await expect(sheet).toContainText(/Already there\s*2/);
        await tap(page, "Done");
    }
});

test("an imported night keeps its time asleep, or asks before losing it", async ({
    app,
    page
}) => {
    const night = {
        start: "2027-01-10T23:00Z",
        end: "2027-01-11T07:00Z",
        origin: "imported",
        reportedAsleepMin: 430
    };
    await app.open({ settings: LONDON, nights: [night], path: "/sleep" });
    const summary = page.getByTestId("night-summary");
    const getUpAt = async (time) => {
        await tap(page, "Edit night");
        await page.getByLabel("Time you got up").fill(time);
        await tap(page, "Save");
    };

    await page.getByTestId("night-row").click();
    await getUpAt("07:30");
    await expect(summary).toContainText(/Asleep7\sh\s10\smin.*In bed8\sh\s30\smin/);

    await getUpAt("06:00");
    await expect(page.getByRole("dialog")).toContainText("Time asleep");
    await tap(page, "Keep editing");
    await expect(page.getByLabel("Time you got up")).toHaveValue("06:00");
    await tap(page, "Back", /^Discard$/);
    await expect(summary).toContainText("Asleep7 h 10 min");

    await getUpAt("06:00");
    await tap(page, "Save and remove");
    await expect(summary).toContainText("In bed7 h");
    await expect(summary).not.toContainText("Asleep");
});

test("a long import shows progress and can be cancelled", async ({ app, page }) => {
    await app.open({ settings: LONDON, path: "/data" });
    const phone = { now: await app.now(), zone: "Europe/London" };
    const cpu = await page.context().newCDPSession(page);

    await choose(page, "Choose a file", sleepAsAndroidExport({ count: 8000, ...phone }));
    await cpu.send("Emulation.setCPUThrottlingRate", { rate: 8 });
    await expect(
        page.getByRole("progressbar", { name: "Reading the file" })
    ).toBeVisible();
    await tap(page, "Cancel");
    await cpu.send("Emulation.setCPUThrottlingRate", { rate: 1 });

    await choose(page, "Choose a file", sleepAsAndroidExport({ count: 5, ...phone }));
    await tap(page, "See your nights");
    await expect(page.getByTestId("night-row")).toHaveCount(3);
    expect(await nightsOf(app)).toHaveLength(5);
});

test("a backup from a newer version is refused by name", async ({ app, page }) => {
    await app.open({ path: "/data" });
    await choose(page, "Restore a backup", '{"format":"eastsill-backup","version":99}');
    await expect(page.getByRole("dialog")).toContainText("newer version of Eastsill");
});
