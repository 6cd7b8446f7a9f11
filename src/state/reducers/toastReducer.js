import { createReducer } from "@reduxjs/toolkit";

import { toastHidden, toastShown } from "../actions/toastActions";

export const toastReducer = createReducer(null, (builder) =>
    builder
        .addCase(toastShown, (_, { payload }) => payload)
        .addCase(toastHidden, () => null)
);
