import { combineReducers } from "@reduxjs/toolkit";

import { dataErased, slicesLoaded } from "../actions/storageActions";
import { alarmsReducer } from "./alarmsReducer";
import { billingReducer } from "./billingReducer";
import { deviceReducer } from "./deviceReducer";
import { entitlementReducer } from "./entitlementReducer";
import { nightsReducer } from "./nightsReducer";
import { planFailedReducer } from "./planFailedReducer";
import { ringReducer } from "./ringReducer";
import { sessionReducer } from "./sessionReducer";
import { settingsReducer } from "./settingsReducer";
import { soundsReducer } from "./soundsReducer";
import { toastReducer } from "./toastReducer";
import { unreadableReducer } from "./unreadableReducer";

const combined = combineReducers({
    alarms: alarmsReducer,
    billing: billingReducer,
    device: deviceReducer,
    entitlement: entitlementReducer,
    nights: nightsReducer,
    planFailed: planFailedReducer,
    ring: ringReducer,
    session: sessionReducer,
    settings: settingsReducer,
    sounds: soundsReducer,
    toast: toastReducer,
    unreadable: unreadableReducer
});

export const rootReducer = (state, action) => {
    if (slicesLoaded.match(action)) return { ...state, ...action.payload };
    if (!dataErased.match(action)) return combined(state, action);

    // Erasing lands on the empty tabs, not back in onboarding.
    const settings = { ...settingsReducer.getInitialState(), onboarded: true };
    return combined({ device: state.device, settings }, action);
};
