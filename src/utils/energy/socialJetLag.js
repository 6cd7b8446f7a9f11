import { recentSleepDays } from "@/utils/sleep/sleepDays";
import { weekdayOf } from "@/utils/time/calendar";
import { circularMean, clockDifference } from "@/utils/time/circular";

import { midpointsOf } from "./midpoint";
import { RHYTHM_DAYS } from "./regularity";

export const NIGHTS_OF_EACH = 2;

/**
 * Mid-sleep before free mornings less mid-sleep before work mornings, over 28 days.
 * `shiftMin` is positive when free days are later; its size is the social jet lag. It is
 * null until there are two nights of each kind.
 */
export const socialJetLag = (sleepDays, today, freeDays) => {
    const days = recentSleepDays(sleepDays, today, RHYTHM_DAYS);
    const isFree = ({ day }) => freeDays.includes(weekdayOf(day));
    const describe = (some) => {
        const midpoints = midpointsOf(some);
        const enough = midpoints.length >= NIGHTS_OF_EACH;
        return { midpoints, meanMin: enough ? circularMean(midpoints) : null };
    };
    const work = describe(days.filter((day) => !isFree(day)));
    const free = describe(days.filter(isFree));
    const known = work.meanMin !== null && free.meanMin !== null;
    return {
        work,
        free,
        shiftMin: known ? clockDifference(work.meanMin, free.meanMin) : null
    };
};
