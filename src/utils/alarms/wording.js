import { TONE_IDS, isClassic } from "@/utils/model/alarm";

import { canSnooze, isTest } from "./occurrence";

/** What an occurrence is called: its labels, or else the kind of alarm that it is. */
export const nameOf = (t, { labels, sources }) => {
    const kinds = sources.filter((source) => !isClassic(source));
    const names = [...labels, ...kinds.map((kind) => t(`ring.sources.${kind}`))];
    return names.length ? names.join(" · ") : t("ring.sources.classic");
};

const stageOf = (kind, occurrence) => {
    if (isTest(occurrence)) return "test";
    return kind === "follow-up" ? "followUp" : occurrence.snoozed ? "snoozed" : "first";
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
    const [titles, bodies] = [Object.create(null), {}];

    return plan.map(({ at, kind, occurrence, wakeAt }) => {
        if (kind === "reminder" || kind === "bedtime") {
            return {
                at,
                soundId: null,
                payload: { kind, ...quietText(t, format, kind, wakeAt) }
            };
        }
        const stage = stageOf(kind, occurrence);
        const title = (titles[
            occurrence.snoozed ? occurrence.key : occurrence.sources
        ] ??= nameOf(t, occurrence));
        const body = (bodies[stage] ??= t(`ring.notification.${stage}`));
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
