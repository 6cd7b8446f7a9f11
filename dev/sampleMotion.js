import { range } from "@/utils/numbers";

const CYCLE_MIN = 92;

/** Invented motion scores of a sleeper: settling, turns that follow sleep cycles, wakings. */
export const sleeperMotion = (length, random, restlessness = 1) => {
    const within = (low, high) => low + random() * (high - low);
    let awakeMin = Math.min(length / 4, within(5, 24));
    let turningMin = 0;

    return range(0, length).map((minute) => {
        const phase = (minute % CYCLE_MIN) / CYCLE_MIN;
        const isDeep = phase > 0.15 && phase < 0.72 - (0.45 * minute) / length;
        if (!isDeep && random() < 0.007 * restlessness) awakeMin = within(4, 11);
        if (!isDeep && random() < 0.12 * restlessness) turningMin = within(1, 3);
        if (awakeMin-- > 0 || minute === length - 1) return within(0.45, 0.85);
        return turningMin-- > 0 ? within(0.12, 0.42) : within(0, 0.02);
    });
};

/** Put down, left alone, picked up. */
export const nightstandMotion = (length) =>
    range(0, length).map((minute) => (minute < 2 || minute >= length - 2 ? 0.9 : 0));
