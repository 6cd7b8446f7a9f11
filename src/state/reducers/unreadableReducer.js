import { createReducer } from "@reduxjs/toolkit";

import { unreadableAcknowledged, valueSetAside } from "../actions/storageActions";

/** The keys that were set aside, until the user has seen the report. */
export const unreadableReducer = createReducer([], (builder) =>
    builder
        .addCase(valueSetAside, (keys, { payload }) => {
            if (!keys.includes(payload)) keys.push(payload);
        })
        .addCase(unreadableAcknowledged, () => [])
);
