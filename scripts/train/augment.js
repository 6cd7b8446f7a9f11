import { range } from "@/utils/numbers";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";

import {
    atLevel,
    changeRate,
    filter,
    mixInto,
    samplesIn,
    sine,
    whiteNoise
} from "./signal";

/** A larger or smaller throat, breathing slower or faster. */
const changeSpeed = (samples, chance) =>
    changeRate(samples, ANALYSIS_RATE * chance.scale(0.82, 1.22), ANALYSIS_RATE);

/** A noise is still a noise an octave away, or backwards. A voice would not be a voice. */
const disguise = (samples, chance) => {
    const changed = changeRate(
        samples,
        ANALYSIS_RATE * chance.scale(0.55, 1.6),
        ANALYSIS_RATE
    );
    const kept = changed.subarray(0, samplesIn(6));
    return chance.happens(0.3) ? kept.reverse() : kept;
};

/** Quiet before and after, as the detector's excerpts have. */
const surround = (samples, chance) => {
    const [before, after] = [0, 0].map(() => samplesIn(chance.between(0, 1.2)));
    return mixInto(new Float32Array(before + samples.length + after), samples, 1, before);
};

/** A short sound, heard again and again. */
const repeat = (samples, chance) => {
    const repeated = new Float32Array(Math.max(samples.length, samplesIn(4)));
    for (
        let at = 0;
        at < repeated.length;
        at += samples.length + samplesIn(chance.between(0, 0.8))
    ) {
        mixInto(repeated, samples, chance.scale(0.6, 1), at);
    }
    return repeated;
};

/** A room's echo: delay lines that die away together, duller than the sound itself. */
const addEcho = (samples, chance) => {
    const decaySec = chance.between(0.15, 0.7);
    const echo = new Float32Array(samples.length);
    const line = new Float32Array(samples.length);
    for (const wall of range(0, 8)) {
        const delay = samplesIn(chance.between(0.007, 0.05));
        const gain = (wall % 2 ? -1 : 1) * 0.001 ** (delay / samplesIn(decaySec));
        line.fill(0);
        for (let i = delay; i < line.length; i++) {
            line[i] = gain * (samples[i - delay] + line[i - delay]);
            echo[i] += line[i];
        }
    }
    const dull = filter(echo, "low", chance.scale(2500, 7000));
    return mixInto(samples.slice(), dull, chance.scale(0.05, 0.4));
};

/** Distance, a duvet, or a microphone with a low sample rate. */
const muffle = (samples, chance) =>
    chance.happens(0.25)
        ? changeRate(changeRate(samples, ANALYSIS_RATE, 8000), 8000, ANALYSIS_RATE)
        : filter(samples, "low", chance.scale(1000, 7000));

/** A phone's microphone hears little bass. */
const thin = (samples, chance) => filter(samples, "high", chance.scale(60, 450));

/** A cheap microphone, too close. */
const overdrive = (samples, chance) =>
    atLevel(samples, chance.between(-8, 4)).map(Math.tanh);

const fanNoise = (length, chance) => {
    const rumble = filter(whiteNoise(length, chance), "low", chance.scale(70, 900), 0.5);
    const hum = sine(length, chance.pick([50, 60, 100, 120, chance.between(70, 240)]));
    return mixInto(atLevel(rumble, 0), hum, chance.between(0, 1));
};

const CHANGES = [
    [0.85, changeSpeed],
    [0.25, repeat],
    [0.35, surround],
    [0.45, addEcho],
    [0.1, overdrive],
    [0.3, muffle],
    [0.4, thin]
];

/** The sound as it might be heard from another body, in another room, on another phone. */
export const augment = ({ samples, label }, chance) => {
    const changed = CHANGES.reduce(
        (sound, [probability, change]) =>
            chance.happens(probability) ? change(sound, chance) : sound,
        label === "noise" && chance.happens(0.35) ? disguise(samples, chance) : samples
    );
    const length = Math.max(changed.length, samplesIn(1));
    const db = chance.between(-50, -10);
    const room = mixInto(new Float32Array(length), atLevel(changed, db));
    const addUnder = (sound, least, most) =>
        mixInto(room, atLevel(sound, db - chance.between(least, most)));
    if (chance.happens(0.4)) addUnder(fanNoise(length, chance), 7, 30);
    if (chance.happens(0.65)) addUnder(whiteNoise(length, chance), 22, 55);
    return room;
};
