import { TONE_IDS, isClassic } from "@/utils/model/alarm";

import { canSnooze, isTest } from "./occurrence";

/** What an occurrence is called: its labels, or else the kind of alarm that it is. */
export const nameOf = (t, { labels, sources }) => {
    const kinds = sources.filter((source) => !isClassic(source));
    const names = [...labels, ...kinds.map((kind) => t(`ring.sources.${kind}`))];
    return names.length ? names.join(" · ") : t("ring.sources.classic");
};

const alarmText = (t, kind, occurrence) => {
    const stage =
        kind === "ring" ? (occurrence.snoozed ? "snoozed" : "first") : "followUp";
    return {
        title: nameOf(t, occurrence),
        body: t(`ring.notification.${isTest(occurrence) ? "test" : stage}`)
    };
};

const quietText = (t, format, kind, wakeAt) =>
    kind === "reminder"
        ? { title: t("ring.reminder.title"), body: t("ring.reminder.body") }
        : {
              title: t("ring.bedtime.title"),
              body: t("ring.bedtime.body", { time: format.time(wakeAt) })
          };

/** Turns a plan into the Scheduler's items, `{ at, soundId, payload }`. */
export const wordPlan = (plan, t, format) => {
    // Hundreds of notifications share a few texts, and translating is the slow part.
    const texts = new Map();

    return plan.map(({ at, kind, occurrence, wakeAt }) => {
        if (kind === "reminder" || kind === "bedtime") {
            return {
                at,
                soundId: null,
                payload: { kind, ...quietText(t, format, kind, wakeAt) }
            };
        }
        const key = `${kind} ${occurrence.snoozed} ${occurrence.sources}`;
        if (!texts.has(key)) texts.set(key, alarmText(t, kind, occurrence));
        const { title, body } = texts.get(key);
        const payload = {
            kind,
            title,
            body,
            canSnooze: canSnooze(occurrence),
            occurrence
        };
        return { at, soundId: occurrence.soundId, payload };
    });
};

/** The names of the notifications' buttons and channels. */
export const schedulerLabels = (t) => ({
    snooze: t("ring.snooze"),
    stop: t("ring.stop"),
    reminders: t("ring.remindersChannel"),
    tones: Object.fromEntries(TONE_IDS.map((id) => [id, t(`alarm.tones.${id}`)]))
});
