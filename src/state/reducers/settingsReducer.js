import { createReducer } from "@reduxjs/toolkit";
import * as v from "valibot";

import { Settings } from "@/utils/model/settings";

import { settingsChanged } from "../actions/settingsActions";

export const settingsReducer = createReducer(v.parse(Settings, {}), (builder) =>
    builder.addCase(settingsChanged, (state, { payload }) => {
        // Refuse now what the next launch could not read.
        v.assert(Settings, payload);
        Object.assign(state, payload);
    })
);
