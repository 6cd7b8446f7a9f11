import { TICKS_PER_SEC, fromDb, meanPower } from "@/utils/sound/level";
import { createResampler } from "@/utils/sound/resample";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";

export const samplesIn = (seconds) => Math.round(seconds * ANALYSIS_RATE);

export const whiteNoise = (length, chance) => {
    const samples = new Float32Array(length);
    for (let i = 0; i < length; i++) samples[i] = chance.noise();
    return samples;
};

/** A two-pole filter. `shape` is "low", "high" or "band", for what it lets through. */
export const filter = (samples, shape, hz, q = Math.SQRT1_2) => {
    const angle = (2 * Math.PI * hz) / ANALYSIS_RATE;
    const [cos, alpha] = [Math.cos(angle), Math.sin(angle) / (2 * q)];
    const [b0, b1, b2, a1, a2] = [
        ...{
            low: [(1 - cos) / 2, 1 - cos, (1 - cos) / 2],
            high: [(1 + cos) / 2, -1 - cos, (1 + cos) / 2],
            band: [alpha, 0, -alpha]
        }[shape],
        -2 * cos,
        1 - alpha
    ].map((value) => value / (1 + alpha));
    const filtered = new Float32Array(samples.length);
    for (let i = 0, first = 0, second = 0; i < samples.length; i++) {
        // The offset keeps a decaying tail out of the processor's slow, subnormal range.
        const sample = samples[i] + 1e-20;
        const value = b0 * sample + first;
        first = b1 * sample - a1 * value + second;
        second = b2 * sample - a2 * value;
        filtered[i] = value;
    }
    return filtered;
};

/** Adds `sound` into `target`, in place, as far as it fits. */
export const mixInto = (target, sound, gain = 1, at = 0) => {
    const count = Math.min(sound.length, target.length - at);
    for (let i = 0; i < count; i++) target[at + i] += gain * sound[i];
    return target;
};

/** A copy whose loudest tenth of a second is at `db`. */
export const atLevel = (samples, db) => {
    const size = Math.min(samples.length, ANALYSIS_RATE / TICKS_PER_SEC);
    let peak = 1e-20;
    for (let at = 0; at + size <= samples.length; at += size) {
        peak = Math.max(peak, meanPower(samples.subarray(at, at + size)));
    }
    return mixInto(
        new Float32Array(samples.length),
        samples,
        Math.sqrt(fromDb(db) / peak)
    );
};

export const changeRate = (samples, oldRate, newRate) =>
    createResampler(oldRate, newRate)(
        samples,
        0,
        Math.floor((samples.length * newRate) / oldRate)
    );

export const sine = (length, hz) => {
    const step = (2 * Math.PI * hz) / ANALYSIS_RATE;
    const samples = new Float32Array(length);
    for (let i = 0; i < length; i++) samples[i] = Math.sin(step * i);
    return samples;
};
