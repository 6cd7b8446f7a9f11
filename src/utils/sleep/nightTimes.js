import { toMs } from "@/utils/time/units";
import { localDay, localMinute } from "@/utils/time/zone";

/** A night's date of waking and its clock times, in the zone where it was slept. */
export const nightTimes = ({ start, end, zone }) => ({
    day: localDay(toMs(end), zone),
    bedMinute: localMinute(toMs(start), zone),
    wakeMinute: localMinute(toMs(end), zone)
});

/** Whether time asleep is known, or only time in bed. */
export const measuresSleep = ({ summary, reportedAsleepMin }) =>
    (summary.asleepMin ?? reportedAsleepMin) !== null;
