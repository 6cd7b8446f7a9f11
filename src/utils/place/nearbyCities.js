import { offsetAt } from "@/utils/time/zone";

import { allCities } from "./cities";
import { distanceKm } from "./distance";

// The list is sparse, so the nearest city can lie across a border from a place.
const BORDER_DOUBT_KM = 300;

const byDistanceFrom = (place) =>
    allCities()
        .map((city) => ({ city, km: distanceKm(place, city) }))
        .sort((a, b) => a.km - b.km);

const showsTimeOf = (city, zone, now) => offsetAt(now, city.zone) === offsetAt(now, zone);

/** The nearest city's name, or "" when none is within reach. Nothing goes online. */
export const nameNear = (place, reachKm) => {
    const [{ city, km }] = byDistanceFrom(place);
    return km <= reachKm ? city.name : "";
};

/** A place's time zone: the device's if that suits it, else the nearest city's. */
export const zoneAt = (place, deviceZone, now) => {
    const cities = byDistanceFrom(place);
    const suits = cities.some(
        ({ city, km }) =>
            km <= cities[0].km + BORDER_DOUBT_KM && showsTimeOf(city, deviceZone, now)
    );
    return suits ? deviceZone : cities[0].city.zone;
};

/**
 * A zone's cities, largest first. For a name that no city has, such as the older
 * "Asia/Calcutta", those whose clocks show the same time.
 */
export const citiesInZone = (zone, now) => {
    const own = allCities().filter((city) => city.zone === zone);
    return own.length ? own : allCities().filter((city) => showsTimeOf(city, zone, now));
};
