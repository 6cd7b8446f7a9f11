import FFT from "fft.js";
import { readFileSync } from "node:fs";

import { TONE_IDS, WIND_DOWN_TONE } from "@/utils/model/alarm";
import { sum } from "@/utils/numbers";

const RATE = 22_050;
const FRAME = 2048;

const read = (id) => readFileSync(require.resolve(`../../../assets/tones/${id}.wav`));

const samplesOf = (id) => {
    const pcm = new Int16Array(Uint8Array.from(read(id).subarray(44)).buffer);
    return new Float64Array(pcm).map((value) => value / 32_768);
};

const peak = (samples) => samples.map(Math.abs).reduce((a, b) => (a > b ? a : b));
const levelDb = (samples) =>
    10 * Math.log10(sum(samples.map((value) => value ** 2)) / samples.length);

/** Each frequency bin's share of the energy. */
const spectrumOf = (samples) => {
    const fft = new FFT(FRAME);
    const bins = fft.createComplexArray();
    let energy = new Float64Array(FRAME / 2);
    for (let start = 0; start + FRAME <= samples.length; start += FRAME) {
        fft.realTransform(bins, samples.subarray(start, start + FRAME));
        energy = energy.map(
            (total, k) => total + bins[2 * k] ** 2 + bins[2 * k + 1] ** 2
        );
    }
    const whole = sum(energy);
    return energy.map((part) => part / whole);
};

const shareBetween = (spectrum, lowHz, highHz) =>
    sum(spectrum.subarray((lowHz * FRAME) / RATE, (highHz * FRAME) / RATE));

describe.each([...TONE_IDS, WIND_DOWN_TONE])("%s", (id) => {
    const samples = samplesOf(id);

    test("is a mono 16-bit WAV that a notification can play whole", () => {
        const file = read(id);
        const [format, channels, rate, bits] = [20, 22, 24, 34].map((offset) =>
            file.readUInt16LE(offset)
        );
        expect([format, channels, rate, bits]).toEqual([1, 1, RATE, 16]);
        expect(id).toMatch(/^[a-z0-9_]+$/);
        expect(samples.length / RATE).toBeGreaterThanOrEqual(20);
        expect(samples.length / RATE).toBeLessThanOrEqual(28);
    });

    test("keeps 1 dB clear of clipping", () => {
        expect(peak(samples)).toBeLessThan(0.89);
    });

    test("loops through silence", () => {
        expect(peak(samples.subarray(0, 2))).toBeLessThan(0.002);
        expect(peak(samples.subarray(-100))).toBeLessThan(0.002);
    });
});

describe.each(TONE_IDS)("%s as an alarm", (id) => {
    const samples = samplesOf(id);

    test("is as loud as the others, from start to end", () => {
        expect(levelDb(samples)).toBeCloseTo(-13, 1);
        for (let start = 0; start + 4 * RATE <= samples.length; start += 2 * RATE) {
            const stretch = samples.subarray(start, start + 4 * RATE);
            expect(Math.abs(levelDb(stretch) + 13)).toBeLessThan(3);
        }
    });

    test("has its energy where a small speaker plays", () => {
        expect(shareBetween(spectrumOf(samples), 500, 5000)).toBeGreaterThan(0.8);
    });
});

test("no two alarms share more than two thirds of their spectrum", () => {
    const spectra = TONE_IDS.map((id) => spectrumOf(samplesOf(id)));
    const overlaps = spectra.flatMap((one, index) =>
        spectra
            .slice(index + 1)
            .map((other) => sum(one.map((share, bin) => Math.min(share, other[bin]))))
    );
    expect(Math.max(...overlaps)).toBeLessThan(2 / 3);
});

test("the wind-down tone is quiet and low", () => {
    const samples = samplesOf(WIND_DOWN_TONE);
    expect(levelDb(samples)).toBeCloseTo(-24, 1);
    expect(shareBetween(spectrumOf(samples), 250, 1000)).toBeGreaterThan(0.95);
});
