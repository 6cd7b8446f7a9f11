import { createAction } from "@reduxjs/toolkit";

export const entitlementChanged = createAction("entitlement/changed");
