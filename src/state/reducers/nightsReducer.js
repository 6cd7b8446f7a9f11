import { createReducer, original } from "@reduxjs/toolkit";

import {
    historyFailed,
    monthsLoaded,
    nightsDeleted,
    nightsSaved
} from "../actions/nightActions";
import { dataErased } from "../actions/storageActions";
import { withNights, withoutNights } from "../storage/months";

export const nightsReducer = createReducer({ months: {}, status: "loading" }, (builder) =>
    builder
        .addCase(monthsLoaded, (state, { payload }) => {
            // A read that outlasted "Delete all data" must not bring nights back.
            if (state.status === "ready") return;
            state.months = { ...payload.months, ...original(state).months };
            if (payload.all) state.status = "ready";
        })
        .addCase(historyFailed, (state) => {
            if (state.status !== "ready") state.status = "failed";
        })
        .addCase(nightsSaved, (state, { payload }) => {
            state.months = withNights(original(state).months, payload);
        })
        .addCase(nightsDeleted, (state, { payload }) => {
            state.months = withoutNights(original(state).months, new Set(payload));
        })
        .addCase(dataErased, () => ({ months: {}, status: "ready" }))
);
