import { createAction } from "@reduxjs/toolkit";

import { settingsChanged } from "./settingsActions";

export const basisMoved = createAction("schedule/basisMoved");
/** A pass has ended: `{ failed, idsBySource }`, the second absent if it could not tell. */
export const planArmed = createAction("schedule/planArmed");
export const classicSwitched = createAction("schedule/classicSwitched");

/** Switches the sunrise alarm or a classic one. */
export const alarmSwitched = (source, on) =>
    source === "sunrise"
        ? settingsChanged({ sunriseEnabled: on })
        : classicSwitched({ id: source, on });

export const switchOffOneOffs = (occurrences) => (dispatch) =>
    occurrences
        .flatMap(({ turns }) => turns)
        .filter(({ once }) => once)
        .forEach(({ source }) => dispatch(alarmSwitched(source, false)));
