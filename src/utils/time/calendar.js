import { DAY, DAY_MIN, toIso } from "./units";

// A "day" is a calendar date, counted from 1970-01-01. Adding 1 steps by date, not 24 h.

/** "2027-06-21" */
export const dayToDate = (day) => toIso(day * DAY).slice(0, 10);
export const dateToDay = (date) => Date.parse(`${date}T00:00:00Z`) / DAY;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** 0 is Sunday. */
export const weekdayOf = (day) => (((day + 4) % 7) + 7) % 7;

/** Brings any number of minutes onto the clock face, from 0 up to 1440. */
export const wrapMinute = (minute) => ((minute % DAY_MIN) + DAY_MIN) % DAY_MIN;
