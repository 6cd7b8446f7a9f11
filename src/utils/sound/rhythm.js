import { mean } from "@/utils/numbers";

import { BREATH_TICKS } from "./bursts";
import { TICKS_PER_SEC } from "./level";

const FASTEST_BREATH_TICKS = 2 * TICKS_PER_SEC;
// A shorter dip is part of the same burst.
const PAUSE_TICKS = 0.6 * TICKS_PER_SEC;
const UNEVENNESS = 0.25;

const onsetsOf = (powers) => {
    const onsets = [];
    let lastLoud = -Infinity;
    powers.forEach((power, tick) => {
        if (!power) return;
        if (tick - lastLoud > PAUSE_TICKS) onsets.push(tick);
        lastLoud = tick;
    });
    return onsets;
};

const isBreath = (ticks) => ticks >= FASTEST_BREATH_TICKS && ticks <= BREATH_TICKS;

const evenShare = (onsets, burstsPerBreath) => {
    const periods = onsets.slice(burstsPerBreath).map((tick, i) => tick - onsets[i]);
    const even = periods
        .slice(1)
        .map(
            (ticks, i) =>
                isBreath(ticks) && Math.abs(periods[i] / ticks - 1) <= UNEVENNESS
        );
    return mean(even.map(Number)) ?? 0;
};

/**
 * The share of a stretch's bursts, 0–1, that come evenly at 0.2–0.5 Hz. It takes three
 * breaths to tell. A breath may sound once, or on the way in and again on the way out.
 */
export const breathRhythm = (powers) => {
    const onsets = onsetsOf(powers);
    return Math.max(evenShare(onsets, 1), evenShare(onsets, 2));
};
