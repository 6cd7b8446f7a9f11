import { HOUR } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import { sunDay } from "./sunDay";

export const AFTER_SUNSET = 2 * HOUR;
const AROUND_MIDNIGHT = 4 * HOUR;

// Dates in the place's nautical zone hold exactly one noon each, wherever the device is.
const nauticalZone = (lon) =>
    `Etc/GMT${lon > 0 ? "-" : "+"}${Math.round(Math.abs(lon) / 15)}`;

const nightBetween = (evening, morning) => {
    if (evening.sunset !== null && morning.sunrise !== null) {
        const start = evening.sunset + AFTER_SUNSET;
        if (start < morning.sunrise)
            return { start, end: morning.sunrise, fallback: false };
    }
    const midnight = Math.round((evening.noon + morning.noon) / 2);
    return {
        start: midnight - AROUND_MIDNIGHT,
        end: midnight + AROUND_MIDNIGHT,
        fallback: true
    };
};

/** The time that two spans share; negative for the gap between spans that do not meet. */
export const overlapOf = (a, b) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

/**
 * The solar night (sunset + 2 h to sunrise) that a sleep overlaps most, or else lies
 * nearest to. Where there is none, solar midnight ± 4 h stands in as a `fallback`.
 */
export const solarNightFor = (place, start, end) => {
    const sleep = { start, end };
    const zone = nauticalZone(place.lon);
    // Noon is within an hour of 12:00 there, so this date's comes before the sleep.
    let day = localDay(start - 13 * HOUR, zone);
    let evening = sunDay(place, day, zone);
    let best = null;
    do {
        const morning = sunDay(place, ++day, zone);
        const night = nightBetween(evening, morning);
        if (!best || overlapOf(night, sleep) > overlapOf(best, sleep)) best = night;
        evening = morning;
    } while (evening.noon < end);
    return best;
};
