import { FLUTTER_FEATURES, createFlutterTracker } from "./flutter";
import { HARMONIC_FEATURES, createHarmonicsTracker } from "./harmonics";
import { toDb } from "./level";
import { BAND_COUNT, FRAME_SIZE, spectrumAt } from "./spectrum";

/** A frame every 20 ms. */
export const HOP_SIZE = 320;

const TEXTURE_FEATURES = HARMONIC_FEATURES + FLUTTER_FEATURES;
export const FRAME_FEATURES = BAND_COUNT + TEXTURE_FEATURES;
export const INPUT_FEATURES = 2 * BAND_COUNT + TEXTURE_FEATURES + 2;

const SILENCE = 1e-14;
const RANGE_DB = 60;
const UNIT_DB = 15;
const BACKGROUND_QUANTILE = 0.2;
const FOREGROUND_QUANTILE = 0.9;
const USUAL_FRAMES = 120;
const USUAL_CONTRAST_DB = 15;

/**
 * A job that measures a sound at the analysis rate. Gives a row for each frame: its mel
 * bands in dB, then its texture.
 */
export function* measureFrames(samples) {
    const count = Math.floor((samples.length - FRAME_SIZE) / HOP_SIZE) + 1;
    const frames = new Float32Array(count * FRAME_FEATURES);
    const harmonicsOf = createHarmonicsTracker();
    const flutterOf = createFlutterTracker();
    for (let frame = 0; frame < count; frame++) {
        const row = frame * FRAME_FEATURES;
        const end = frame * HOP_SIZE + FRAME_SIZE;
        const { bins, bands } = spectrumAt(samples, end - FRAME_SIZE);
        for (let band = 0; band < bands.length; band++) {
            frames[row + band] = toDb(bands[band] + SILENCE);
        }
        frames.set(harmonicsOf(bins), row + BAND_COUNT);
        frames.set(
            flutterOf(samples, end - HOP_SIZE, end),
            row + BAND_COUNT + HARMONIC_FEATURES
        );
        yield;
    }
    return frames;
}

/**
 * A job that turns measured frames into the network's input. Each band is given twice:
 * against the sound's peak, which takes out the distance, and against the band's own
 * background, which takes out the microphone and the fan. Every row ends with the whole
 * sound's length and liveliness: one steady second may be a snore, but five are not.
 */
export function* toInput(frames) {
    // Without a JIT, an import is looked up anew at each turn of a loop.
    const bandCount = BAND_COUNT;
    const count = frames.length / FRAME_FEATURES;
    const input = new Float32Array(count * INPUT_FEATURES);
    const column = new Float32Array(count);
    const backgrounds = new Float32Array(bandCount);
    let peak = -Infinity;
    let contrast = 0;
    for (let band = 0; band < bandCount; band++) {
        for (let i = 0; i < count; i++) column[i] = frames[i * FRAME_FEATURES + band];
        column.sort();
        backgrounds[band] = column[Math.floor(count * BACKGROUND_QUANTILE)];
        peak = Math.max(peak, column[count - 1]);
        const foreground = column[Math.floor(count * FOREGROUND_QUANTILE)];
        contrast += Math.min(foreground - backgrounds[band], RANGE_DB / 2) / bandCount;
        if (band % 4 === 0) yield;
    }

    const floor = peak - RANGE_DB;
    const length = Math.min(1, Math.log2(count / USUAL_FRAMES));
    const liveliness = Math.log2((contrast + 1) / USUAL_CONTRAST_DB);
    for (let frame = 0, from = 0, to = 0; frame < count; frame++) {
        for (let band = 0; band < bandCount; band++) {
            const db = Math.max(frames[from++], floor);
            input[to++] = (db - floor - RANGE_DB / 2) / UNIT_DB;
            input[to++] =
                Math.max(0, db - Math.max(backgrounds[band], floor)) / UNIT_DB - 0.5;
        }
        for (let i = 0; i < TEXTURE_FEATURES; i++) input[to++] = frames[from++];
        input[to++] = length;
        input[to++] = liveliness;
        if (frame % 32 === 0) yield;
    }
    return input;
}
