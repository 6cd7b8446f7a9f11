import { instantAt } from "@/utils/time/zone";

import { sunriseWake } from "./sunriseWake";

/** How the sunrise alarm sounds, under the field names of a classic one. */
export const sunriseManner = (settings) => ({
    soundId: settings.sunriseSoundId,
    snoozeMin: settings.sunriseSnoozeMin,
    gradual: settings.sunriseGradual
});

/** Every alarm that is on, classic or sunrise, in one shape. No repeat days is a one-off. */
export const rulesOf = ({ settings, alarms, zone }) => {
    const classics = alarms
        .filter(({ enabled }) => enabled)
        .map((alarm) => ({
            source: alarm.id,
            repeatDays: alarm.repeatDays,
            manner: alarm,
            timeOn: (day) => instantAt(day, alarm.hour * 60 + alarm.minute, zone)
        }));
    const hasPlace = settings.lat !== null && settings.lon !== null;
    if (!settings.sunriseEnabled || !hasPlace) return classics;

    const sunrise = {
        source: "sunrise",
        repeatDays: settings.sunriseRepeatDays,
        manner: sunriseManner(settings),
        timeOn: (day) => sunriseWake(settings, day, zone).at
    };
    return [...classics, sunrise];
};

export const sameClockTime = (a, b) => a.hour === b.hour && a.minute === b.minute;
