import { createSelector } from "@reduxjs/toolkit";

/** "loading", "ready" or "failed". Until it is ready, only recent nights are known. */
export const selectHistoryStatus = (state) => state.nights.status;

/** Every closed night, newest first. */
export const selectNights = createSelector([(state) => state.nights.months], (months) => {
    // A kill while a night moves to another month can leave it in both.
    const seen = new Set();
    return Object.keys(months)
        .sort()
        .reverse()
        .flatMap((month) => months[month])
        .filter(({ id }) => !seen.has(id) && seen.add(id));
});

export const selectNight = (state, id) =>
    selectNights(state).find((night) => night.id === id) ?? null;
