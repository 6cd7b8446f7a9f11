import { mean, sum } from "@/utils/numbers";
import { recentSleepDays } from "@/utils/sleep/sleepDays";

import { isPartlyHeard } from "./coverage";

export const TREND_DAYS = 28;
const COMPARED_DAYS = 90;
const FEWEST_COMPARED = 3;

const heardNights = (sleepDays, today, dayCount) =>
    recentSleepDays(sleepDays, today, dayCount)
        .filter(({ main }) => main.sounds && !isPartlyHeard(main))
        .map(({ day, main: { sounds, tags } }) => ({
            day,
            tags,
            minutes: sounds.snoreSec / 60,
            db: sounds.snoreDb
        }));

export const hasSnoreTrend = (sleepDays, today) =>
    heardNights(sleepDays, today, TREND_DAYS).length > 0;

const averagesOf = (nights) => ({
    count: nights.length,
    minutes: mean(nights.map(({ minutes }) => minutes)),
    db: mean(nights.map(({ db }) => db).filter((db) => db !== null))
});

/** Welch's test at 95%: whether two means differ by more than the nights vary. */
const differClearly = (...groups) => {
    const [a, b] = groups.map((nights) => {
        const { count, minutes } = averagesOf(nights);
        const squares = sum(nights.map((night) => (night.minutes - minutes) ** 2));
        return { minutes, freedom: count - 1, error: squares / (count - 1) / count };
    });
    const gap = Math.abs(a.minutes - b.minutes);
    const error = a.error + b.error;
    if (gap < 1 || !error) return gap >= 1;

    const freedom = error ** 2 / (a.error ** 2 / a.freedom + b.error ** 2 / b.freedom);
    // Student's t, as a series in the degrees of freedom.
    const critical = 1.96 + 2.37 / freedom + 2.82 / freedom ** 2 + 3.6 / freedom ** 3;
    return gap > critical * Math.sqrt(error);
};

const compareTags = (nights) =>
    [...new Set(nights.flatMap(({ tags }) => tags))]
        .flatMap((tag) => {
            const tagged = nights.filter(({ tags }) => tags.includes(tag));
            const others = nights.filter(({ tags }) => !tags.includes(tag));
            if (Math.min(tagged.length, others.length) < FEWEST_COMPARED) return [];
            const [withTag, withoutTag] = [tagged, others].map(averagesOf);
            const isClear = differClearly(tagged, others);
            const changeMin = isClear ? withTag.minutes - withoutTag.minutes : null;
            return { tag, withTag, withoutTag, changeMin };
        })
        .sort((a, b) => Math.abs(b.changeMin) - Math.abs(a.changeMin));

/**
 * Recent `nights` as `{ day, minutes, db }` with their `averages`, and each tag's nights
 * beside the rest. `changeMin` is null where chance could explain the difference.
 */
export const snoreTrend = (sleepDays, today) => {
    const nights = heardNights(sleepDays, today, TREND_DAYS);
    return {
        nights,
        averages: averagesOf(nights),
        comparisons: compareTags(heardNights(sleepDays, today, COMPARED_DAYS))
    };
};
