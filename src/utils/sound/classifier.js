import { SOUND_TYPES } from "@/utils/model/night";

import { measureFrames, toInput } from "./features";
import { embed, score } from "./network";
import { createResampler } from "./resample";
import { ANALYSIS_RATE } from "./spectrum";

const RESAMPLED_PER_STEP = 1200;
// The networks look at 0.7 s at a time, so anything shorter is padded with silence.
const FEWEST_SAMPLES = 0.8 * ANALYSIS_RATE;

function* toAnalysisRate(samples, sampleRate) {
    const resample = createResampler(sampleRate, ANALYSIS_RATE);
    const length = Math.floor((samples.length * ANALYSIS_RATE) / sampleRate);
    const part = Math.ceil(RESAMPLED_PER_STEP * Math.min(1, ANALYSIS_RATE / sampleRate));
    const resampled = new Float32Array(Math.max(length, FEWEST_SAMPLES));
    for (let from = 0; from < length; from += part) {
        resampled.set(resample(samples, from, Math.min(from + part, length)), from);
        if (sampleRate !== ANALYSIS_RATE) yield;
    }
    return resampled;
}

/** A job that gives a sound's log-odds for each of `SOUND_TYPES`: the networks' mean. */
export function* scoreSound(networks, samples, sampleRate) {
    const frames = yield* measureFrames(yield* toAnalysisRate(samples, sampleRate));
    const input = yield* toInput(frames);
    let scores = SOUND_TYPES.map(() => 0);
    for (const { convolutions, head } of networks) {
        const own = score(head, (yield* embed(convolutions, input)).pooled);
        scores = scores.map((total, type) => total + own[type] / networks.length);
    }
    return scores;
}

export const likeliestType = (scores) => SOUND_TYPES[scores.indexOf(Math.max(...scores))];
