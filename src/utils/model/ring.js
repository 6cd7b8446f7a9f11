import * as v from "valibot";

import { Alarm, snoozeMin, soundId } from "./alarm";
import { between, flag, id, orNull, whole, zone } from "./fields";
import { Settings } from "./settings";

// This is the planner's working state, so its instants stay in epoch milliseconds.
const ms = v.number();
const listOf = (schema) => v.optional(v.array(schema), () => []);

/** All that decides when the sunrise and classic alarms ring. */
export const Setup = v.object({
    zone,
    settings: v.pick(Settings, [
        "lat",
        "lon",
        "placeZone",
        "homeZone",
        "sunriseEnabled",
        "sunriseOffsetMin",
        "sunriseSoundId",
        "sunriseRepeatDays",
        "sunriseSnoozeMin",
        "sunriseGradual",
        "wakeEarliestMin",
        "wakeLatestMin",
        "pausedUntil"
    ]),
    alarms: v.array(v.omit(Alarm, ["kind", "notificationIds", "createdAt"]))
});

/** One alarm on one date. */
const Turn = v.object({ source: id, day: v.number(), at: ms, once: v.boolean() });

export const Occurrence = v.object({
    key: v.string(),
    at: ms,
    sources: v.array(id),
    turns: listOf(Turn),
    labels: listOf(v.string()),
    soundId,
    snoozeMin,
    gradual: flag(true),
    snoozed: flag(false),
    snoozeCount: v.optional(whole(0), 0)
});

export const Ring = v.object({
    // The setup in force since `at`. What has fallen due is judged by it, never by a later
    // edit. Null while no alarm is on.
    basis: orNull(v.object({ at: ms, setup: Setup })),
    // Turns that have rung, or are skipped (`rangAt` null), and so stay silent `until`.
    closed: listOf(v.object({ ...Turn.entries, until: ms, rangAt: orNull(ms) })),
    // Snoozes, the nap and the test: fixed instants that belong to no date.
    timers: listOf(Occurrence),
    active: orNull(v.object({ occurrence: Occurrence, startedAt: ms })),
    // The key parts of the latest rings that are over, so that none comes back.
    finished: listOf(v.string()),
    missed: orNull(Occurrence),
    trackFailure: orNull(v.picklist(["missing", "unplayable"])),
    // The media volume to put back, kept here in case the app is killed while it rings.
    volumeBefore: orNull(between(0, 1))
});
