import { range, sum } from "@/utils/numbers";

const LOBES = 3;
const PHASES = 64;
const LOWEST_RATE = 4000;
const HIGHEST_RATE = 384_000;

/** Throws unless a microphone could have this rate. */
export const checkSampleRate = (rate) => {
    if (rate >= LOWEST_RATE && rate <= HIGHEST_RATE) return;
    throw new RangeError(
        `a sample rate of ${rate} Hz is outside ${LOWEST_RATE}–${HIGHEST_RATE} Hz`
    );
};

const sinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const lanczos = (x) => (Math.abs(x) < LOBES ? sinc(x) * sinc(x / LOBES) : 0);

/**
 * Returns `(samples, from, to)`, which gives that stretch of the sound at the new rate.
 * `from` and `to` count samples at the new rate, so a long sound can be done in parts.
 */
export const createResampler = (oldRate, newRate) => {
    if (oldRate === newRate) return (samples, from, to) => samples.subarray(from, to);

    const ratio = oldRate / newRate;
    const spread = Math.max(1, ratio);
    const reach = Math.ceil(LOBES * spread);
    const kernels = range(0, PHASES).map((phase) => {
        const taps = range(1 - reach, reach + 1).map((tap) =>
            lanczos((tap - phase / PHASES) / spread)
        );
        const gain = sum(taps);
        return Float32Array.from(taps, (tap) => tap / gain);
    });

    return (samples, from, to) => {
        const resampled = new Float32Array(to - from);
        for (let i = from; i < to; i++) {
            const position = Math.round(i * ratio * PHASES);
            const kernel = kernels[position % PHASES];
            const first = Math.floor(position / PHASES) + 1 - reach;
            const end = Math.min(2 * reach, samples.length - first);
            let value = 0;
            for (let tap = first < 0 ? -first : 0; tap < end; tap++) {
                value += kernel[tap] * samples[first + tap];
            }
            resampled[i - from] = value;
        }
        return resampled;
    };
};
