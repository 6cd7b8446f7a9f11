import * as v from "valibot";

import {
    between,
    flag,
    id,
    instant,
    latitude,
    longitude,
    orNull,
    whole,
    zone
} from "./fields";

export const STAGES = ["awake", "light", "deep", "rem"];
export const SOUND_TYPES = ["snore", "talk", "noise"];
export const NOTE_MAX = 5000;
export const TAG_MAX = 40;

const score = orNull(whole(0, 100));

export const Sounds = v.object({
    // Live audio, so that a night barely heard never reads as a quiet one.
    heardSec: orNull(whole(0)),
    snoreSec: whole(0),
    talkSec: orNull(whole(0)),
    noiseSec: orNull(whole(0)),
    snoreDb: orNull(between(-200, 200))
});

export const Session = v.object({
    id,
    kind: v.optional(v.picklist(["night", "nap"]), "night"),
    origin: v.optional(v.picklist(["tracked", "manual", "imported"]), "tracked"),
    state: v.picklist(["winding", "tracking", "ringing", "done", "aborted"]),
    start: instant,
    end: orNull(instant),
    // What ended a tracked night: Stop on its alarm, Stop tracking, an alarm that nobody
    // answered, the app being killed, or a whole day passing.
    endedBy: orNull(v.picklist(["alarm", "user", "missed", "killed", "timeout"])),
    zone,
    lat: orNull(latitude),
    lon: orNull(longitude),

    alarmSource: orNull(id),
    plannedWake: orNull(instant),
    firstRingAt: orNull(instant),
    actualWake: orNull(instant),
    snoozes: v.optional(whole(0), 0),

    solarNightStart: orNull(instant),
    solarNightEnd: orNull(instant),
    // Solar midnight ± 4 h stood in for the solar night.
    solarNightFallback: flag(false),

    // When the battery first ran low and the sensors were stopped.
    lowBatteryAt: orNull(instant),

    micUsed: flag(false),
    // Every event, clipped or not; null when nothing listened for them.
    sounds: orNull(Sounds)
});

/** The Session in progress. It has an `end` only for the moment that it takes to file it. */
export const OpenSession = v.object({ ...Session.entries, savingBattery: flag(false) });

export const NightSummary = v.object({
    sessionId: id,
    // "still": no movement sensed; "sparse": too many gaps; "none": never had sensors.
    staging: v.picklist(["staged", "still", "sparse", "none"]),
    // Time in bed.
    durationMin: whole(0),
    asleepMin: orNull(whole(0)),
    latencyMin: orNull(whole(0)),
    awakenings: orNull(whole(0)),
    stageMinutes: orNull(v.object(v.entriesFromList(STAGES, whole(0)))),
    stageAtAlarm: orNull(v.picklist(STAGES)),
    alignment: score,
    recovery: score,
    wakeQuality: score
});

/** A closed Session, with its summary and what the user wrote about it. */
export const Night = v.object({
    ...Session.entries,
    state: v.picklist(["done", "aborted"]),
    end: instant,
    // Time asleep as another app measured it.
    reportedAsleepMin: orNull(whole(0)),
    note: v.optional(v.pipe(v.string(), v.maxLength(NOTE_MAX)), ""),
    tags: v.optional(v.array(v.pipe(v.string(), v.maxLength(TAG_MAX))), []),
    summary: NightSummary
});
