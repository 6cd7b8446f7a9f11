import { hasPlace } from "@/utils/place/coordinates";
import { DAY, MINUTE } from "@/utils/time/units";
import { instantAt, offsetAt } from "@/utils/time/zone";

import { sunriseWake } from "./sunriseWake";

/** How the sunrise alarm sounds, under the field names of a classic one. */
export const sunriseManner = (settings) => ({
    soundId: settings.sunriseSoundId,
    snoozeMin: settings.sunriseSnoozeMin,
    gradual: settings.sunriseGradual
});

/** `instantAt` for many alarms: on a date with no clock change, they count from midnight. */
const wallClock = (zone) => {
    const midnights = new Map();
    return (day, minute) => {
        if (!midnights.has(day)) {
            const [before, after] = [day - 1, day + 2].map((on) =>
                offsetAt(on * DAY, zone)
            );
            midnights.set(day, before === after ? day * DAY - before : null);
        }
        const midnight = midnights.get(day);
        return midnight === null
            ? instantAt(day, minute, zone)
            : midnight + minute * MINUTE;
    };
};

/** Every alarm that is on, classic or sunrise, in one shape. No repeat days is a one-off. */
export const rulesOf = ({ settings, alarms, zone }) => {
    const timeAt = wallClock(zone);
    const classics = alarms
        .filter(({ enabled }) => enabled)
        .map((alarm) => ({
            source: alarm.id,
            repeatDays: alarm.repeatDays,
            manner: alarm,
            timeOn: (day) => timeAt(day, alarm.hour * 60 + alarm.minute)
        }));
    if (!settings.sunriseEnabled || !hasPlace(settings)) return classics;

    const sunrise = {
        source: "sunrise",
        repeatDays: settings.sunriseRepeatDays,
        manner: sunriseManner(settings),
        timeOn: (day) => sunriseWake(settings, day, zone).at
    };
    return [...classics, sunrise];
};

export const sameClockTime = (a, b) => a.hour === b.hour && a.minute === b.minute;
