import { sum } from "@/utils/numbers";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import { sleepWindowOf } from "./sleepWindow";

const SHORTEST_MIN = 30;
const LONGEST_MIN = 16 * 60;
export const FULL_SLEEP_MIN = 3 * 60;

/** Why a night is left out of averages and scores over time, or null when it counts. */
export const exclusionOf = ({ state, kind, summary }) => {
    if (state === "aborted") return "aborted";
    if (summary.durationMin > LONGEST_MIN) return "long";
    return kind !== "nap" && summary.durationMin < SHORTEST_MIN ? "short" : null;
};

/** Time asleep, as measured here or by the app it came from; otherwise time in bed. */
export const sleptMin = ({ summary, reportedAsleepMin }) =>
    summary.asleepMin ?? Math.min(reportedAsleepMin ?? Infinity, summary.durationMin);

const outranks = (night, other) =>
    (night.summary.durationMin - other.summary.durationMin ||
        toMs(other.start) - toMs(night.start)) > 0;

const standsAlone = (night) =>
    night.kind !== "nap" || night.summary.durationMin >= FULL_SLEEP_MIN;

/** Imported records can overlap, and no minute is slept twice. */
const totalSleptMin = (sleeps) => {
    if (sleeps.length === 1) return sleptMin(sleeps[0]);
    let countedTo = -Infinity;
    const minutes = [...sleeps]
        .sort((a, b) => toMs(a.start) - toMs(b.start))
        .map((night) => {
            const { start, end } = sleepWindowOf(night);
            const fresh = end - Math.max(start, countedTo);
            countedTo = Math.max(countedTo, end);
            return fresh > 0 ? (sleptMin(night) * fresh) / (end - start) : 0;
        });
    return Math.round(sum(minutes));
};

/**
 * The sleeps that count, added up under their date of waking, oldest date first. `main` is
 * the longest. A date with only a short nap is left out: its night was not tracked.
 */
export const groupSleepDays = (nights) => {
    const byDay = new Map();
    for (const night of nights) {
        if (exclusionOf(night)) continue;
        const day = localDay(toMs(night.end), night.zone);
        if (!byDay.has(day))
            byDay.set(day, { day, main: night, sleeps: [], asleepMin: 0 });
        const sleepDay = byDay.get(day);
        if (sleepDay.sleeps.length && outranks(night, sleepDay.main))
            sleepDay.main = night;
        sleepDay.sleeps.push(night);
    }
    byDay.forEach((sleepDay) => (sleepDay.asleepMin = totalSleptMin(sleepDay.sleeps)));
    return [...byDay.values()]
        .filter(({ sleeps }) => sleeps.some(standsAlone))
        .sort((a, b) => a.day - b.day);
};

/** Those of the `dayCount` dates up to `today`, found without reading older ones. */
export const recentSleepDays = (sleepDays, today, dayCount) => {
    let to = sleepDays.length;
    while (to > 0 && sleepDays[to - 1].day > today) to--;
    let from = to;
    while (from > 0 && sleepDays[from - 1].day > today - dayCount) from--;
    return sleepDays.slice(from, to);
};
