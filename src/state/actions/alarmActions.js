import { createAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { makeOccurrence } from "@/utils/alarms/occurrence";
import { sameClockTime, sunriseManner } from "@/utils/alarms/rules";
import { Alarm } from "@/utils/model/alarm";
import { SECOND, toIso } from "@/utils/time/units";

import { selectUpcoming } from "../selectors/alarmSelectors";
import { selectPermission } from "../selectors/deviceSelectors";
import { requestPermission } from "./deviceActions";
import { cancelSnooze, catchUp } from "./ringActions";
import { alarmSwitched, switchOffOneOffs } from "./scheduleActions";
import { toastShown } from "./toastActions";

const TEST_DELAY_SEC = 10;

export const alarmSaved = createAction("alarms/saved");
export const turnsSkipped = createAction("alarms/turnsSkipped");
export const timerSet = createAction("alarms/timerSet");

/** Takes the id. */
export const deleteAlarm = createAction("alarms/delete");
/** Takes the source. */
export const unskip = createAction("alarms/unskip");
export const cancelNap = createAction("alarms/cancelNap");

export const setAlarmEnabled = (source, on) => (dispatch) => {
    dispatch(catchUp());
    dispatch(alarmSwitched(source, on));
};

/** Adds an alarm, or changes the one with `fields.id`. Throws on a bad field. */
export const saveAlarm =
    (fields) =>
    (dispatch, getState, { clock, newId }) => {
        dispatch(catchUp());
        const before = getState().alarms.find(({ id }) => id === fields.id);
        const alarm = v.parse(Alarm, {
            ...before,
            ...fields,
            id: fields.id ?? newId(),
            notificationIds: before?.notificationIds,
            createdAt: before ? before.createdAt : toIso(clock.now())
        });
        dispatch(
            alarmSaved({
                alarm,
                retimed: Boolean(before) && !sameClockTime(before, alarm)
            })
        );
        if (before?.enabled && !alarm.enabled) dispatch(alarmSwitched(alarm.id, false));
        return alarm;
    };

/** Nothing of this occurrence will ring. A one-off in it is switched off. */
export const skipOccurrence = (occurrence) => (dispatch) => {
    dispatch(turnsSkipped(occurrence.turns.filter(({ once }) => !once)));
    dispatch(cancelSnooze(occurrence));
    dispatch(switchOffOneOffs([occurrence]));
};

/** Skips one alarm's next date, and leaves whatever shares that minute. */
export const skipNext = (source) => (dispatch, getState) => {
    const turn = selectUpcoming(getState())
        .flatMap(({ turns }) => turns)
        .find((each) => each.source === source);
    if (turn) dispatch(turn.once ? alarmSwitched(source, false) : turnsSkipped([turn]));
};

// Naps and tests sound like the alarm that the user wakes to next.
const selectUsualManner = (state) =>
    selectUpcoming(state).find(({ turns }) => turns.length) ??
    sunriseManner(state.settings);

/** Replaces any other nap. */
export const armNap = (at) => (dispatch, getState) => {
    dispatch(timerSet(makeOccurrence("nap", at, selectUsualManner(getState()))));
};

/** Rings a real notification in 10 s, or says why it cannot. */
export const testAlarm =
    () =>
    async (dispatch, getState, { clock }) => {
        const isAllowed = () =>
            selectPermission(getState(), "notifications") === "granted";
        if (!isAllowed()) await dispatch(requestPermission("notifications"));
        if (!isAllowed()) return void dispatch(toastShown("ring.test.refused"));

        const manner = { ...selectUsualManner(getState()), gradual: false };
        dispatch(
            timerSet(
                makeOccurrence("test", clock.now() + TEST_DELAY_SEC * SECOND, manner)
            )
        );
        dispatch(toastShown("ring.test.armed", { seconds: TEST_DELAY_SEC }));
    };
