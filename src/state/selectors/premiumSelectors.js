import { createSelector } from "@reduxjs/toolkit";

import { canUse, freeNights, isPremium } from "@/utils/premium/access";

import { selectNights } from "./nightSelectors";

export const selectIsPremium = (state) => isPremium(state.entitlement, state.device.now);

export const selectCanUse = (state, feature) =>
    canUse(feature, {
        premium: selectIsPremium(state),
        alarmCount: state.alarms.length
    });

/** The nights that this user may look at, newest first. */
export const selectVisibleNights = createSelector(
    [selectNights, (state) => selectCanUse(state, "history")],
    (nights, all) => (all ? nights : freeNights(nights))
);
