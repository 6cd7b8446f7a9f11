import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import * as v from "valibot";

import { isTest, partsOf } from "@/utils/alarms/occurrence";
import { timelineOf } from "@/utils/alarms/timeline";
import { Setup } from "@/utils/model/ring";
import { HOUR } from "@/utils/time/units";

import { selectNow, selectZone } from "./deviceSelectors";
import { selectSettings } from "./settingsSelectors";

const SLEEP_ON_WITHIN = 12 * HOUR;

export const selectAlarms = (state) => state.alarms;

export const selectSetup = createSelector(
    [selectSettings, selectAlarms, selectZone],
    (settings, alarms, zone) => v.parse(Setup, { settings, alarms, zone }),
    { memoize: lruMemoize }
);

/** `{ upcoming, skipped }`, with the test alarm left in. */
export const selectTimeline = createSelector(
    [({ ring }) => ring.basis, ({ ring }) => ring.closed, ({ ring }) => ring.timers],
    (basis, closed, timers) => timelineOf({ basis, closed, timers }),
    { memoize: lruMemoize }
);

/** The occurrences to come: sorted and merged, with snoozes, without skips or pauses. */
export const selectUpcoming = createSelector([selectTimeline], ({ upcoming }) =>
    upcoming.filter((occurrence) => !isTest(occurrence))
);

export const selectNextRing = (state) => selectUpcoming(state)[0] ?? null;

/** `{ next, skippedAt }` for "sunrise", "nap" and the id of every classic alarm. */
export const selectNextBySource = createSelector(
    [selectTimeline, selectAlarms],
    ({ upcoming, skipped }, alarms) =>
        Object.fromEntries(
            ["sunrise", "nap", ...alarms.map(({ id }) => id)].map((source) => [
                source,
                {
                    next:
                        upcoming.find(({ sources }) => sources.includes(source)) ?? null,
                    skippedAt: skipped.find((turn) => turn.source === source)?.at ?? null
                }
            ])
        )
);

/** The occurrence that is ringing, or resting between rounds, or null. */
export const selectActiveRing = (state) => state.ring.active?.occurrence ?? null;

/** When the alarm is that an open night could carry on to, or null. */
export const selectSleepOnUntil = (state) => {
    const [ringing, next] = [selectActiveRing(state), selectNextRing(state)];
    if (!ringing || isTest(ringing) || !next || !state.session || state.session.end)
        return null;
    return next.at - selectNow(state) <= SLEEP_ON_WITHIN ? next.at : null;
};

/** The occurrence that nobody answered, until its note is dismissed. */
export const selectMissed = (state) => state.ring.missed;

/** Whether the system has refused part of the plan. It is being retried. */
export const selectPlanFailed = (state) => state.planFailed;

/** Whether an occurrence has been stopped, snoozed or given up on. */
export const selectIsFinished = (state, occurrence) =>
    partsOf(occurrence).every((part) => state.ring.finished.includes(part));
