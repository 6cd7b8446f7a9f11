import { clamp } from "@/utils/numbers";
import { hasPlace } from "@/utils/place/coordinates";
import { sunAltitude } from "@/utils/sun/sunAltitude";
import { sunDay } from "@/utils/sun/sunDay";
import { DAY, MINUTE } from "@/utils/time/units";
import { clockMinuteOn, instantAt, offsetAt } from "@/utils/time/zone";

const SEARCH_DAYS = 366;
const LAST_RESORT_MIN = 7 * 60;
const MOST_DEGREES_A_DAY = 0.41;

const toNearestMinute = (ms) => Math.round(ms / MINUTE) * MINUTE;

/** How far the search can step from a day with no sunrise, without passing a season of them. */
const safeStride = (place, day) => {
    const fromPole = 90 - Math.abs(place.lat);
    // Such a season lasts about five days for each degree from the pole.
    const withinSeason = clamp(fromPole * 3, 1, 12);
    // Nearer the pole it is too short for that, but the sun needs time to reach the horizon.
    const degreesOff = Math.abs(sunAltitude(place, day * DAY)) - 2 * fromPole - 1;
    return Math.floor(Math.max(withinSeason, degreesOff / MOST_DEGREES_A_DAY));
};

const searchBack = (place, day, zone) => {
    const rises = (on) => sunDay(place, on, zone).sunrise !== null;
    for (
        let found = day - 1;
        found >= day - SEARCH_DAYS;
        found -= safeStride(place, found)
    ) {
        if (!rises(found)) continue;
        while (rises(found + 1)) found++;
        return found;
    }
    return null;
};

// Days are asked for in runs, and each day of a polar season has the same answer.
let lastSearch = {};

const lastDayWithSunrise = (place, day, zone) => {
    const key = `${place.lat} ${place.lon} ${zone}`;
    const follows = lastSearch.key === key && lastSearch.day === day - 1;
    const found = follows ? lastSearch.found : searchBack(place, day, zone);
    lastSearch = { key, day, found };
    return found !== null && day - found <= SEARCH_DAYS ? found : null;
};

const borrowedSunrise = (place, day, zone) => {
    const last = lastDayWithSunrise(place, day, zone);
    if (last === null) return instantAt(day, LAST_RESORT_MIN, zone);
    const sunrise = toNearestMinute(sunDay(place, last, zone).sunrise);
    return instantAt(day, clockMinuteOn(last, sunrise, zone), zone);
};

const withinLimits = (at, { wakeEarliestMin, wakeLatestMin }, day, zone) => {
    const limit = (minute, none) =>
        minute === null ? none : instantAt(day, minute, zone);
    // Should the limits cross, "never after" wins: it is what gets someone to work.
    const held = clamp(
        at,
        limit(wakeEarliestMin, -Infinity),
        limit(wakeLatestMin, Infinity)
    );
    return { at: held, limited: held === at ? null : held > at ? "earliest" : "latest" };
};

/**
 * When the sunrise alarm rings for a date, or null with no place. `sunrise` is the instant
 * that it follows, borrowed from the last real one when `noSunrise`.
 */
export const sunriseWake = (settings, day, zone) => {
    const { lat, lon, placeZone, homeZone, sunriseOffsetMin } = settings;
    if (!hasPlace(settings)) return null;

    const home = homeZone ?? zone;
    const sunZone = placeZone ?? home;
    const real = sunDay({ lat, lon }, day, sunZone).sunrise;
    const sunrise =
        real === null
            ? borrowedSunrise({ lat, lon }, day, sunZone)
            : toNearestMinute(real);
    const wanted = sunrise + sunriseOffsetMin * MINUTE;
    const { at, limited } = withinLimits(wanted, settings, day, home);

    const keptHomeTime = home !== zone && offsetAt(at, home) !== offsetAt(at, zone);
    return {
        at: keptHomeTime ? instantAt(day, clockMinuteOn(day, at, home), zone) : at,
        sunrise,
        noSunrise: real === null,
        limited,
        keptHomeTime
    };
};
