import { mean } from "@/utils/numbers";
import { circularMean } from "@/utils/time/circular";
import { toMs } from "@/utils/time/units";
import { localMinute } from "@/utils/time/zone";

import { recentSleepDays } from "./sleepDays";

/** The tracked dates among the last `dayCount`, and their means (null with none). */
export const sleepTrend = (sleepDays, today, dayCount) => {
    const days = recentSleepDays(sleepDays, today, dayCount);
    const durations = days.map(({ asleepMin }) => asleepMin);
    const bedtimes = days.map(({ main }) => localMinute(toMs(main.start), main.zone));
    return {
        days,
        meanDurationMin: days.length ? Math.round(mean(durations)) : null,
        meanBedtimeMin: circularMean(bedtimes)
    };
};
