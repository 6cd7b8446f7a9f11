import { createSelector } from "@reduxjs/toolkit";

import { bedtimeLeadMin, usualLatencyMin } from "@/utils/energy/bedtime";
import { chronotypeOf } from "@/utils/energy/chronotype";

import { selectSleepDays } from "./sleepSelectors";

export const selectSleepNeedMin = (state) => state.settings.sleepNeedMin;
export const selectFreeDays = (state) => state.settings.freeDays;

export const selectUsualLatencyMin = createSelector([selectSleepDays], usualLatencyMin);

/** Minutes from bedtime to waking: sleep need plus the usual time to fall asleep. */
export const selectBedtimeLeadMin = (state) =>
    bedtimeLeadMin(selectSleepNeedMin(state), selectUsualLatencyMin(state));

export const selectChronotype = createSelector([selectSleepDays], chronotypeOf);
