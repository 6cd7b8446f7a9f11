import { createAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { OpenSession } from "@/utils/model/night";
import { endingOf, napEnd, planOf } from "@/utils/sleep/sessionRules";
import { toIso } from "@/utils/time/units";

import { selectPermission, selectZone } from "../selectors/deviceSelectors";
import { selectRunningSession, selectTonightsRing } from "../selectors/sessionSelectors";
import { selectPlace } from "../selectors/settingsSelectors";
import { armNap, cancelNap, skipOccurrence } from "./alarmActions";
import { readDevice } from "./deviceActions";

export const sessionOpened = createAction("session/opened");
export const sessionChanged = createAction("session/changed");
export const sessionFiled = createAction("session/filed");

/** Opens a Session: the night, or a nap of `napMin` minutes. Only one is ever open. */
export const goToBed =
    (napMin = null) =>
    (dispatch, getState, { newId }) => {
        if (getState().session) return;
        const { now } = dispatch(readDevice()).payload;
        if (napMin) dispatch(armNap(napEnd(now, napMin)));

        const state = getState();
        const session = v.parse(OpenSession, {
            id: newId(),
            kind: napMin ? "nap" : "night",
            state: "winding",
            start: toIso(now),
            zone: selectZone(state),
            micUsed:
                state.settings.soundDetectionEnabled &&
                selectPermission(state, "microphone") === "granted",
            ...selectPlace(state),
            ...planOf(selectTonightsRing(state))
        });
        dispatch(sessionOpened(session));
    };

/** Marks the Session as over. The runtime then stops the sensors and files the night. */
export const endSession =
    (endedBy, at) =>
    (dispatch, getState, { clock }) => {
        const session = selectRunningSession(getState());
        if (!session) return;
        dispatch(sessionChanged(endingOf(session, endedBy, at ?? clock.now())));
        if (session.kind === "nap" && endedBy !== "killed") dispatch(cancelNap());
    };

/** Ends the night early. Alarms stay armed, except for `skipped` if it is given. */
export const stopTracking = (skipped) => (dispatch) => {
    dispatch(endSession("user"));
    if (skipped) dispatch(skipOccurrence(skipped));
};
