import { createReducer } from "@reduxjs/toolkit";

import { trackAdded, tracksDropped } from "../actions/soundActions";

/** The user's own tracks. Bundled tones need no record. */
export const soundsReducer = createReducer([], (builder) =>
    builder
        .addCase(trackAdded, (tracks, { payload }) => [...tracks, payload])
        .addCase(tracksDropped, (tracks, { payload: ids }) =>
            tracks.filter(({ id }) => !ids.includes(id))
        )
);
