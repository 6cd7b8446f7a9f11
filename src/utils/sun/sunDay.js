import { times as crossings, getTimes } from "suncalc";

import { instantAt } from "@/utils/time/zone";

// suncalc solves each row of this list. Sunrise is the first, and the twilights go unused.
crossings.splice(1);

// Plans, year curves and imports ask for the same days at one place, again and again.
const MAX_REMEMBERED = 2048;
const remembered = new Map();

const solve = (lat, lon, day, zone) => {
    // Asked at midday and without a UTC offset, suncalc answers for one solar day. With
    // the offset it would pair a June sunrise in Reykjavik with the sunset before it.
    const times = getTimes(new Date(instantAt(day, 12 * 60, zone)), lat, lon);
    return {
        sunrise: times.sunrise?.getTime() ?? null,
        sunset: times.sunset?.getTime() ?? null,
        noon: times.solarNoon.getTime()
    };
};

/**
 * The solar noon on a local date, with the sunrise before it and the sunset after it.
 * Either can fall on another date, and is null when the sun does not cross the horizon.
 */
export const sunDay = ({ lat, lon }, day, zone) => {
    const known = remembered.get(day);
    if (known && known.lat === lat && known.lon === lon && known.zone === zone)
        return known.sun;
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    const sun = solve(lat, lon, day, zone);
    remembered.set(day, { lat, lon, zone, sun });
    return sun;
};
