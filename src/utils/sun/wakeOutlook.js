import { sunriseWake } from "@/utils/alarms/sunriseWake";
import { range } from "@/utils/numbers";
import { dateToDay, dayToDate, weekdayOf } from "@/utils/time/calendar";
import { clockMinuteOn, localDay } from "@/utils/time/zone";

import { sunDay } from "./sunDay";

const MONTH_DAYS = 30;
const TOO_EARLY_MIN = 5 * 60;
const TOO_LATE_MIN = 9 * 60;

/** The first `sunriseWake` still to come, on one of the repeat days if there are any. */
export const nextWake = (settings, now, zone) => {
    const { sunriseRepeatDays: days } = settings;
    // A far place or an offset can carry a wake time well past its own date.
    for (let day = localDay(now, zone) - 2; ; day++) {
        const wake = sunriseWake(settings, day, zone);
        if (wake.at > now && (!days.length || days.includes(weekdayOf(day)))) return wake;
    }
};

/** `{ day, wakeMin, sunriseMin }` for each coming day; `sunriseMin` is null with no sunrise. */
export const wakeDays = (settings, today, count, zone) =>
    range(today, today + count).map((day) => {
        const { at, sunrise, noSunrise } = sunriseWake(settings, day, zone);
        return {
            day,
            wakeMin: clockMinuteOn(day, at, zone),
            sunriseMin: noSunrise ? null : clockMinuteOn(day, sunrise, zone)
        };
    });

/** Of some `wakeDays`, the first with the earliest wake time and the first with the latest. */
export const wakeExtremes = (days) => ({
    earliest: days.reduce((best, day) => (day.wakeMin < best.wakeMin ? day : best)),
    latest: days.reduce((best, day) => (day.wakeMin > best.wakeMin ? day : best))
});

/** The coming month's worst wake time that no limit holds, as `{ kind, wakeMin }`, or null. */
export const awkwardWake = (settings, today, zone) => {
    const { earliest, latest } = wakeExtremes(
        wakeDays(settings, today, MONTH_DAYS, zone)
    );
    if (settings.wakeEarliestMin === null && earliest.wakeMin < TOO_EARLY_MIN) {
        return { kind: "early", wakeMin: earliest.wakeMin };
    }
    if (settings.wakeLatestMin === null && latest.wakeMin > TOO_LATE_MIN) {
        return { kind: "late", wakeMin: latest.wakeMin };
    }
    return null;
};

/** Whether a place has days with no sunrise. If it has any, a solstice is one. */
export const isPolar = (place, today, zone) => {
    const year = dayToDate(today).slice(0, 4);
    return ["06-21", "12-21"].some(
        (date) => sunDay(place, dateToDay(`${year}-${date}`), zone).sunrise === null
    );
};
