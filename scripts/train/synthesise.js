import { range } from "@/utils/numbers";

import { pulses, resonate, shake, swell, wander } from "./shaping";
import { atLevel, filter, mixInto, samplesIn, whiteNoise } from "./signal";

const drawResonances = (count, lowHz, highHz, chance) =>
    range(0, count).map(() => ({
        hz: chance.scale(lowHz, highHz),
        q: chance.scale(1.5, 9),
        db: chance.between(-16, 0)
    }));

/** Lays `nextSound()` down again and again, about `periodSec` apart. */
const repeatEvery = (length, periodSec, nextSound, chance) => {
    const sound = new Float32Array(length);
    for (
        let at = chance.between(0, 1.5);
        samplesIn(at) < length;
        at += periodSec * chance.between(0.93, 1.07)
    ) {
        mixInto(sound, nextSound(), chance.scale(0.6, 1), samplesIn(at));
    }
    return sound;
};

const airflow = (seconds, airway, chance) =>
    swell(
        resonate(whiteNoise(samplesIn(seconds), chance), airway),
        chance.between(0.5, 1.5),
        chance.scale(0.5, 1.3)
    );

/** A flapping palate: pulses ring in the throat, and chop the air that rushes past. */
export const snoring = (length, chance) => {
    const [hz, jitter, decaySec] = [
        chance.scale(24, 170),
        chance.scale(0.008, 0.12),
        chance.scale(0.001, 0.006)
    ];
    const throat = [
        ...drawResonances(2, 80, 320, chance),
        ...drawResonances(chance.below(3), 300, 1300, chance)
    ];
    const airway = drawResonances(5, 800, 7000, chance);
    const [airDb, outDb, steady] = [
        chance.between(-34, -3),
        chance.between(-45, -14),
        chance.scale(0.03, 0.4)
    ];
    const inSec = chance.scale(0.6, 2.5);
    const breath = () => {
        const size = samplesIn(inSec * chance.between(0.85, 1.15));
        const drift = wander(size, chance.scale(2, 10), chance);
        const flaps = shake(
            pulses(
                size,
                (i) => hz * Math.exp(0.09 * drift[i]),
                { decaySec, jitter },
                chance
            ),
            9,
            chance.between(0.1, 0.5),
            chance
        );
        const air = resonate(
            flaps.map((flap) => (flap + steady) * chance.noise()),
            airway
        );
        const skew = chance.scale(0.7, 1.8);
        const sound = new Float32Array(size + samplesIn(1.6));
        mixInto(
            sound,
            atLevel(swell(resonate(flaps, throat), chance.scale(0.4, 2.5), skew), 0)
        );
        mixInto(sound, atLevel(swell(air, chance.scale(0.4, 1.2), skew), airDb));
        return mixInto(
            sound,
            atLevel(airflow(chance.between(0.6, 1.4), airway, chance), outDb),
            1,
            size + samplesIn(0.15)
        );
    };
    return repeatEvery(length, inSec + chance.between(1.6, 2.8), breath, chance);
};

/** The same rhythm with no flap. It must not count as snoring. */
export const breathing = (length, chance) => {
    const airway = drawResonances(5, 500, 6500, chance);
    const seconds = chance.scale(0.4, 1.6);
    return repeatEvery(
        length,
        seconds * chance.between(1.2, 3),
        () => airflow(seconds, airway, chance),
        chance
    );
};

/** A motor, a boiler or passing traffic: it may throb like a snore, but takes no breath. */
export const machine = (length, chance) => {
    const hz = chance.scale(12, 200);
    const drift = wander(length, 0.5, chance);
    const strokes = pulses(
        length,
        (i) => hz * Math.exp(0.03 * drift[i]),
        { decaySec: 0.003, jitter: chance.scale(0.001, 0.08) },
        chance
    );
    const roar = resonate(
        whiteNoise(length, chance),
        drawResonances(5, 50, chance.scale(300, 6000), chance).map((peak) => ({
            ...peak,
            q: peak.q / 3
        }))
    );
    const sound = mixInto(
        roar,
        resonate(strokes, drawResonances(3, 60, 1500, chance)),
        chance.scale(0.05, 3)
    );
    const uneven = shake(sound, chance.scale(0.3, 2), chance.between(0, 0.5), chance);
    return chance.happens(0.3) ? swell(uneven, chance.between(0.5, 2)) : uneven;
};

/** A door or a bed frame: slow pulses like a palate's, but they glide, ring and move no air. */
export const creaking = (length, chance) => {
    const wood = drawResonances(7, 200, 4500, chance).map((peak) => ({
        ...peak,
        q: 3 * peak.q
    }));
    const creak = () => {
        const [size, hz] = [samplesIn(chance.scale(0.4, 3)), chance.scale(15, 500)];
        const [glide, depth] = [
            wander(size, chance.scale(0.7, 5), chance),
            chance.between(0.15, 0.6)
        ];
        const slips = pulses(
            size,
            (i) => hz * Math.exp(depth * glide[i]),
            { decaySec: 0.0002, jitter: chance.scale(0.005, 0.1) },
            chance
        );
        return swell(shake(resonate(slips, wood), 4, 0.4, chance), chance.scale(0.2, 1));
    };
    return repeatEvery(length, chance.between(1.5, 5), creak, chance);
};

/** A phone buzzing on a table: a snore's pitch and pace, but dead steady. */
export const buzzing = (length, chance) => {
    const [hz, seconds] = [chance.scale(110, 260), chance.scale(0.3, 1.5)];
    const turns = pulses(
        samplesIn(seconds),
        () => hz,
        { decaySec: chance.scale(0.0005, 0.01), jitter: 0.001 },
        chance
    );
    const buzz = swell(
        resonate(turns, [
            { hz, q: 4, db: 0 },
            ...drawResonances(chance.below(4), 200, 3000, chance)
        ]),
        0.1
    );
    return repeatEvery(length, seconds * chance.between(1.3, 3), () => buzz, chance);
};

/** Someone turning over: bedding that scrapes, and a mattress that thumps. */
export const rustling = (length, chance) => {
    const move = () => {
        const size = samplesIn(chance.scale(0.5, 3));
        const cloth = filter(
            whiteNoise(size, chance),
            "band",
            chance.scale(500, 5000),
            0.3
        );
        const thumps = shake(
            filter(whiteNoise(size, chance), "low", chance.scale(60, 300)),
            8,
            1.5,
            chance
        );
        const sound = mixInto(
            atLevel(
                shake(cloth, chance.scale(40, 400), chance.between(0.1, 0.9), chance),
                0
            ),
            atLevel(thumps, chance.between(-20, 12))
        );
        return swell(
            shake(sound, chance.scale(3, 12), chance.between(0.4, 1), chance),
            0.7
        );
    };
    return repeatEvery(length, chance.between(1, 5), move, chance);
};
