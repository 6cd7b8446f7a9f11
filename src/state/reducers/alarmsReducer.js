import { createReducer, original } from "@reduxjs/toolkit";

import { alarmSaved, deleteAlarm } from "../actions/alarmActions";
import { classicSwitched, planArmed } from "../actions/scheduleActions";

export const alarmsReducer = createReducer([], (builder) =>
    builder
        .addCase(alarmSaved, (alarms, { payload: { alarm } }) => {
            const index = alarms.findIndex(({ id }) => id === alarm.id);
            alarms[index < 0 ? alarms.length : index] = alarm;
        })
        .addCase(deleteAlarm, (alarms, { payload }) =>
            alarms.filter(({ id }) => id !== payload)
        )
        .addCase(classicSwitched, (alarms, { payload }) => {
            const alarm = alarms.find(({ id }) => id === payload.id);
            if (alarm) alarm.enabled = payload.on;
        })
        .addCase(planArmed, (alarms, { payload: { idsBySource } }) => {
            if (!idsBySource) return;
            original(alarms).forEach(({ id, notificationIds }, index) => {
                const ids = idsBySource.get(id) ?? [];
                if (ids.join() !== notificationIds.join())
                    alarms[index].notificationIds = ids;
            });
        })
);
