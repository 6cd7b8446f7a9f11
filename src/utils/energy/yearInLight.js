import moment from "moment";

import { range } from "@/utils/numbers";
import { hasPlace } from "@/utils/place/coordinates";
import { recentSleepDays } from "@/utils/sleep/sleepDays";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { sunAltitude } from "@/utils/sun/sunAltitude";
import { sunDay } from "@/utils/sun/sunDay";
import { DAY, DAY_MIN } from "@/utils/time/units";
import { clockMinuteOn } from "@/utils/time/zone";

// A column runs from noon to noon. Its times count minutes from its date's midnight.
export const NOON_MIN = DAY_MIN / 2;

/** The first days of twelve months ending `yearsBack` years ago, and of the month after. */
export const monthsOfYear = (today, yearsBack) => {
    const month = moment.utc(today * DAY).startOf("month");
    return range(-11, 2).map(
        (step) => month.clone().add(step - 12 * yearsBack, "months") / DAY
    );
};

/** A sun that stays up "sets" and "rises" at midnight; one that stays down, at noon. */
const polarHalfDay = (place, noon) => (sunAltitude(place, noon) > 0 ? DAY / 2 : 0);

const darknessOn = (day, { place, zone }) => {
    const evening = sunDay(place, day - 1, zone);
    const morning = sunDay(place, day, zone);
    const sunset = evening.sunset ?? evening.noon + polarHalfDay(place, evening.noon);
    const sunrise = morning.sunrise ?? morning.noon - polarHalfDay(place, morning.noon);
    const from = clockMinuteOn(day, sunset, zone);
    const to = Math.max(from, clockMinuteOn(day, sunrise, zone));
    return { day, from, to, polar: evening.sunset === null || morning.sunrise === null };
};

/** A sleep that runs through noon goes on in the next column. */
const barsOf = (night, day) => {
    const { start, end } = sleepWindowOf(night);
    const from = clockMinuteOn(day, start, night.zone);
    const to = clockMinuteOn(day, end, night.zone);
    const bars = [];
    for (let step = -1; step <= 1; step++) {
        const bar = {
            day: day + step,
            from: Math.max(from - step * DAY_MIN, -NOON_MIN),
            to: Math.min(to - step * DAY_MIN, NOON_MIN)
        };
        if (bar.from < bar.to) bars.push(bar);
    }
    return bars;
};

const whereabouts = ({ main }) => ({ place: main, zone: main.zone });

/**
 * Every sleep from `firstDay` to `lastDay` as bars, and each date's `darkness` from sunset
 * to sunrise where it was slept. An untracked date takes the place of the next tracked
 * one, or `home` (`{ place, zone }`). With no place at all there is no darkness.
 */
export const yearInLight = (sleepDays, { firstDay, lastDay, home }) => {
    const shown = recentSleepDays(sleepDays, lastDay, lastDay - firstDay + 1);
    const bars = shown
        .flatMap(({ day, sleeps }) => sleeps.flatMap((night) => barsOf(night, day)))
        .filter(({ day }) => day >= firstDay && day <= lastDay);

    const placed = sleepDays.filter(({ main }) => hasPlace(main));
    if (!home.place && !placed.length)
        return { nights: shown.length, bars, darkness: [] };
    const latest = home.place ? home : whereabouts(placed[placed.length - 1]);
    let next = 0;
    const darkness = range(firstDay, lastDay + 1).map((day) => {
        while (next < placed.length && placed[next].day < day) next++;
        return darknessOn(day, next < placed.length ? whereabouts(placed[next]) : latest);
    });
    return { nights: shown.length, bars, darkness };
};
