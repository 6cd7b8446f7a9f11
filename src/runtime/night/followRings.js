import { isAnyOf } from "@reduxjs/toolkit";

import {
    ringMissed,
    ringSnoozed,
    ringStarted,
    ringStopped
} from "@/state/actions/ringActions";
import { endSession, sessionChanged } from "@/state/actions/sessionActions";
import { selectRunningSession } from "@/state/selectors/sessionSelectors";
import { isTest } from "@/utils/alarms/occurrence";
import { planOf } from "@/utils/sleep/sessionRules";
import { toIso, toMs } from "@/utils/time/units";

const concerns = (session, occurrence) =>
    occurrence.at >= toMs(session.start) && !isTest(occurrence);

/** Moves the Session with its alarm. `awakeUntil()` is the last instant the app was running. */
export const followRings = ({ store, listen }, awakeUntil) =>
    listen({
        matcher: isAnyOf(ringStarted, ringSnoozed, ringStopped, ringMissed),
        effect: (action) => {
            const { occurrence, at, sleepOn } = action.payload;
            const session = selectRunningSession(store.getState());
            if (!session || !concerns(session, occurrence)) return;
            const change = (fields) => store.dispatch(sessionChanged(fields));

            if (!session.firstRingAt) {
                // Not `at`: a notification rings before a suspended app hears of it.
                change({ firstRingAt: toIso(occurrence.at) });
                if (!session.plannedWake) change(planOf(occurrence));
            }

            if (ringStarted.match(action)) change({ state: "ringing" });
            else if (ringSnoozed.match(action)) {
                change({ state: "tracking", snoozes: session.snoozes + 1 });
            } else if (ringMissed.match(action)) {
                // A suspended app may learn of it only in the evening.
                const end = Math.min(at, Math.max(occurrence.at, awakeUntil()));
                store.dispatch(endSession("missed", end));
            } else if (sleepOn) {
                // Wake quality belongs to the alarm that ends the night.
                const kind = occurrence.sources.includes("nap") ? "night" : session.kind;
                change({ state: "tracking", kind, firstRingAt: null, snoozes: 0 });
            } else store.dispatch(endSession("alarm", at));
        }
    });
