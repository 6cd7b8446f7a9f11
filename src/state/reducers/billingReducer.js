import { createReducer } from "@reduxjs/toolkit";

import { billingChanged } from "../actions/billingActions";
import { entitlementChanged } from "../actions/entitlementActions";

// `busy` is "purchase", "restore" or null.
const initialState = {
    products: null,
    productsFailed: false,
    busy: null,
    pending: false
};

export const billingReducer = createReducer(initialState, (builder) =>
    builder
        .addCase(billingChanged, (state, { payload }) => ({ ...state, ...payload }))
        .addCase(entitlementChanged, (state, { payload }) => {
            if (payload.premium) state.pending = false;
        })
);
