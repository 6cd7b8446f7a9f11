import { sum } from "@/utils/numbers";
import { recentSleepDays } from "@/utils/sleep/sleepDays";

export const DEBT_DAYS = 14;

/**
 * Sleep needed less sleep had, naps included, over the tracked dates of the last 14.
 * Long nights pay it back, but none is banked. Null when no date was tracked.
 */
export const sleepDebt = (sleepDays, today, needMin) => {
    const days = recentSleepDays(sleepDays, today, DEBT_DAYS);
    if (!days.length) return null;
    const shortfall = sum(days.map(({ asleepMin }) => needMin - asleepMin));
    return { days, debtMin: Math.max(0, shortfall) };
};
