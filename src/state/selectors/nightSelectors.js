import { createSelector } from "@reduxjs/toolkit";

/** "loading", "ready" or "failed". Until it is ready, only recent nights are known. */
export const selectHistoryStatus = (state) => state.nights.status;

/** Every closed night, newest first. */
export const selectNights = createSelector([(state) => state.nights.months], (months) =>
    Object.keys(months)
        .sort()
        .reverse()
        .flatMap((month) => months[month])
);

export const selectNight = (state, id) =>
    selectNights(state).find((night) => night.id === id) ?? null;
