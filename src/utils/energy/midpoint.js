import { FULL_SLEEP_MIN } from "@/utils/sleep/sleepDays";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { wrapMinute } from "@/utils/time/calendar";
import { MINUTE } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

/** From falling asleep to getting up; from bedtime where the onset was not measured. */
export const asleepWindowOf = (night) => {
    const { start, end } = sleepWindowOf(night);
    const onset = start + (night.summary.latencyMin ?? 0) * MINUTE;
    return { start: Math.min(onset, end), end };
};

export const midpointOf = (night) => {
    const { start, end } = asleepWindowOf(night);
    return (start + end) / 2;
};

/**
 * The clock time at the middle of each date's night of 3 h or more, in its own zone; of the
 * `latest` so many only, if given.
 */
export const midpointsOf = (sleepDays, latest = Infinity) =>
    sleepDays
        .filter(({ main }) => main.summary.durationMin >= FULL_SLEEP_MIN)
        .slice(-latest)
        .map(({ main }) => {
            const at = midpointOf(main);
            return wrapMinute((at + offsetAt(at, main.zone)) / MINUTE);
        });
