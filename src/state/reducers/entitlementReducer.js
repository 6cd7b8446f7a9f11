import { createReducer } from "@reduxjs/toolkit";
import * as v from "valibot";

import { Entitlement } from "@/utils/model/entitlement";

import { entitlementChanged } from "../actions/entitlementActions";

export const entitlementReducer = createReducer(v.parse(Entitlement, {}), (builder) =>
    builder.addCase(entitlementChanged, (_, { payload }) => v.parse(Entitlement, payload))
);
