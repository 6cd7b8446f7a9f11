import { sleptMin } from "@/utils/sleep/sleepDays";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { overlapOf } from "@/utils/sun/solarNight";
import { MINUTE, toMs } from "@/utils/time/units";

export const FULL_RECOVERY_MIN = 480;
const DURATION_POINTS = 60;
const AWAKENING_POINTS = 4;
const SNOOZE_POINTS = 20;
const DEEP_WAKE_POINTS = 30;

/** Null for a night that was saved without a place. */
export const solarWindowOf = ({ solarNightStart, solarNightEnd }) =>
    solarNightStart && solarNightEnd
        ? { start: toMs(solarNightStart), end: toMs(solarNightEnd) }
        : null;

/**
 * The share of the time in bed that fell inside the solar night, or null without a place.
 * `cap` is the most that a sleep this long could score: below 100 on short summer nights.
 */
export const alignmentOf = (night) => {
    const sleep = sleepWindowOf(night);
    const solar = solarWindowOf(night);
    if (!solar || sleep.end <= sleep.start) return null;
    const percent = (span) => Math.round((100 * span) / (sleep.end - sleep.start));
    const shared = Math.max(0, overlapOf(sleep, solar));
    return {
        score: percent(shared),
        cap: Math.min(100, percent(solar.end - solar.start)),
        sharedMin: Math.round(shared / MINUTE),
        solarMin: Math.round((solar.end - solar.start) / MINUTE)
    };
};

/** Points lost to a short sleep, and to awakenings. Without stages, duration decides all. */
export const recoveryCosts = (night) => {
    const awakenings = night.summary.awakenings ?? null;
    const weight = awakenings === null ? 100 : DURATION_POINTS;
    const earned =
        (weight * Math.min(sleptMin(night), FULL_RECOVERY_MIN)) / FULL_RECOVERY_MIN;
    return {
        duration: weight - Math.round(earned),
        awakenings: Math.min(AWAKENING_POINTS * (awakenings ?? 0), 100 - weight)
    };
};

/** Points lost to snoozes, and to an alarm that rang in deep sleep. */
export const wakeCosts = ({ snoozes = 0, summary }) => {
    const deep = summary.stageAtAlarm === "deep" ? DEEP_WAKE_POINTS : 0;
    return { snoozes: Math.min(SNOOZE_POINTS * snoozes, 100 - deep), deep };
};

/** Corrected times can leave the alarm outside the night. They are typed to the minute. */
const wokeToAlarm = (night) => {
    if (!night.actualWake) return false;
    const { start, end } = sleepWindowOf(night);
    const stopped = toMs(night.actualWake);
    const rang = Math.min(toMs(night.firstRingAt ?? night.actualWake), stopped);
    return stopped >= start && rang < end + MINUTE;
};

/** The three scores, 0–100 or null, of a Night whose other summary fields are filled. */
export const scoreNight = (night) => {
    const recovery = recoveryCosts(night);
    const wake = wakeCosts(night);
    return {
        alignment: alignmentOf(night)?.score ?? null,
        recovery: 100 - recovery.duration - recovery.awakenings,
        wakeQuality: wokeToAlarm(night) ? 100 - wake.snoozes - wake.deep : null
    };
};
