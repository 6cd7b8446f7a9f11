import { range, sum } from "@/utils/numbers";
import { measureFrames } from "@/utils/sound/features";
import { finish } from "@/utils/sound/jobs";

import { augment } from "./augment";
import { variedInput } from "./vary";

const VERSIONS = { snore: 60, talk: 20, noise: 24 };
const SHARES = { snore: 0.19, talk: 0.29, noise: 0.52 };

/** Measures many augmented versions of a clip, once, for all the training that follows. */
export const withVersions = (clip, chance) => ({
    ...clip,
    versions: range(0, clip.versionCount ?? VERSIONS[clip.label]).map(() =>
        finish(measureFrames(augment(clip, chance)))
    )
});

/**
 * Returns a function that draws a fresh `{ clip, input }`. A group with many clips is
 * drawn little more often than a group with one, so that no snorer stands for them all.
 */
export const createExampleSource = (clips, chance) => {
    const urn = Object.entries(SHARES).flatMap(([label, share]) => {
        const own = clips.filter((clip) => clip.label === label);
        const weights = own.map(
            ({ group, weight = 1 }) =>
                weight / Math.sqrt(own.filter((clip) => clip.group === group).length)
        );
        const total = sum(weights);
        return own.flatMap((clip, i) =>
            Array(Math.ceil((100_000 * share * weights[i]) / total)).fill(clip)
        );
    });
    return () => {
        const clip = chance.pick(urn);
        return { clip, input: variedInput(chance.pick(clip.versions), chance) };
    };
};
