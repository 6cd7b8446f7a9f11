import { createAction } from "@reduxjs/toolkit";

import { canSnooze, isTest, isTooOld, sharePart } from "@/utils/alarms/occurrence";
import { rulesOf } from "@/utils/alarms/rules";
import { fallenDue, jumpedOver } from "@/utils/alarms/timeline";
import { HOUR, SECOND } from "@/utils/time/units";

import {
    selectActiveRing,
    selectSetup,
    selectTimeline
} from "../selectors/alarmSelectors";
import { basisMoved, switchOffOneOffs } from "./scheduleActions";

// Each of these takes `{ occurrence, at }`.
export const ringStarted = createAction("ring/started");
export const ringSnoozed = createAction("ring/snoozed");
export const ringStopped = createAction("ring/stopped");
export const ringMissed = createAction("ring/missed");
/** Its time went by while the app was closed. */
export const ringLapsed = createAction("ring/lapsed");
export const oldRingOpened = createAction("ring/oldOpened");

/** Takes the occurrence. It cancels a nap or a test in the same way. */
export const cancelSnooze = createAction("ring/cancelSnooze");
export const dismissMissed = createAction("ring/dismissMissed");
export const trackFailureChanged = createAction("ring/trackFailureChanged");
export const volumeBeforeChanged = createAction("ring/volumeBeforeChanged");

// The system's clock and ours may disagree by a moment about when a ring is due.
const ON_TIME_WITHIN = 5 * SECOND;

const isBasisCurrent = ({ basis }, setup, now) =>
    basis
        ? now >= basis.at &&
          now < basis.at + HOUR &&
          JSON.stringify(basis.setup) === JSON.stringify(setup)
        : !rulesOf(setup).length;

/**
 * Rings what has fallen due under the setup that was in force, and then puts the present
 * setup in force. So no edit can make a ring in the past, or take one back.
 */
export const catchUp =
    () =>
    (dispatch, getState, { clock }) => {
        const at = clock.now();
        const state = getState();
        const setup = selectSetup(state);
        const { upcoming, skipped } = selectTimeline(state);
        const hasPassed = upcoming[0]?.at <= at || skipped[0]?.at <= at;
        if (!hasPassed && isBasisCurrent(state.ring, setup, at)) return;

        const due = hasPassed ? fallenDue(state.ring, setup, at) : [];
        // Someone who is carried over a border in their sleep has still to be woken.
        if (state.session) due.push(...jumpedOver(state.ring, setup, at));
        const last = due[due.length - 1];
        for (const occurrence of due) {
            // A night that was slept through, with the app suspended, has to be closed.
            const endsNight = occurrence === last && state.session && !isTest(occurrence);
            const tooLate = endsNight ? ringMissed : ringLapsed;
            dispatch(
                (isTooOld(occurrence, at) ? tooLate : ringStarted)({ occurrence, at })
            );
        }
        dispatch(basisMoved({ at, setup: rulesOf(setup).length ? setup : null }));
        dispatch(switchOffOneOffs(due));
    };

/** Rings an upcoming occurrence now, in place of its own time. False if it is not one. */
export const ringEarly =
    (wanted) =>
    (dispatch, getState, { clock }) => {
        dispatch(catchUp());
        const found = selectTimeline(getState()).upcoming.find((each) =>
            sharePart(each, wanted)
        );
        if (!found) return false;

        const at = clock.now();
        const occurrence = found.at - at < ON_TIME_WITHIN ? found : { ...found, at };
        dispatch(ringStarted({ occurrence, at }));
        dispatch(switchOffOneOffs([occurrence]));
        return true;
    };

const endRing =
    (ended, details) =>
    (dispatch, getState, { clock }) => {
        const occurrence = selectActiveRing(getState());
        if (occurrence) dispatch(ended({ occurrence, at: clock.now(), ...details }));
    };

/** With `sleepOn`, an open night carries on to the next alarm. */
export const stopRing = ({ sleepOn = false } = {}) => endRing(ringStopped, { sleepOn });

export const giveUpRing = () => endRing(ringMissed);

export const snoozeRing = () => (dispatch, getState) => {
    const occurrence = selectActiveRing(getState());
    if (occurrence && canSnooze(occurrence)) dispatch(endRing(ringSnoozed));
};
