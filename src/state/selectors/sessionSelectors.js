import { dawnProgress } from "@/utils/sleep/dawn";
import { isTonights } from "@/utils/sleep/sessionRules";
import { HOUR, MINUTE, toMs } from "@/utils/time/units";

import { selectNextRing } from "./alarmSelectors";
import { selectPermission } from "./deviceSelectors";
import { selectCanUse } from "./premiumSelectors";

const SKIP_OFFERED_WITHIN = 2 * HOUR;

export const selectSession = (state) => state.session;

/** The Session, unless it has ended and only waits to be filed. */
export const selectRunningSession = ({ session }) => (session?.end ? null : session);

/** The next ring, if it is near enough to end this sleep. */
export const selectTonightsRing = (state) => {
    const next = selectNextRing(state);
    return next && isTonights(next, state.device.now) ? next : null;
};

/** The ring that someone who gets up now may no longer want. A nap's goes with the nap. */
export const selectRingToSkip = (state) => {
    const next = selectNextRing(state);
    const offered =
        next?.sources.some((source) => source !== "nap") &&
        next.at - state.device.now <= SKIP_OFFERED_WITHIN;
    return offered ? next : null;
};

/** Naps have no wind-down. */
export const selectWindDownEnd = ({ session, settings }) =>
    session &&
    toMs(session.start) + (session.kind === "nap" ? 0 : settings.windDownMin * MINUTE);

export const selectSmartWakeMin = (state) =>
    selectCanUse(state, "smartWake") ? state.settings.smartWakeMin : 0;

/** When smart wake may first ring. Null when it is off, and for naps and snoozes. */
export const selectSmartWakeFrom = (state) => {
    const next = selectNextRing(state);
    const windowMin = selectSmartWakeMin(state);
    const applies = state.session?.kind === "night" && !state.session.firstRingAt;
    return applies && windowMin && next && !next.snoozed
        ? next.at - windowMin * MINUTE
        : null;
};

/** How far the dawn light has risen, from 0 to 1. It stays up through a snooze. */
export const selectDawn = (state, now = state.device.now) => {
    const { session, settings } = state;
    if (!settings.dawnLight || session?.kind !== "night" || !session.plannedWake)
        return 0;
    // A bright screen could use up what is kept for the alarm.
    return session.savingBattery ? 0 : dawnProgress(now, toMs(session.plannedWake));
};

export const selectMicrophoneUnasked = (state) =>
    state.settings.soundDetectionEnabled &&
    selectPermission(state, "microphone") === "undetermined";
