import { createSelector } from "@reduxjs/toolkit";

import { hasSnoreTrend, snoreTrend } from "@/utils/sound/snoreTrend";

import { selectToday } from "./deviceSelectors";
import { selectHistoryStatus, selectNights } from "./nightSelectors";
import { selectSleepDays } from "./sleepSelectors";

const selectNightIds = createSelector(
    [selectNights],
    (nights) => new Set(nights.map(({ id }) => id))
);

/** Until the whole history is loaded, no night is known to be gone. */
export const selectIsNightGone = (state, id) =>
    state.session?.id !== id &&
    selectHistoryStatus(state) === "ready" &&
    !selectNightIds(state).has(id);

export const selectHasSnoreTrend = createSelector(
    [selectSleepDays, selectToday],
    hasSnoreTrend
);

export const selectSnoreTrend = createSelector(
    [selectSleepDays, selectToday],
    snoreTrend
);
