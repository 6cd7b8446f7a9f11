import { DAY, MINUTE } from "@/utils/time/units";

import { byTime, isTest, minuteOf } from "./occurrence";
import { bedtimeReminders, openAppReminder } from "./reminders";

/** How many notifications the system holds for one app. */
export const CAP = { ios: 64, android: 500 };

const SNOOZE_SLOTS = 3;
const FOLLOW_UP_MINUTES = [1, 2];
const WEEK = 7 * DAY;

const ringOf = (occurrence) => ({ at: occurrence.at, kind: "ring", occurrence });
const repeats = ({ turns }) => turns.some(({ once }) => !once);

// From its own minute on, a ring takes over from the follow-ups of the one before it.
const followUpsOf = (occurrence, next) =>
    (isTest(occurrence) ? [] : FOLLOW_UP_MINUTES)
        .map((n) => ({ at: occurrence.at + n * MINUTE, kind: "follow-up", occurrence }))
        .filter(({ at }) => !next || isTest(next) || minuteOf(at) < minuteOf(next.at));

/**
 * The notifications that should be pending, as `{ at, kind, occurrence }` in order of time.
 * `upcoming` comes from the timeline, `ringing` is the unanswered occurrence, if any, and
 * `bedtime` is `{ leadMin, after }` when the bedtime reminder is on.
 */
export const planNotifications = (input) => {
    const { now, zone, platform, ringing = null, bedtime = null } = input;
    const upcoming = input.upcoming.filter(({ at }) => at > now);
    const first = upcoming.find((occurrence) => occurrence.turns.length);
    const firstDayEnd = (first?.at ?? now) + DAY;

    const urgent = ringing
        ? followUpsOf(ringing, upcoming[0]).filter(({ at }) => at > now)
        : [];
    const [firstDay, week, weekFollowUps, month] = [[], [], [], []];
    upcoming.forEach((occurrence, index) => {
        const ring = ringOf(occurrence);
        const isUrgent = occurrence.snoozed || isTest(occurrence);
        if (!isUrgent && ring.at >= firstDayEnd && ring.at > now + WEEK)
            return month.push(ring);

        const followUps = followUpsOf(occurrence, upcoming[index + 1]);
        if (isUrgent) urgent.push(ring, ...followUps);
        else if (ring.at < firstDayEnd) firstDay.push(ring, ...followUps);
        else {
            week.push(ring);
            weekFollowUps.push(...followUps);
        }
    });

    const thisWeek = upcoming.filter(({ at }) => at <= now + WEEK);
    const bedtimes = bedtime ? bedtimeReminders(thisWeek, bedtime, zone) : [];
    const needsReminder = upcoming.some(repeats);
    const room =
        CAP[platform] - Math.max(SNOOZE_SLOTS, urgent.length) - Number(needsReminder);
    const chosen = firstDay
        .concat(week, weekFollowUps, bedtimes, month)
        .slice(0, Math.max(0, room));

    const plan = urgent.sort(byTime).concat(chosen);
    if (needsReminder) plan.push(openAppReminder(plan, now, zone));
    return plan.slice(0, CAP[platform]).sort(byTime);
};
