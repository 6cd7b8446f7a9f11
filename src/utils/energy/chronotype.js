import { wrapMinute } from "@/utils/time/calendar";
import { circularMedian } from "@/utils/time/circular";
import { DAY_MIN } from "@/utils/time/units";

import { midpointsOf } from "./midpoint";

export const CHRONOTYPE_NIGHTS = 5;
const CONFIDENT_NIGHTS = 14;
export const LARK_BEFORE_MIN = 3 * 60;
export const OWL_AFTER_MIN = 4 * 60 + 30;
const DAY_START_MIN = 18 * 60;

/** A midpoint's place from lark to owl, in minutes from midnight: 23:30 is −30. */
export const latenessOf = (midpointMin) =>
    wrapMinute(midpointMin - DAY_START_MIN) + DAY_START_MIN - DAY_MIN;

const typeOf = (midpointMin) => {
    const lateness = latenessOf(midpointMin);
    if (lateness < LARK_BEFORE_MIN) return "lark";
    return lateness > OWL_AFTER_MIN ? "owl" : "intermediate";
};

/** The Chronotype from the median sleep midpoint, or null before five valid nights. */
export const chronotypeOf = (sleepDays) => {
    const midpoints = midpointsOf(sleepDays);
    if (midpoints.length < CHRONOTYPE_NIGHTS) return null;
    const midpointMin = circularMedian(midpoints, DAY_START_MIN);
    return {
        type: typeOf(midpointMin),
        midpointMin,
        confidence: Math.min(midpoints.length / CONFIDENT_NIGHTS, 1),
        nightsUsed: midpoints.length,
        updatedAt: sleepDays[sleepDays.length - 1].main.end
    };
};
