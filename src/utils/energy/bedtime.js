import { median } from "@/utils/numbers";
import { FULL_SLEEP_MIN } from "@/utils/sleep/sleepDays";
import { MINUTE } from "@/utils/time/units";
import { localDay, localMinute } from "@/utils/time/zone";

const RECENT_NIGHTS = 14;
const FEWEST_MEASURED = 3;
const ASSUMED_LATENCY_MIN = 15;
// Someone who lies awake for hours is not helped by going to bed ever earlier.
const LONGEST_LATENCY_MIN = 60;
const MORNING_ENDS_MIN = 14 * 60;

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

/** Beside a morning alarm, an evening one is a reminder. A day sleeper has only those. */
const wakeTimes = (upcoming, zone) => {
    const rings = upcoming.filter(
        ({ snoozed, sources }) =>
            !snoozed && sources.some((source) => source !== "nap" && source !== "test")
    );
    const mornings = rings.filter(
        ({ at, sources }) =>
            sources.includes("sunrise") || localMinute(at, zone) < MORNING_ENDS_MIN
    );
    return (mornings.length ? mornings : rings).map(({ at }) => at);
};

/**
 * A `{ at, wakeAt }` bedtime for each sleep that the sorted `upcoming` rings will end. A
 * ring too soon after another to sleep a night between them gets none.
 */
export const bedtimesFor = (upcoming, leadMin, zone) =>
    wakeTimes(upcoming, zone)
        .map((wakeAt) => ({ at: wakeAt - leadMin * MINUTE, wakeAt }))
        .filter(({ at }, index, all) => index === 0 || at > all[index - 1].wakeAt);

/** The bedtime for waking today or tomorrow. One that has passed stays while 3 h are left. */
export const tonightsBedtime = (bedtimes, now, zone) => {
    const next = bedtimes.find(({ wakeAt }) => wakeAt - now >= FULL_SLEEP_MIN * MINUTE);
    return next && localDay(next.wakeAt, zone) <= localDay(now, zone) + 1 ? next : null;
};
