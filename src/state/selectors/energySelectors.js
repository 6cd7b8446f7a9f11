import { createSelector } from "@reduxjs/toolkit";

import { bedtimeLeadMin, usualLatencyMin } from "@/utils/energy/bedtime";
import { chronotypeOf } from "@/utils/energy/chronotype";
import { midpointsOf } from "@/utils/energy/midpoint";

import { selectSleepDays } from "./sleepSelectors";

const MIDPOINTS_DRAWN = 30;

export const selectSleepNeedMin = (state) => state.settings.sleepNeedMin;
export const selectFreeDays = (state) => state.settings.freeDays;

export const selectUsualLatencyMin = createSelector([selectSleepDays], usualLatencyMin);

/** Minutes from bedtime to waking: sleep need plus the usual time to fall asleep. */
export const selectBedtimeLeadMin = (state) =>
    bedtimeLeadMin(selectSleepNeedMin(state), selectUsualLatencyMin(state));

export const selectChronotype = createSelector([selectSleepDays], chronotypeOf);

export const selectRecentMidpoints = createSelector([selectSleepDays], (sleepDays) =>
    midpointsOf(sleepDays, MIDPOINTS_DRAWN)
);
