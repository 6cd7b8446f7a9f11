import { CLIP_MAX_SEC } from "@/utils/model/clip";
import { clamp, range } from "@/utils/numbers";

import { encodeWav } from "./wav";

const BARS = 32;
const TARGET_PEAK = 29000;
// 46 dB. More would only make the room's hiss loud.
const MOST_GAIN = 200;

const peakOf = (samples) => {
    let peak = 0;
    for (let i = 0; i < samples.length; i++) {
        const sample = samples[i];
        if (sample > peak) peak = sample;
        else if (-sample > peak) peak = -sample;
    }
    return peak;
};

const amplify = (samples, gain) => {
    for (let i = 0; i < samples.length; i++) samples[i] *= gain;
};

/**
 * A job that turns 16-bit samples, in place, into `{ bytes, durationSec, waveform }`. A
 * snore across a room is too faint for a phone's speaker, so the clip is made louder.
 */
export function* renderClip({ samples, sampleRate }) {
    const kept = samples.subarray(0, CLIP_MAX_SEC * sampleRate);
    const edge = (bar) => Math.floor((bar * kept.length) / BARS);
    const bars = range(0, BARS).map((bar) => kept.subarray(edge(bar), edge(bar + 1)));

    const peaks = [];
    for (const bar of bars) {
        peaks.push(peakOf(bar));
        yield;
    }
    const peak = Math.max(1, ...peaks);
    for (const bar of bars) {
        amplify(bar, clamp(TARGET_PEAK / peak, 1, MOST_GAIN));
        yield;
    }
    return {
        bytes: encodeWav(kept, sampleRate),
        durationSec: kept.length / sampleRate,
        waveform: peaks.map((height) => height / peak)
    };
}
