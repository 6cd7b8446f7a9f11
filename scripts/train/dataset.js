import { join } from "node:path";
import * as v from "valibot";

import { SOUND_TYPES } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";

import { readInputs } from "../replay/readInputs";
import { readWav } from "../replay/readWav";
import { changeRate, samplesIn } from "./signal";
import { breathing, buzzing, creaking, machine, rustling, snoring } from "./synthesise";

const text = v.pipe(v.string(), v.nonEmpty());

const Entry = v.object({
    file: text,
    label: v.picklist(SOUND_TYPES),
    subtype: text,
    group: text,
    // The weights ship in a paid app, so no clip may forbid that or bind it to share alike.
    licence: v.pipe(text, v.regex(/^(CC0|CC-BY)(-\d\.\d)?$/, "must be CC0 or CC-BY")),
    credit: text
});

const SYNTHESISED = [
    { label: "snore", subtype: "snoring", count: 300, make: snoring, weight: 0.02 },
    { label: "noise", subtype: "breathing", count: 100, make: breathing, weight: 0.07 },
    { label: "noise", subtype: "machine", count: 200, make: machine, weight: 0.07 },
    { label: "noise", subtype: "buzzing", count: 50, make: buzzing, weight: 0.07 },
    { label: "noise", subtype: "rustling", count: 100, make: rustling, weight: 0.07 },
    {
        label: "noise",
        subtype: "door_wood_creaks",
        count: 100,
        make: creaking,
        weight: 0.07
    }
];

/** The clips that a folder's `clips.json` lists, each with its samples. */
export const readClips = (folder) => {
    const list = join(folder, "clips.json");
    const entries = readInputs([list], Entry);
    const missing = SOUND_TYPES.find(
        (type) => !entries.some(({ label }) => label === type)
    );
    if (missing) throw new Error(`${list}: no clip is labelled ${missing}`);
    return entries.map((entry) => {
        const { samples, sampleRate } = readWav(join(folder, entry.file));
        return { ...entry, samples: changeRate(samples, sampleRate, ANALYSIS_RATE) };
    });
};

/** Made-up clips that fill the gaps between real ones. `weight` is against a real clip's 1. */
export const synthesiseClips = (chance) =>
    SYNTHESISED.flatMap(({ count, make, ...kind }) =>
        range(0, count).map((i) => ({
            ...kind,
            group: `synthesised:${kind.subtype}:${i}`,
            versionCount: 3,
            samples: make(samplesIn(5), chance)
        }))
    );
