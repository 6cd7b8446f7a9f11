/** Sound is judged a tenth of a second at a time: one tick. */
export const TICKS_PER_SEC = 10;

export const PROBE_BANDS = 3;

/** Power, where a full-scale square wave is 1, in dBFS. */
export const toDb = (power) => 10 * Math.log10(power);

export const fromDb = (db) => 10 ** (db / 10);

/** The mean square, less any constant offset that the microphone adds. */
export const meanPower = (samples) => {
    const count = samples.length;
    let total = 0;
    let squares = 0;
    for (let i = 0; i < count; i++) {
        const sample = samples[i];
        total += sample;
        squares += sample * sample;
    }
    return squares / count - (total / count) ** 2;
};

/**
 * The cheapest useful look at a sound. Reads every `stride`th sample of `from`–`to`, and
 * fills `powers` with the power of the whole, of the middle range and of the treble.
 */
export const probe = (samples, from, to, stride, powers) => {
    const fours = Math.floor((to - from) / (4 * stride));
    let total = 0;
    let whole = 0;
    let middle = 0;
    let treble = 0;
    let before = 4 * samples[from];
    for (let left = fours, at = from - stride; left > 0; left--) {
        const a = samples[(at += stride)];
        const b = samples[(at += stride)];
        const c = samples[(at += stride)];
        const d = samples[(at += stride)];
        const four = a + b + c + d;
        const slow = four - before;
        const fast = a - b - b + c;
        total += four;
        whole += a * a + b * b + c * c + d * d;
        middle += slow * slow;
        treble += fast * fast;
        before = four;
    }
    const count = 4 * fours;
    const offset = total / count;
    powers[0] = whole / count - offset * offset;
    // Scaled so that white noise reads the same in all three.
    powers[1] = middle / (8 * fours);
    powers[2] = treble / (6 * fours);
};
