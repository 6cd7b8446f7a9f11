import { readFileSync } from "node:fs";
import { join } from "node:path";

import { selectUpcoming } from "@/state/selectors/alarmSelectors";
import { selectIsPremium } from "@/state/selectors/premiumSelectors";
import { clipsKey, epochsKey } from "@/state/storage/keys";
import { SoundLog } from "@/utils/model/clip";
import { PackedEpochs, unpackMinutes } from "@/utils/sleep/epochCodec";
import { clipsOf } from "@/utils/sound/clipLog";
import { toIso } from "@/utils/time/units";

import { startTestApp } from "../../support/testApp";
import { belongingsOf, restore } from "./appSupport";

// What version 1 wrote, as people have it on their phones. Never edit these files: if a
// test here fails, the change needs a migration.
const fixture = (name) => readFileSync(join(__dirname, "../../fixtures", name));
const NOW = "2027-01-12T23:20:00Z";

const expectNightsAndAlarms = async (app) => {
    const { nights, settings } = await belongingsOf(app);
    const [tracked, ...older] = nights.slice(-3);
    expect(older.map(({ origin }) => origin)).toEqual(["manual", "imported"]);
    expect(tracked).toMatchObject({
        note: 'Café, then a "short" film.\nWindow open.',
        tags: ["late coffee", "film"],
        snoozes: 1
    });

    const packed = await app.services.vault.read(epochsKey(tracked.id), PackedEpochs);
    const epochs = unpackMinutes(packed);
    expect(epochs).toHaveLength(521);
    for (const [name, minutes] of Object.entries(tracked.summary.stageMinutes)) {
        expect(epochs.filter(({ stage }) => stage === name)).toHaveLength(minutes);
    }

    expect(settings).toMatchObject({ placeName: "London", sunriseOffsetMin: -15 });
    const rings = selectUpcoming(app.state()).map(({ at, labels }) => [
        toIso(at),
        labels
    ]);
    expect(rings.slice(0, 2)).toEqual([
        ["2027-01-13T06:30:00.000Z", ["Work"]],
        ["2027-01-13T09:15:00.000Z", ["Dentist"]]
    ]);
    return nights;
};

test("stored data of format 1 opens whole", async () => {
    const stored = JSON.parse(fixture("stored-1.json"));
    const app = await startTestApp({ now: NOW, premium: true, stored });
    const [interrupted, ...nights] = await expectNightsAndAlarms(app);

    expect(nights).toMatchObject(
        ["2027-01", "2026-10", "2025-06"].flatMap((month) => stored[`nights/${month}`])
    );
    expect(interrupted).toMatchObject({
        endedBy: "killed",
        summary: { durationMin: 45 }
    });
    const log = await app.services.vault.read(clipsKey(nights[0].id), SoundLog);
    expect(clipsOf(log, nights[0].id).map(({ type }) => type)).toEqual([
        "snore",
        "noise"
    ]);

    const sunrise = selectUpcoming(app.state()).find(
        (ring) => ring.sources[0] === "sunrise"
    );
    // Saturday's was skipped.
    expect(toIso(sunrise.at)).toMatch(/^2027-01-17/);
    expect(app.state()).toMatchObject({
        settings: stored.settings,
        sounds: stored.sounds,
        unreadable: []
    });
    expect(selectIsPremium(app.state())).toBe(true);
});

test("a backup of version 1 restores whole", async () => {
    const file = fixture("backup-1.json");
    const app = await startTestApp({ now: NOW });
    await restore(app, file);
    expect(await expectNightsAndAlarms(app)).toMatchObject(
        JSON.parse(file).nights.map(({ night }) => night)
    );
});
