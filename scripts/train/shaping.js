import { ANALYSIS_RATE } from "@/utils/sound/spectrum";

import { atLevel, filter, mixInto, whiteNoise } from "./signal";

/** A smooth random curve of about unit size that turns `perSec` times a second. */
export const wander = (length, perSec, chance) => {
    const step = perSec / ANALYSIS_RATE;
    const points = whiteNoise(Math.ceil(length * step) + 2, chance);
    return new Float32Array(length).map((_, i) => {
        const point = Math.floor(i * step);
        return points[point] + (points[point + 1] - points[point]) * (i * step - point);
    });
};

/** Pulses that die away within `decaySec`, at the rate `hzAt(sample)` give or take `jitter`. */
export const pulses = (length, hzAt, { decaySec, jitter }, chance) => {
    const fade = Math.exp(-1 / (decaySec * ANALYSIS_RATE));
    let [due, value] = [0, 0];
    return new Float32Array(length).map((_, i) => {
        value *= fade;
        if (i >= due) {
            value += 1 + 2 * jitter * chance.noise();
            due += (ANALYSIS_RATE / hzAt(i)) * (1 + jitter * chance.noise());
        }
        return value;
    });
};

/** The sound through resonances of `{ hz, q, db }`, each brought to its level. */
export const resonate = (samples, resonances) =>
    resonances.reduce(
        (sound, { hz, q, db }) =>
            mixInto(
                sound,
                atLevel(filter(filter(samples, "band", hz, q), "band", hz, 1), db)
            ),
        new Float32Array(samples.length)
    );

/** Fades in and out. A low `softness` gives a flat top, and `skew` moves the peak. */
export const swell = (samples, softness, skew = 1) =>
    samples.map(
        (sample, i) =>
            sample * Math.sin(Math.PI * (i / samples.length) ** skew) ** softness
    );

/** Lets the loudness wander. */
export const shake = (samples, perSec, depth, chance) => {
    const curve = wander(samples.length, perSec, chance);
    return samples.map((sample, i) => sample * Math.exp(depth * curve[i]));
};
