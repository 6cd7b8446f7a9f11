import { createReducer } from "@reduxjs/toolkit";

import { planArmed } from "../actions/scheduleActions";

export const planFailedReducer = createReducer(false, (builder) =>
    builder.addCase(planArmed, (_, { payload }) => payload.failed)
);
