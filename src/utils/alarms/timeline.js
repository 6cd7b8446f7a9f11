import { dateToDay, weekdayOf } from "@/utils/time/calendar";
import { DAY, HOUR, MINUTE } from "@/utils/time/units";
import { instantAt, localDay, offsetAt } from "@/utils/time/zone";

import { byTime, makeOccurrence, mergeByMinute } from "./occurrence";
import { rulesOf, sameClockTime } from "./rules";

const REACH = 30 * DAY;
// Two weeks, so that a weekly alarm comes back even when its first date is skipped.
const DAYS_AFTER_PAUSE = 15;
// An offset, and a place across the date line, can each move a ring off its own date.
const STRAY_DAYS = 2;
// A longer jump is a flight or the date line, and leaves no morning to be woken for.
const BORDER_JUMP = 3 * HOUR;

const resumeDayOf = ({ pausedUntil }) => (pausedUntil ? dateToDay(pausedUntil) : null);

const between = ({ basis, closed }, from, to) => {
    const [open, skipped] = [[], []];
    const { settings, zone } = basis.setup;
    const resumeDay = resumeDayOf(settings) ?? -Infinity;
    const lastDay = localDay(to, zone) + STRAY_DAYS;

    for (const { source, repeatDays, manner, timeOn } of rulesOf(basis.setup)) {
        const once = !repeatDays.length;
        const after = once ? basis.at : Math.max(basis.at, from);
        const firstDay = localDay(after, zone) - STRAY_DAYS;
        const own = closed.filter((turn) => turn.source === source);

        for (
            let day = once ? firstDay : Math.max(firstDay, resumeDay);
            day <= lastDay;
            day++
        ) {
            if (!once && !repeatDays.includes(weekdayOf(day))) continue;
            const at = timeOn(day);
            if (at <= after) continue;
            if (at > to) break;

            const closure = own.find((turn) => turn.day === day && at <= turn.until);
            if (closure?.rangAt === null) skipped.push({ source, at });
            if (closure) continue;
            open.push(makeOccurrence(source, at, manner, [{ source, day, at, once }]));
            if (once) break;
        }
    }
    return { open, skipped };
};

/**
 * All that the ring state has still to ring, merged and in order, and the skipped turns
 * among them. It reaches 30 days, and past the end of a longer pause.
 */
export const timelineOf = (ring) => {
    if (!ring.basis) return { upcoming: mergeByMinute(ring.timers), skipped: [] };

    const { at, setup } = ring.basis;
    const resumeDay = resumeDayOf(setup.settings);
    const pastPause = resumeDay && instantAt(resumeDay + DAYS_AFTER_PAUSE, 0, setup.zone);
    const { open, skipped } = between(ring, at, Math.max(at + REACH, pastPause ?? 0));
    return {
        upcoming: mergeByMinute([...open, ...ring.timers]),
        skipped: skipped.sort(byTime)
    };
};

/**
 * Whether a turn that fell due under one setup still has its ring to come under the next.
 * A phone that flew west unopened rings 07:00 at 02:00, and that must not use up the
 * morning. Nor may a time that was edited away just before a kill.
 */
const isStillOwed = (turn, before, after, now) => {
    const shift = offsetAt(turn.at, before.zone) - offsetAt(turn.at, after.zone);
    if (shift > 0 && turn.at + shift > now) return true;

    const [was, is] = [before, after].map(({ alarms }) =>
        alarms.find(({ id }) => id === turn.source)
    );
    return (
        Boolean(is) && (!sameClockTime(was, is) || turn.once !== !is.repeatDays.length)
    );
};

/** What has fallen due by `now`, oldest first. `setup` is the one that now applies. */
export const fallenDue = (ring, setup, now) => {
    // To the end of this minute, because whatever shares it rings along.
    const open = ring.basis ? between(ring, now - DAY, now + MINUTE).open : [];
    const isSpent = (turn) => !isStillOwed(turn, ring.basis.setup, setup, now);
    return mergeByMinute([...open, ...ring.timers])
        .filter(({ at }) => at <= now)
        .map((due) => ({ ...due, turns: due.turns.filter(isSpent) }));
};

const whereOf = ({ zone, settings }) => `${zone} ${settings.lat} ${settings.lon}`;

/** The rings to come that a move to the zone or place of `setup` has just put in the past. */
export const jumpedOver = (ring, setup, now) => {
    if (!ring.basis || whereOf(ring.basis.setup) === whereOf(setup)) return [];
    const rules = rulesOf(setup);
    const isJustPast = ({ source, day }) => {
        const at = rules.find((rule) => rule.source === source)?.timeOn(day);
        return at <= now && at >= now - BORDER_JUMP;
    };
    return between(ring, now, now + DAY)
        .open.filter(({ at, turns }) => at > now && turns.some(isJustPast))
        .map((occurrence) => ({ ...occurrence, at: now }));
};
