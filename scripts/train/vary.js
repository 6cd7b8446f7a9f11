import { clamp, range, sum } from "@/utils/numbers";
import {
    FRAME_FEATURES,
    HOP_SIZE,
    INPUT_FEATURES,
    toInput
} from "@/utils/sound/features";
import { finish } from "@/utils/sound/jobs";
import { BAND_COUNT } from "@/utils/sound/spectrum";

import { samplesIn } from "./signal";

const SHORTEST_CROP = Math.floor(samplesIn(0.96) / HOP_SIZE);
const LONGEST_CROP = samplesIn(5) / HOP_SIZE;

/** The loudest of a few frames drawn by lot, so that a crop holds the sound itself. */
const loudFrame = (frames, chance) => {
    const bandCount = BAND_COUNT;
    let [best, bestLevel] = [0, -Infinity];
    for (let draw = 0; draw < 16; draw++) {
        const frame = chance.below(frames.length / FRAME_FEATURES);
        const row = frame * FRAME_FEATURES;
        let level = 0;
        for (let band = 0; band < bandCount; band++) level += frames[row + band];
        if (level > bestLevel) [best, bestLevel] = [frame, level];
    }
    return best;
};

/** The frames to take: 1 to 5 seconds of them, played a little faster or slower. */
const drawCrop = (frames, chance) => {
    const total = frames.length / FRAME_FEATURES;
    const wanted = chance.happens(0.15)
        ? SHORTEST_CROP
        : Math.round(chance.between(1.5 * SHORTEST_CROP, LONGEST_CROP));
    const taken = Math.min(total, wanted);
    const start = loudFrame(frames, chance) - taken * chance.between(0.2, 0.8);
    const first = clamp(Math.round(start), 0, total - taken);
    const count = Math.max(SHORTEST_CROP, Math.round(taken * chance.scale(0.75, 1.25)));
    return range(0, count).map((frame) => first + Math.floor((frame * taken) / count));
};

/** What to add to each feature: a wavy equaliser for the bands, and a nudge for the rest. */
const drawOffsets = (chance) => {
    const waves = [1, 2, 3, 5].map((turns) => {
        const depthDb = chance.between(0, 7) / Math.sqrt(turns);
        const phase = chance.between(0, 2 * Math.PI);
        return (band) =>
            depthDb * Math.cos((Math.PI * turns * band) / BAND_COUNT + phase);
    });
    return range(0, FRAME_FEATURES).map((i) =>
        i < BAND_COUNT ? sum(waves.map((wave) => wave(i))) : 0.1 * chance.noise()
    );
};

/** Where to read each feature from, so that the bands slide up or down. */
const drawSources = (chance) => {
    const warp = chance.scale(0.88, 1.14);
    return range(0, FRAME_FEATURES).map((i) =>
        i < BAND_COUNT ? Math.min(BAND_COUNT - 1, Math.round(i * warp)) : i
    );
};

/** Blanks a run of bands and, half the time, one texture, so that no cue is leant on alone. */
const mask = (input, chance) => {
    const bands = chance.below(8);
    const first = chance.below(BAND_COUNT - bands);
    const texture = 2 * BAND_COUNT + chance.below(FRAME_FEATURES - BAND_COUNT);
    const blanks = [
        ...range(2 * first, 2 * (first + bands)),
        ...(chance.happens(0.5) ? [texture] : [])
    ];
    for (let row = 0; row < input.length; row += INPUT_FEATURES) {
        for (const blank of blanks) input[row + blank] = 0;
    }
    return input;
};

/** A network input made from measured frames, with changes cheap enough to draw every time. */
export const variedInput = (frames, chance) => {
    const width = FRAME_FEATURES;
    const crop = drawCrop(frames, chance);
    const [offsets, sources] = [drawOffsets(chance), drawSources(chance)];
    const varied = new Float32Array(crop.length * width);
    crop.forEach((frame, row) => {
        for (let i = 0; i < width; i++) {
            varied[row * width + i] = frames[frame * width + sources[i]] + offsets[i];
        }
    });
    return mask(finish(toInput(varied)), chance);
};
