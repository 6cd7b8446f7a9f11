import { writeFileSync } from "node:fs";

import { encodeWav, toInt16 } from "@/utils/sound/wav";
import { SECOND, toMs } from "@/utils/time/units";

import { expect, test } from "../support/browser";
import { launchApp } from "../support/browserApp";
import { recording, repeated, snore } from "../support/sounds";
import { openTab, tap } from "../support/taps";

const NIGHT = {
    id: "heard",
    start: "2027-01-10T23:00:00Z",
    end: "2027-01-11T07:00:00Z",
    micUsed: true,
    sounds: { snoreSec: 1500, talkSec: 4, noiseSec: 0, snoreDb: -38 }
};

const eventAt = (type, time) => {
    const start = toMs(`2027-01-11T${time}:00Z`);
    return { type, start, end: start + 4 * SECOND };
};

const openNightWithTwoClips = async (app) => {
    await app.open({ premium: true, nights: [NIGHT] });
    await app.addClips(NIGHT.id, [eventAt("snore", "01:20"), eventAt("talk", "04:05")]);
    await openTab(app.page, "Sleep");
    await app.page.getByTestId("night-row").click();
    const clips = app.page
        .getByRole("list", { name: "Sound clips" })
        .getByRole("listitem");
    await expect(clips).toHaveCount(2);
    return clips;
};

const swipeLeft = async (page, row, distance) => {
    await row.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await row.boundingBox();
    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
    await page.mouse.up();
};

test("acceptance 8: Clip playback and delete", async ({ app, page }) => {
    const clips = await openNightWithTwoClips(app);

    await tap(page, "Play: Snoring, 01:20");
    await expect
        .poll(async () => (await app.playing())?.positionSec ?? 0)
        .toBeGreaterThan(0);
    await swipeLeft(page, clips.first(), 240);

    await expect(clips).toHaveText([/Talking.*04:05/]);
    expect(await app.playing()).toBeNull();
    await app.reload();
    await expect(clips).toHaveCount(1);
    expect(await app.files("clips")).toHaveLength(1);
});

test("a short swipe uncovers Delete, and neither plays nor deletes", async ({
    app,
    page
}) => {
    const clips = await openNightWithTwoClips(app);
    const remove = page.getByRole("button", { name: "Delete: Snoring at 01:20" });

    await swipeLeft(page, clips.first(), 90);
    await remove.hover();
    expect(await app.playing()).toBeNull();
    await expect(clips).toHaveCount(2);

    await remove.click();
    await expect(clips).toHaveCount(1);
});

test("a clip can be deleted from the keyboard", async ({ app, page }) => {
    const clips = await openNightWithTwoClips(app);

    await page.getByRole("button", { name: "Play: Talking" }).focus();
    await page.keyboard.press("Shift+Tab");
    await page.keyboard.press("Enter");
    await expect(clips).toHaveText([/Snoring/]);
});

test("the timeline marks events, and the trend compares tagged nights", async ({
    app,
    page
}) => {
    await app.open({ premium: true, nights: 60, path: "/sleep" });

    await tap(page, "Snoring trend");
    await expect(page.getByTestId("tag-comparison").first()).toContainText(
        /Alcohol.*min more/
    );
    await page.getByRole("radio", { name: "Loudness" }).click();
    await expect(page.getByTestId("snore-trend")).toContainText(
        "not a calibrated reading"
    );

    await tap(page, "Back");
    await page.getByTestId("night-row").nth(1).click();
    await expect(page.getByTestId("snore-marks")).toHaveAttribute("d", /^(M[^M]+){3}$/);
});

test("snoring played into the microphone ends as a playable clip", async () => {
    const microphoneFile = test.info().outputPath("snoring.wav");
    const { samples, sampleRate } = recording(24, [
        { atSec: 4, sound: repeated(snore(), 3, 3.5) }
    ]);
    writeFileSync(microphoneFile, encodeWav(toInt16(samples), sampleRate));
    const app = await launchApp({ microphoneFile });

    try {
        await app.open({
            premium: true,
            settings: { windDownMin: 0 },
            alarms: [{ hour: 7 }]
        });
        await tap(app.page, "Go to bed");
        await expect.poll(() => app.files("clips"), { timeout: 120_000 }).not.toEqual([]);
        await tap(app.page, "Stop tracking", "Stop and save");

        await app.page.getByRole("button", { name: "Play: Snoring" }).first().click();
        await expect
            .poll(async () => (await app.playing())?.positionSec ?? 0)
            .toBeGreaterThan(1);
        expect(app.errors).toEqual([]);
    } finally {
        await app.close();
    }
});
