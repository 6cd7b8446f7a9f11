import * as v from "valibot";

import { isTest, isTooOld, sharePart } from "@/utils/alarms/occurrence";
import { Occurrence } from "@/utils/model/ring";

import { selectActiveRing, selectIsFinished } from "../selectors/alarmSelectors";
import { selectAlarmsUnreadable } from "../selectors/storageSelectors";
import { readDevice } from "./deviceActions";
import {
    oldRingOpened,
    ringEarly,
    ringStarted,
    snoozeRing,
    stopRing
} from "./ringActions";

const alarmIn = (payload) => {
    const { success, output } = v.safeParse(Occurrence, payload?.occurrence);
    return success ? output : null;
};

/**
 * Leads a notification to the one ring that it stands for, and says whether that is now
 * ringing. With `evenIfUnknown`, one that the saved state knows nothing of rings too.
 */
const ringFor =
    (occurrence, evenIfUnknown) =>
    (dispatch, getState, { clock }) => {
        const isRinging = () => {
            const active = selectActiveRing(getState());
            return active !== null && sharePart(active, occurrence);
        };
        // A tap can arrive before the app has heard that the zone changed.
        dispatch(readDevice());
        dispatch(ringEarly(occurrence));

        const at = clock.now();
        const isOver =
            selectIsFinished(getState(), occurrence) || isTooOld(occurrence, at);
        if (evenIfUnknown && !isOver && !isRinging()) {
            const stray = { ...occurrence, at: Math.min(at, occurrence.at), turns: [] };
            dispatch(ringStarted({ occurrence: stray, at }));
        }
        return isRinging();
    };

/** A notification is due while the app is open. Returns whether the system should show it. */
export const receiveNotification = (payload) => (dispatch, getState) => {
    if (payload?.kind === "bedtime") return !getState().session;
    const occurrence = alarmIn(payload);
    if (!occurrence) return false;

    const isRinging = dispatch(ringFor(occurrence, selectAlarmsUnreadable(getState())));
    // The app plays the first ring itself. Follow-ups sound in case it was not heard.
    return isRinging && (payload.kind === "follow-up" || isTest(occurrence));
};

/** A notification, or its Snooze or Stop button, was tapped. */
export const answerNotification =
    ({ action, payload }) =>
    (dispatch, getState, { clock }) => {
        const occurrence = alarmIn(payload);
        if (!occurrence) return;

        if (dispatch(ringFor(occurrence, true))) {
            if (action === "snooze") dispatch(snoozeRing());
            if (action === "stop") dispatch(stopRing());
        } else if (!selectIsFinished(getState(), occurrence)) {
            dispatch(oldRingOpened({ occurrence, at: clock.now() }));
        }
    };
