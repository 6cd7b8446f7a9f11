import { HOUR, MINUTE, toIso, toMs } from "@/utils/time/units";

export const NAP_CHOICES = [20, 45, 90];

const ALARM_HORIZON = 16 * HOUR;
const ABORTED_UNDER = 30 * MINUTE;
const STIRRING = 0.15;
// Putting the phone down, at bedtime or after an earlier alarm, is no stirring.
const SETTLING = 10 * MINUTE;

/** Alarms ring on the minute. */
export const napEnd = (now, napMin) => (Math.floor(now / MINUTE) + napMin) * MINUTE;

export const isTonights = (occurrence, now) => occurrence.at - now <= ALARM_HORIZON;

/** What a Session records of the alarm that is to end it, if there is one. */
export const planOf = (occurrence) => ({
    alarmSource: occurrence?.sources[0] ?? null,
    plannedWake: occurrence ? toIso(occurrence.at) : null
});

/** The fields that close a Session. */
export const endingOf = (session, endedBy, at) => {
    const start = toMs(session.start);
    const end = toIso(Math.max(start, at));
    // Stop tracking during a snooze is getting up to the alarm.
    const woke =
        endedBy === "alarm" || (endedBy === "user" && session.firstRingAt !== null);
    const aborted =
        !woke &&
        endedBy !== "missed" &&
        session.kind !== "nap" &&
        at - start < ABORTED_UNDER;
    return {
        state: aborted ? "aborted" : "done",
        end,
        endedBy,
        actualWake: woke ? end : null
    };
};

/** Whether the minute that began at `minuteStart` should bring the alarm forward. */
export const wakesEarly = ({ motion, minuteStart, handledAt }, windowStart) =>
    motion >= STIRRING && minuteStart >= Math.max(handledAt + SETTLING, windowStart);
