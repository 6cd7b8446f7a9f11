import FFT from "fft.js";

import { linearScale, range } from "@/utils/numbers";

/** Every spectrum is taken at this rate, whatever the microphone gives. */
export const ANALYSIS_RATE = 16_000;
export const FRAME_SIZE = 512;
export const BAND_COUNT = 24;

const LOWEST_HZ = 40;
const HIGHEST_HZ = 7200;
const BIN_HZ = ANALYSIS_RATE / FRAME_SIZE;

const toMel = (hz) => Math.log(1 + hz / 700);
const edgeMel = linearScale([0, BAND_COUNT + 1], [toMel(LOWEST_HZ), toMel(HIGHEST_HZ)]);
const edgeBin = (edge) => (700 * (Math.exp(edgeMel(edge)) - 1)) / BIN_HZ;

const TRIANGLES = range(0, BAND_COUNT).map((band) => {
    const [low, peak, high] = [band, band + 1, band + 2].map(edgeBin);
    const first = Math.ceil(low);
    const weights = Float32Array.from(range(first, Math.ceil(high)), (bin) =>
        Math.min((bin - low) / (peak - low), (high - bin) / (high - peak))
    );
    return { first, weights };
});

// A Hann window, scaled so that the bins add up to the frame's mean square.
const WINDOW = Float32Array.from(
    range(0, FRAME_SIZE),
    (i) => (Math.sin((Math.PI * i) / FRAME_SIZE) ** 2 * Math.sqrt(16 / 3)) / FRAME_SIZE
);

const fft = new FFT(FRAME_SIZE);
const windowed = new Float64Array(FRAME_SIZE);
const complex = new Float64Array(2 * FRAME_SIZE);
const spectrum = {
    bins: new Float64Array(FRAME_SIZE / 2),
    bands: new Float64Array(BAND_COUNT)
};

/**
 * The power in each FFT bin and each mel band of the frame that starts at `from`.
 * The next call writes over the result.
 */
export const spectrumAt = (samples, from) => {
    const { bins, bands } = spectrum;
    for (let i = 0; i < FRAME_SIZE; i++) windowed[i] = samples[from + i] * WINDOW[i];
    fft.realTransform(complex, windowed);
    for (let bin = 0, at = 0; at < FRAME_SIZE; bin++) {
        const real = complex[at++];
        const imaginary = complex[at++];
        bins[bin] = real * real + imaginary * imaginary;
    }
    for (let band = 0; band < BAND_COUNT; band++) {
        const { first, weights } = TRIANGLES[band];
        let power = 0;
        for (let i = weights.length - 1; i >= 0; i--)
            power += weights[i] * bins[first + i];
        bands[band] = power;
    }
    return spectrum;
};
