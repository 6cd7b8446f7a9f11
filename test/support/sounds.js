import { range } from "@/utils/numbers";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";

import { createChance } from "../../scripts/train/chance";
import { pulses, resonate, swell } from "../../scripts/train/shaping";
import {
    atLevel,
    changeRate,
    filter,
    mixInto,
    samplesIn,
    sine,
    whiteNoise
} from "../../scripts/train/signal";

// The first three formants of "ah", "ee", "eh" and "aw".
const VOWELS = [
    [730, 1090, 2440],
    [300, 2250, 3000],
    [530, 1840, 2480],
    [570, 840, 2410]
];

/** `sound` again and again, `count` times, starting every `everySec`. */
export const repeated = (sound, count, everySec) =>
    range(0, count).reduce(
        (all, i) => mixInto(all, sound, 1, samplesIn(i * everySec)),
        new Float32Array(samplesIn((count - 1) * everySec) + sound.length)
    );

/** One rattling breath in. */
export const snore = (seconds = 1.2) => {
    const chance = createChance(1);
    const flaps = pulses(
        samplesIn(seconds),
        () => 48,
        { decaySec: 0.003, jitter: 0.04 },
        chance
    );
    const throat = resonate(flaps, [
        { hz: 150, q: 3, db: 0 },
        { hz: 480, q: 4, db: -8 }
    ]);
    const air = resonate(
        flaps.map((flap) => (flap + 0.1) * chance.noise()),
        [1200, 2500, 4500].map((hz) => ({ hz, q: 3, db: -22 }))
    );
    return swell(mixInto(throat, air), 0.8, 1.2);
};

const syllable = (index, chance) => {
    const length = samplesIn(chance.between(0.16, 0.28));
    const hz = chance.between(115, 160);
    const voice = pulses(
        length,
        (i) => hz * (1 - (0.15 * i) / length),
        { decaySec: 0.001, jitter: 0.004 },
        chance
    );
    const formants = [220, ...VOWELS[index % VOWELS.length]].map((formant, i) => ({
        hz: formant,
        q: formant / 110,
        db: [-5, 0, -9, -18][i]
    }));
    const hiss = swell(filter(whiteNoise(samplesIn(0.08), chance), "high", 4000), 0.5);
    const sound = mixInto(
        new Float32Array(hiss.length + length),
        atLevel(hiss, index % 3 ? -40 : -16)
    );
    return mixInto(sound, swell(resonate(voice, formants), 0.6, 0.8), 1, hiss.length);
};

/** A voice saying syllables, three a second. */
export const speech = (seconds) => {
    const chance = createChance(2);
    return range(0, Math.floor(3 * seconds)).reduce(
        (all, i) => mixInto(all, syllable(i, chance), 1, samplesIn(i / 3)),
        new Float32Array(samplesIn(seconds))
    );
};

export const hiss = (seconds, seed = 3) =>
    whiteNoise(samplesIn(seconds), createChance(seed));

export const beep = (seconds, hz) => sine(samplesIn(seconds), hz);

/** A low rumble with mains hum. */
export const fan = (seconds) =>
    mixInto(atLevel(filter(hiss(seconds, 4), "low", 120), 0), beep(seconds, 100), 0.7);

/**
 * A `{ samples, sampleRate }` of a room's faint hiss, with `sounds` of
 * `{ atSec, sound, db }` laid in. `db` is the level of a sound's loudest 100 ms.
 */
export const recording = (
    seconds,
    sounds = [],
    { sampleRate = ANALYSIS_RATE, roomDb = -65, seed = 5 } = {}
) => {
    const room = sounds.reduce(
        (all, { atSec, sound, db = -30 }) =>
            mixInto(all, atLevel(sound, db), 1, samplesIn(atSec)),
        atLevel(hiss(seconds, seed), roomDb)
    );
    return { samples: changeRate(room, ANALYSIS_RATE, sampleRate), sampleRate };
};
