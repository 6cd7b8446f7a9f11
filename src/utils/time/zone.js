import moment from "moment-timezone/moment-timezone";

import zones from "../../../assets/zones.json";
import { DAY, MINUTE, toIso } from "./units";

moment.tz.load(zones);

const FIXED_ZONE = /^(?:UTC|GMT)([+-])(\d\d):?(\d\d)$/;
const rules = new Map();

const loadRule = (zone) => {
    const [, sign, hours, minutes] = FIXED_ZONE.exec(zone) ?? [];
    if (sign) return () => Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE;
    const named = moment.tz.zone(zone);
    return named && ((ms) => 0 - Math.round(named.utcOffset(ms) * MINUTE));
};

const ruleOf = (zone) => {
    if (!rules.has(zone)) rules.set(zone, loadRule(zone));
    return rules.get(zone);
};

/** An IANA name, or a fixed offset such as "UTC+05:30". */
export const isZone = (zone) => typeof zone === "string" && ruleOf(zone) !== null;

export const fixedZone = (offsetMin) =>
    `UTC${offsetMin < 0 ? "-" : "+"}${toIso(Math.abs(offsetMin) * MINUTE).slice(11, 16)}`;

/** Milliseconds that the zone's clocks are ahead of UTC at an instant. */
export const offsetAt = (ms, zone) => {
    const rule = ruleOf(zone);
    if (!rule) throw new RangeError(`Unknown time zone "${zone}"`);
    return rule(ms);
};

export const localDay = (ms, zone) => Math.floor((ms + offsetAt(ms, zone)) / DAY);

/** Whole minutes after local midnight. */
export const localMinute = (ms, zone) =>
    Math.floor(((((ms + offsetAt(ms, zone)) % DAY) + DAY) % DAY) / MINUTE);

/** Minutes after a date's midnight: below 0 or past 1440 on a neighbouring date. */
export const clockMinuteOn = (day, ms, zone) =>
    (ms + offsetAt(ms, zone) - day * DAY) / MINUTE;

/**
 * Every instant at which the zone's clocks show a minute of a day: two when they go back
 * over it. A time that they skip moves forward by the gap.
 */
export const instantsAt = (day, minute, zone) => {
    const wall = day * DAY + Math.round(minute * MINUTE);
    const before = offsetAt(wall - DAY, zone);
    const after = offsetAt(wall + DAY, zone);
    if (before === after) return [wall - before];
    const real = [before, after].filter(
        (offset) => offsetAt(wall - offset, zone) === offset
    );
    return (real.length ? real : [before]).map((offset) => wall - offset);
};

/** The first of `instantsAt`. */
export const instantAt = (day, minute, zone) => instantsAt(day, minute, zone)[0];
