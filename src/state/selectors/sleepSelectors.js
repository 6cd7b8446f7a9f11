import { createSelector } from "@reduxjs/toolkit";

import { groupSleepDays } from "@/utils/sleep/sleepDays";

import { selectNights } from "./nightSelectors";

/** The sleeps that count, by date of waking, oldest first. */
export const selectSleepDays = createSelector([selectNights], groupSleepDays);
