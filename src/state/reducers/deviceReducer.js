import { createReducer } from "@reduxjs/toolkit";

import { deviceRead, foregroundChanged, permissionRead } from "../actions/deviceActions";
import { savingChanged } from "../actions/storageActions";

const initialState = {
    now: 0,
    zone: "UTC",
    platform: "ios",
    languageTags: [],
    hour12: false,
    firstWeekday: 1,
    foreground: true,
    canSave: true,
    permissions: {
        notifications: "undetermined",
        location: "undetermined",
        microphone: "undetermined"
    }
};

export const deviceReducer = createReducer(initialState, (builder) =>
    builder
        .addCase(deviceRead, (state, { payload: { languageTags, ...rest } }) => {
            Object.assign(state, rest);
            // An equal list keeps its identity, or every screen would redraw each minute.
            if (languageTags.join() !== state.languageTags.join()) {
                state.languageTags = [...languageTags];
            }
        })
        .addCase(foregroundChanged, (state, { payload }) => {
            state.foreground = payload;
        })
        .addCase(permissionRead, (state, { payload }) => {
            state.permissions[payload.name] = payload.status;
        })
        .addCase(savingChanged, (state, { payload }) => {
            state.canSave = payload;
        })
);
