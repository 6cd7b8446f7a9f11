import { createAction } from "@reduxjs/toolkit";

/** Takes a translation key, and its values if it has any. */
export const toastShown = createAction("toast/shown", (key, values) => ({
    payload: { key, values }
}));
export const toastHidden = createAction("toast/hidden");
