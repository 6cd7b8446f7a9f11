import { createReducer } from "@reduxjs/toolkit";

import { sessionChanged, sessionFiled, sessionOpened } from "../actions/sessionActions";

export const sessionReducer = createReducer(null, (builder) =>
    builder
        .addCase(sessionOpened, (session, { payload }) => session ?? payload)
        .addCase(
            sessionChanged,
            (session, { payload }) => session && Object.assign(session, payload)
        )
        .addCase(sessionFiled, () => null)
);
