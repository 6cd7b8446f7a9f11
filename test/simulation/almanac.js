// The oracle's own calendar. It shares no code with the app, and takes its zones from Intl.
import { getTimes } from "suncalc";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const remembering = (compute) => {
    const known = new Map();
    return (...args) => {
        const key = args.join();
        if (!known.has(key)) known.set(key, compute(...args));
        return known.get(key);
    };
};

const formatIn = remembering(
    (timeZone) =>
        new Intl.DateTimeFormat("sv", {
            timeZone,
            dateStyle: "short",
            timeStyle: "medium"
        })
);

/** What a zone's clocks show, as if that were UTC. */
const wall = (ms, zone) => Date.parse(`${formatIn(zone).format(ms).replace(" ", "T")}Z`);

export const dayIn = (ms, zone) => Math.floor(wall(ms, zone) / DAY);

/** The first time that clocks show this, or would have had they not been put forward. */
export const whenClocksShow = remembering((shown, zone) => {
    const [early, late] = [shown - DAY, shown + DAY].map(
        (near) => shown - (wall(near, zone) - near)
    );
    return [early, late].find((ms) => wall(ms, zone) === shown) ?? early;
});

const realSunrise = remembering((lat, lon, zone, day) => {
    const { sunrise } = getTimes(
        new Date(whenClocksShow(day * DAY + 12 * HOUR, zone)),
        lat,
        lon
    );
    return sunrise ? Math.round(sunrise / MINUTE) * MINUTE : null;
});

const sunriseOrLast = ({ lat, lon, homeZone }, day) => {
    let back = 0;
    while (realSunrise(lat, lon, homeZone, day - back) === null) back++;
    const found = realSunrise(lat, lon, homeZone, day - back);
    return back ? whenClocksShow(wall(found, homeZone) + back * DAY, homeZone) : found;
};

export const sunriseAlarmTime = (settings, day, zone) => {
    const { homeZone, sunriseOffsetMin, wakeEarliestMin, wakeLatestMin } = settings;
    const atHome = (minute) => whenClocksShow(day * DAY + minute * MINUTE, homeZone);
    let at = sunriseOrLast(settings, day) + sunriseOffsetMin * MINUTE;
    if (wakeEarliestMin !== null) at = Math.max(at, atHome(wakeEarliestMin));
    if (wakeLatestMin !== null) at = Math.min(at, atHome(wakeLatestMin));
    return wall(at, zone) === wall(at, homeZone)
        ? at
        : whenClocksShow(wall(at, homeZone), zone);
};
