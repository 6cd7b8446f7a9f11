import * as v from "valibot";

import { EVERY_DAY } from "@/utils/time/calendar";
import { DAY_MIN } from "@/utils/time/units";

import { snoozeMin, soundId } from "./alarm";
import { date, flag, latitude, longitude, orNull, weekdays, whole, zone } from "./fields";

export const GOALS = ["gentle", "early", "consistent"];
export const OFFSET_MAX_MIN = 120;
export const OFFSET_STEP_MIN = 5;
export const WIND_DOWN_CHOICES = [0, 10, 20, 30];
export const SMART_WAKE_CHOICES = [0, 10, 20, 30];
export const SLEEP_NEED_RANGE_MIN = [4 * 60, 12 * 60];

export const Settings = v.object({
    lat: orNull(latitude),
    lon: orNull(longitude),
    placeName: v.optional(v.string(), ""),
    locationSource: v.optional(v.picklist(["gps", "manual"]), "manual"),
    // The place's own zone.
    placeZone: orNull(zone),
    // The device's zone when the place was last chosen or confirmed. Any other means travel.
    homeZone: orNull(zone),

    sunriseEnabled: flag(false),
    sunriseOffsetMin: v.optional(whole(-OFFSET_MAX_MIN, OFFSET_MAX_MIN), 0),
    sunriseSoundId: soundId,
    sunriseRepeatDays: v.optional(weekdays, EVERY_DAY),
    sunriseSnoozeMin: snoozeMin,
    sunriseGradual: flag(true),
    wakeEarliestMin: orNull(whole(0, DAY_MIN - 1)),
    wakeLatestMin: orNull(whole(0, DAY_MIN - 1)),
    limitsDeclined: flag(false),
    pausedUntil: orNull(date),
    alarmAdviceSeen: flag(false),

    windDownMin: v.optional(v.picklist(WIND_DOWN_CHOICES), 10),
    smartWakeMin: v.optional(v.picklist(SMART_WAKE_CHOICES), 0),
    dawnLight: flag(true),
    soundDetectionEnabled: flag(true),
    sleepNeedMin: v.optional(whole(...SLEEP_NEED_RANGE_MIN), 8 * 60),
    bedtimeReminder: flag(false),
    // Mornings off work, which social jet lag is measured against.
    freeDays: v.optional(weekdays, [0, 6]),

    goal: v.optional(v.picklist(GOALS), "gentle"),
    onboarded: flag(false),
    // Empty follows the device.
    language: v.optional(v.string(), "")
});
