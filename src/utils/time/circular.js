import { median, sum } from "@/utils/numbers";

import { wrapMinute } from "./calendar";
import { DAY_MIN } from "./units";

const HALF_DAY_MIN = DAY_MIN / 2;
const RADIANS_A_MINUTE = (2 * Math.PI) / DAY_MIN;
const NEAR_SEAM_MIN = 3 * 60;

/** The short way round the clock from one time to another: 23:30 to 00:30 is +60. */
export const clockDifference = (from, to) =>
    wrapMinute(to - from + HALF_DAY_MIN) - HALF_DAY_MIN;

/** The mean clock time, to the minute. Null for no times, or ones that cancel out. */
export const circularMean = (minutes) => {
    const x = sum(minutes.map((minute) => Math.cos(minute * RADIANS_A_MINUTE)));
    const y = sum(minutes.map((minute) => Math.sin(minute * RADIANS_A_MINUTE)));
    if (Math.hypot(x, y) < 1e-9) return null;
    // Rounded twice, so that float noise never decides which way a half minute goes.
    const exact = Math.round((Math.atan2(y, x) / RADIANS_A_MINUTE) * 1e6) / 1e6;
    return wrapMinute(Math.round(exact));
};

/**
 * The median clock time, to the minute, on a day that starts at `dayStartMin`. Times that
 * cluster around that start would be torn in two, so they are ordered from the far side.
 */
export const circularMedian = (minutes, dayStartMin) => {
    if (!minutes.length) return null;
    const centre = circularMean(minutes);
    const torn =
        centre !== null && Math.abs(clockDifference(dayStartMin, centre)) < NEAR_SEAM_MIN;
    const seam = torn ? centre + HALF_DAY_MIN : dayStartMin;
    const sinceSeam = minutes.map((minute) => wrapMinute(minute - seam));
    return wrapMinute(Math.round(seam + median(sinceSeam)));
};
