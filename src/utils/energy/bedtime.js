import { median } from "@/utils/numbers";

const RECENT_NIGHTS = 14;
const FEWEST_MEASURED = 3;
export const ASSUMED_LATENCY_MIN = 15;
// Someone who lies awake for hours is not helped by going to bed ever earlier.
const LONGEST_LATENCY_MIN = 60;

/** The usual minutes from bedtime to sleep, or null until three nights have measured it. */
export const usualLatencyMin = (sleepDays) => {
    const measured = sleepDays
        .slice(-RECENT_NIGHTS)
        .map(({ main }) => main.summary.latencyMin)
        .filter((minutes) => minutes !== null);
    return measured.length < FEWEST_MEASURED ? null : Math.round(median(measured));
};

/** How long before waking to go to bed. */
export const bedtimeLeadMin = (sleepNeedMin, latencyMin) =>
    sleepNeedMin + Math.min(latencyMin ?? ASSUMED_LATENCY_MIN, LONGEST_LATENCY_MIN);
