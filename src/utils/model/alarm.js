import * as v from "valibot";

import { between, flag, id, instant, orNull, weekdays, whole } from "./fields";

export const LABEL_MAX = 40;
export const SNOOZE_CHOICES = [5, 9, 10];

export const TONE_IDS = ["daybreak", "chimes", "marimba", "birdsong", "harbour", "bugle"];
export const DEFAULT_TONE = "daybreak";
export const SOFT_TONE = "chimes";
export const WIND_DOWN_TONE = "drift";

/** Whether an occurrence's source is the id of a classic alarm. */
export const isClassic = (source) => !["sunrise", "nap", "test"].includes(source);

export const snoozeMin = v.optional(v.picklist(SNOOZE_CHOICES), 9);
export const soundId = v.optional(id, DEFAULT_TONE);

export const Alarm = v.object({
    id: v.pipe(id, v.check(isClassic, "This id is reserved")),
    kind: v.optional(v.literal("classic"), "classic"),
    hour: v.optional(whole(0, 23), 7),
    minute: v.optional(whole(0, 59), 0),
    label: v.optional(v.pipe(v.string(), v.maxLength(LABEL_MAX)), ""),
    repeatDays: v.optional(weekdays, []),
    enabled: flag(true),
    soundId,
    snoozeMin,
    gradual: flag(true),
    notificationIds: v.optional(v.array(v.string()), []),
    createdAt: orNull(instant)
});

export const Sound = v.object({
    id,
    kind: v.picklist(["bundled", "user"]),
    name: v.string(),
    fileUri: v.string(),
    durationSec: between(0, Infinity)
});
