import { mean, sum } from "@/utils/numbers";
import { recentSleepDays } from "@/utils/sleep/sleepDays";
import { DAY, MINUTE } from "@/utils/time/units";

import { asleepWindowOf, midpointOf } from "./midpoint";

export const RHYTHM_DAYS = 28;
export const REGULARITY_PAIRS = 5;

const merge = (spans) => {
    const merged = [];
    for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
        const last = merged[merged.length - 1];
        if (last && start <= last.end) last.end = Math.max(last.end, end);
        else merged.push({ start, end });
    }
    return merged;
};

const within = (spans, frame) =>
    spans
        .filter(({ start, end }) => start < frame.end && end > frame.start)
        .map(({ start, end }) => ({
            start: Math.max(start, frame.start),
            end: Math.min(end, frame.end)
        }));

const lengthOf = (spans) => sum(spans.map(({ start, end }) => end - start));
const dayLater = ({ start, end }) => ({ start: start + DAY, end: end + DAY });

/** For how much of a 24 h frame the state is not the same 24 h later. */
const mismatchIn = (sleeps, frame) => {
    const first = within(sleeps, frame);
    const second = within(sleeps, dayLater(frame));
    const both = first.flatMap((sleep) => within(second, dayLater(sleep)));
    return lengthOf(first) + lengthOf(second) - 2 * lengthOf(both);
};

/**
 * The Sleep Regularity Index over 28 days: 200 × the chance of being in the same state,
 * asleep or awake, at two times 24 h apart, less 100. Only dates tracked back to back are
 * compared. `index` stops at 0 (random), and is null with fewer than five such pairs.
 */
export const sleepRegularity = (sleepDays, today) => {
    const days = recentSleepDays(sleepDays, today, RHYTHM_DAYS);
    const paired = days.filter(({ day }, index) => days[index + 1]?.day === day + 1);
    const pairs = paired.length;
    if (pairs < REGULARITY_PAIRS) return { index: null, mismatchMin: null, pairs };

    // A tracked date vouches for the 24 h around the sleeper's usual midpoint.
    const centre = mean(days.map(({ day, main }) => midpointOf(main) - day * DAY));
    const sleeps = merge(days.flatMap((day) => day.sleeps).map(asleepWindowOf));
    const mismatch = mean(
        paired.map(({ day }) => {
            const start = day * DAY + Math.round(centre) - DAY / 2;
            return mismatchIn(sleeps, { start, end: start + DAY });
        })
    );
    return {
        index: Math.max(0, Math.round(100 - (200 * mismatch) / DAY)),
        mismatchMin: Math.round(mismatch / MINUTE),
        pairs
    };
};
