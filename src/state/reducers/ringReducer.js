import { createReducer, current } from "@reduxjs/toolkit";
import * as v from "valibot";

import {
    SAME_MORNING,
    isTest,
    merge,
    partsOf,
    sharePart,
    snoozeOf
} from "@/utils/alarms/occurrence";
import { Ring } from "@/utils/model/ring";
import { DAY, HOUR } from "@/utils/time/units";

import * as alarms from "../actions/alarmActions";
import * as rings from "../actions/ringActions";
import { basisMoved, classicSwitched } from "../actions/scheduleActions";
import { settingsChanged } from "../actions/settingsActions";

// A clock that is put back by more than this was wrong, and what rang by it does not count.
const CLOCK_SLIP = 2 * HOUR;
const FINISHED_KEPT = 64;

const isSkip = ({ rangAt }) => rangAt === null;

// Leaves a list as it is when nothing matches, so that nothing is replanned or saved.
const remove = (state, list, matches) => {
    if (state[list].some(matches))
        state[list] = state[list].filter((item) => !matches(item));
};

// Past `until`, the same date is a new morning: the traveller has crossed the date line.
const close = (state, turns, rangAt) =>
    turns.forEach((turn) =>
        state.closed.push({ ...turn, until: turn.at + SAME_MORNING, rangAt })
    );

const dropTimers = (state, occurrence) =>
    remove(state, "timers", (timer) => sharePart(timer, occurrence));

const dropSkips = (state, source) =>
    remove(state, "closed", (turn) => turn.source === source && isSkip(turn));

const spend = (state, { occurrence, at }) => {
    close(state, occurrence.turns, at);
    dropTimers(state, occurrence);
};

const silence = (state, source) => {
    dropSkips(state, source);
    state.timers.forEach((timer) => remove(timer, "sources", (each) => each === source));
    remove(state, "timers", ({ sources }) => !sources.length);
};

const isActive = ({ active }, occurrence) =>
    active && sharePart(active.occurrence, occurrence);

const finish = (state, occurrence) => {
    if (isActive(state, occurrence)) state.active = null;
    state.finished = [...state.finished, ...partsOf(occurrence)].slice(-FINISHED_KEPT);
};

const miss = (state, occurrence) => {
    finish(state, occurrence);
    if (!isTest(occurrence)) state.missed = occurrence;
};

export const ringReducer = createReducer(v.parse(Ring, {}), (builder) =>
    builder
        .addCase(basisMoved, (state, { payload: { at, setup } }) => {
            state.basis = setup && { at, setup };
            if (state.missed?.at < at - DAY) state.missed = null;
            remove(
                state,
                "closed",
                ({ until, rangAt }) => until < at || rangAt > at + CLOCK_SLIP
            );
        })
        .addCase(rings.ringStarted, (state, { payload }) => {
            const { occurrence, at } = payload;
            const unanswered = state.active && current(state.active).occurrence;
            spend(state, payload);
            remove(state, "finished", (part) => partsOf(occurrence).includes(part));
            state.active = {
                occurrence: unanswered
                    ? merge([occurrence, unanswered], occurrence.at)
                    : occurrence,
                startedAt: at
            };
        })
        .addCase(rings.ringLapsed, (state, { payload }) => spend(state, payload))
        .addCase(rings.ringSnoozed, (state, { payload: { occurrence, at } }) => {
            finish(state, occurrence);
            state.timers.push(snoozeOf(occurrence, at));
        })
        .addCase(rings.ringStopped, (state, { payload }) =>
            finish(state, payload.occurrence)
        )
        .addCase(rings.ringMissed, (state, { payload }) => {
            if (!isActive(state, payload.occurrence)) spend(state, payload);
            miss(state, payload.occurrence);
        })
        .addCase(rings.oldRingOpened, (state, { payload }) =>
            miss(state, payload.occurrence)
        )
        .addCase(rings.cancelSnooze, (state, { payload }) => dropTimers(state, payload))
        .addCase(rings.dismissMissed, (state) => {
            state.missed = null;
        })
        .addCase(rings.trackFailureChanged, (state, { payload }) => {
            state.trackFailure = payload;
        })
        .addCase(rings.volumeBeforeChanged, (state, { payload }) => {
            state.volumeBefore = payload;
        })
        .addCase(alarms.timerSet, (state, { payload }) => {
            silence(state, payload.sources[0]);
            state.timers.push(payload);
        })
        .addCase(alarms.turnsSkipped, (state, { payload }) => close(state, payload, null))
        .addCase(alarms.unskip, (state, { payload }) => dropSkips(state, payload))
        .addCase(alarms.cancelNap, (state) => silence(state, "nap"))
        .addCase(alarms.deleteAlarm, (state, { payload }) => silence(state, payload))
        .addCase(alarms.alarmSaved, (state, { payload: { alarm, retimed } }) => {
            if (retimed || !alarm.repeatDays.length) dropSkips(state, alarm.id);
            if (!retimed) return;
            // A new time that is still to come rings today, even if the old one has rung.
            for (const turn of state.closed.filter(({ source }) => source === alarm.id)) {
                turn.until = turn.rangAt;
            }
        })
        .addCase(classicSwitched, (state, { payload }) => {
            if (!payload.on) silence(state, payload.id);
        })
        .addCase(settingsChanged, (state, { payload }) => {
            if (payload.sunriseEnabled === false) silence(state, "sunrise");
            if (payload.sunriseRepeatDays?.length === 0) dropSkips(state, "sunrise");
        })
);
