// A voice is `(hz, seconds) => samples`: one note, which starts and ends in silence.
export const SAMPLE_RATE = 22_050;

const TURN = 2 * Math.PI;
// Partials above this would fold back as inharmonic whistles.
const HIGHEST_HZ = SAMPLE_RATE * 0.42;

export const toSamples = (seconds) => Math.round(seconds * SAMPLE_RATE);

const sample = (seconds, valueAt) =>
    Float64Array.from({ length: toSamples(seconds) }, (_, index) =>
        valueAt(index / SAMPLE_RATE)
    );

/** Rises smoothly from 0 to 1 over `seconds`. */
export const ease = (t, seconds) =>
    Math.sin((Math.min(t / seconds, 1) * Math.PI) / 2) ** 2;

/** Something hit or plucked, as modes of `[ratio to the pitch, level, decay seconds]`. */
const struck = (attack, modes) => (hz) => {
    const audible = modes.filter(([ratio]) => ratio * hz < HIGHEST_HZ);
    const seconds = 5 * Math.max(...audible.map(([, , decay]) => decay));
    return sample(seconds, (t) => {
        let value = 0;
        for (const [ratio, level, decay] of audible) {
            value += level * Math.exp(-t / decay) * Math.sin(TURN * ratio * hz * t);
        }
        return value * ease(t, attack) * ease(seconds - t, 0.05);
    });
};

export const harp = struck(0.006, [
    [1, 1, 0.7],
    [2, 0.5, 0.45],
    [3.002, 0.22, 0.28],
    [4.005, 0.1, 0.18],
    [5.01, 0.04, 0.1]
]);

export const celesta = struck(0.004, [
    [1, 1, 0.85],
    [2, 0.25, 0.4],
    [4, 0.12, 0.16],
    [6.3, 0.03, 0.05]
]);

// The two modes at the pitch beat slowly, as a hanging tube does.
export const chime = struck(0.008, [
    [1, 0.8, 1.3],
    [1.0025, 0.25, 1.1],
    [2.756, 0.16, 0.45],
    [5.404, 0.04, 0.14]
]);

export const woodenBar = struck(0.002, [
    [1, 1, 0.22],
    [4, 0.34, 0.06],
    [9.9, 0.08, 0.02]
]);

// Hum, prime, minor third, fifth and octave: the partials of a cast bell.
export const bell = struck(0.002, [
    [0.5, 0.15, 1.2],
    [1, 1, 0.8],
    [1.19, 0.16, 0.3],
    [1.5, 0.16, 0.35],
    [2, 0.65, 0.55],
    [2.004, 0.2, 0.5],
    [3, 0.28, 0.25],
    [4.07, 0.12, 0.12]
]);

/** Brass grows brighter as it grows louder, and slides up into each note. */
export const brass = (hz, held) => {
    const seconds = held - 0.02;
    let phase = 0;
    return sample(seconds, (t) => {
        const vibrato = 0.004 * ease(t, 0.6) * Math.sin(TURN * 5.5 * t);
        phase += (TURN * hz * (1 + vibrato - 0.025 * Math.exp(-t / 0.02))) / SAMPLE_RATE;
        const breath = ease(t, 0.025) * ease(seconds - t, 0.04);
        let value = 0;
        for (let harmonic = 1; harmonic * hz < HIGHEST_HZ; harmonic++) {
            const level = 1 / (1 + ((harmonic * hz) / (700 + 1100 * breath)) ** 3.5);
            value += level * Math.sin(harmonic * phase + harmonic ** 2);
        }
        return value * breath * 0.5;
    });
};

/** A bird's syllable, which glides through `semitones` around its pitch. */
export const whistle =
    (semitones, flutter = 0) =>
    (hz, seconds) => {
        let phase = 0;
        return sample(seconds, (t) => {
            const bend =
                semitones * (t / seconds - 0.5) + flutter * Math.sin(TURN * 32 * t);
            phase += (TURN * hz * 2 ** (bend / 12)) / SAMPLE_RATE;
            const swell = ease(t, seconds / 4) * ease(seconds - t, seconds / 3);
            return swell * (Math.sin(phase) + 0.04 * Math.sin(2 * phase));
        });
    };

/** Swells and sinks like a breath. Its slightly detuned twin makes it shimmer. */
export const pad = (hz, seconds) =>
    sample(seconds, (t) => {
        const phase = TURN * hz * t;
        const body = Math.sin(phase) + 0.25 * Math.sin(1.002 * phase);
        const swell = ease(t, seconds * 0.3) * ease(seconds - t, seconds * 0.4);
        return swell * (body + 0.15 * Math.sin(2 * phase) + 0.03 * Math.sin(3 * phase));
    });
