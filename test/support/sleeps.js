import { scoreNight } from "@/utils/energy/scores";
import { range } from "@/utils/numbers";
import { finishNight } from "@/utils/sleep/finishNight";
import { dateToDay, dayToDate } from "@/utils/time/calendar";
import { toIso } from "@/utils/time/units";
import { instantAt } from "@/utils/time/zone";

export const IN_LONDON = { lat: 51.51, lon: -0.13, zone: "Europe/London" };
export const IN_OSLO = { lat: 59.91, lon: 10.75, zone: "Europe/Oslo" };
export const IN_NEW_YORK = { lat: 40.71, lon: -74.01, zone: "America/New_York" };
export const IN_SVALBARD = { lat: 78.22, lon: 15.63, zone: "Arctic/Longyearbyen" };
export const NOWHERE = { lat: null, lon: null };

/** "23:30" as minutes after midnight. */
export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * A Night that ends on a date, from local times such as "23:30-07:00"; in London unless
 * `fields` say otherwise. `fields.summary` stands in for what staging would have found.
 */
export const sleepOn = (date, times, { summary, ...fields } = {}) => {
    const { zone } = { ...IN_LONDON, ...fields };
    const [from, to] = times.split("-").map(minuteOf);
    const day = dateToDay(date);
    const { night } = finishNight({
        ...IN_LONDON,
        id: `${date}-${from}`,
        origin: "manual",
        state: "done",
        start: toIso(instantAt(from < to ? day : day - 1, from, zone)),
        end: toIso(instantAt(day, to, zone)),
        ...fields
    });
    const staged = { ...night, summary: { ...night.summary, ...summary } };
    return { ...staged, summary: { ...staged.summary, ...scoreNight(staged) } };
};

/** The same sleep on `count` dates in a row. */
export const sleepsFrom = (date, count, times, fields) =>
    range(0, count).map((step) =>
        sleepOn(dayToDate(dateToDay(date) + step), times, fields)
    );
