import FFT from "fft.js";

export const HARMONIC_FEATURES = 6;

// Harmonics are looked for up to 4 kHz, and split into those under and over 1 kHz.
const BINS = 128;
const LOW_BINS = 32;
const FIRST_BIN = 2;
const SMOOTHING = 4;
// Periods in eighths of a millisecond: pitches from 800 Hz down to 70 Hz.
const SHORTEST_PERIOD = 10;
const LONGEST_PERIOD = 114;
const SPEAKING_PERIOD = 50;
const TINY = 1e-12;

const fft = new FFT(2 * BINS);
const roots = new Float64Array(BINS + SMOOTHING);
const running = new Float64Array(BINS + SMOOTHING + 1);
const cepstrum = new Float64Array(4 * BINS);

const strongestPeriod = (ripple) => {
    fft.realTransform(cepstrum, ripple);
    let best = SHORTEST_PERIOD;
    for (let period = best + 1; period <= LONGEST_PERIOD; period++) {
        if (cepstrum[2 * period] > cepstrum[2 * best]) best = period;
    }
    return best;
};

/**
 * Returns a function to call with each frame's bins in turn. It describes the ripple that
 * harmonics leave on a spectrum, which mel bands are too wide to show: how voiced the
 * frame is, its pitch, how well pitch and ripple held, and the ripple's depth low and high.
 */
export const createHarmonicsTracker = () => {
    const ripple = new Float64Array(2 * BINS);
    let lastEnergy = 0;
    let lastPitch = 0;

    return (bins) => {
        for (let bin = FIRST_BIN; bin < roots.length; bin++) {
            roots[bin] = Math.sqrt(Math.sqrt(bins[bin]));
            running[bin + 1] = running[bin] + roots[bin];
        }
        let held = 0;
        let energy = 0;
        let lowEnergy = 0;
        for (let bin = FIRST_BIN; bin < BINS; bin++) {
            const from = bin - SMOOTHING > FIRST_BIN ? bin - SMOOTHING : FIRST_BIN;
            const to = bin + SMOOTHING + 1;
            const value = roots[bin] - (running[to] - running[from]) / (to - from);
            held += value * ripple[bin];
            energy += value * value;
            ripple[bin] = value;
            if (bin < LOW_BINS) lowEnergy = energy;
        }

        const period = strongestPeriod(ripple);
        const pitch = Math.log(SPEAKING_PERIOD / period);
        const [low, all] = [running[LOW_BINS], running[BINS]];
        const voicing = (10 * cepstrum[2 * period]) / (all + TINY);
        const features = [
            2 * voicing - 1.5,
            pitch * Math.min(voicing, 1.5),
            1 - Math.min(8 * Math.abs(pitch - lastPitch), 1.5),
            (3 * held) / (Math.sqrt(energy * lastEnergy) + TINY) - 1,
            (50 * Math.sqrt(lowEnergy)) / (low + TINY) - 2.5,
            (80 * Math.sqrt(energy - lowEnergy)) / (all - low + TINY) - 2.5
        ];
        lastEnergy = energy;
        lastPitch = pitch;
        return features;
    };
};
