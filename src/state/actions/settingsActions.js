import { createAction } from "@reduxjs/toolkit";

/** Takes the fields that change. */
export const settingsChanged = createAction("settings/changed");
