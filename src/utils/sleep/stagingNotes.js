import { sum } from "@/utils/numbers";

import { SLIGHT_GAP_MIN } from "./stages";

// Anything shorter has no stages for want of time, whatever the phone lay on.
const JUDGED_FROM_MIN = 10;

/** "still" or "sparse" where that is why a night has no stages; otherwise null. */
export const whyNoStages = ({ staging, durationMin }) =>
    ["still", "sparse"].includes(staging) && durationMin >= JUDGED_FROM_MIN
        ? staging
        : null;

/** The minutes of a staged night that no sensor covered, or 0 if too few to mention. */
export const notableGapMin = ({ stageMinutes, durationMin }) => {
    const gapMin = stageMinutes ? durationMin - sum(Object.values(stageMinutes)) : 0;
    return gapMin > SLIGHT_GAP_MIN ? gapMin : 0;
};
