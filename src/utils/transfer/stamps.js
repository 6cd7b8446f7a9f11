import { lruMemoize } from "@reduxjs/toolkit";

import { DAY, DAY_MIN, MINUTE } from "@/utils/time/units";

import { plainDigits, readNumber } from "./cells";
import { Refusal, quoted } from "./refusal";

// A stamp is what a cell says of a moment: `{ ms }`, or a clock reading
// `{ days, minute, offsetMin }`. `days` has the date read in each of three orders: day, month
// and year first. They differ for the likes of 03/04/2026, and are null where it cannot be.

const STAMP_MAX_CHARS = 60;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const CLOCK =
    /^(.+?)(?:t|,? at |,? |,)(\d\d?)[:.](\d\d)(?:[:.](\d\d(?:[.,]\d+)?))? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?$/;
const NO_VALUE = /^[-–—]?$/;
const ODD_SPACE = /\s\s+|[^\S ]/g;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const DATE_PARTS = /\d+|[a-z]{3,}/g;
// With fewer than eight digits left, epoch milliseconds are minutes or hours out.
const ROUNDED = /^\d([.,]\d{0,6})?e\+?\d+$/;

// Spreadsheets count days from 30 December 1899.
const SERIAL_1970 = 25569;
const SERIAL_MAX = 100_000;
const EPOCH_MAX = Date.UTC(9999, 0);

const toDay = (year, month, date) => {
    if (!/^(\d\d){1,2}$/.test(year)) return null;
    const century = year.length === 4 ? 0 : year < 69 ? 2000 : 1900;
    const at = new Date(Date.UTC(century + Number(year), month - 1, date));
    const isReal = at.getUTCMonth() === month - 1 && at.getUTCDate() === Number(date);
    return isReal ? at.getTime() / DAY : null;
};

const monthNamed = (word) => MONTHS.indexOf(word.slice(0, 3)) + 1;

const inAnyOrder = (day) => [day, day, day];

const readDays = (text) => {
    const parts = text.replace(WEEKDAY, "").match(DATE_PARTS);
    if (parts?.length !== 3) return inAnyOrder(null);
    const [first, second, third] = parts;
    if (monthNamed(first)) return inAnyOrder(toDay(third, monthNamed(first), second));
    if (first.length === 4)
        return inAnyOrder(toDay(first, monthNamed(second) || second, third));
    if (monthNamed(second)) return inAnyOrder(toDay(third, monthNamed(second), first));
    // No country puts the month first in a date with dots.
    if (text.includes(".")) return inAnyOrder(toDay(third, second, first));
    // Sleep Cycle writes some dates as 26-08-25.
    const yearFirst = text.includes("-") ? toDay(first, second, third) : null;
    return [toDay(third, second, first), toDay(third, first, second), yearFirst];
};

// A row's times share a date or two, with each other and with the next row's.
const readDaysOnce = lruMemoize(readDays, { maxSize: 3 });

const fromClock = (match) => {
    const [, date, hours, minutes, fullSeconds = "0", half, utc, sign, ...ahead] = match;
    const days = readDaysOnce(date);
    const seconds = Number(fullSeconds.replace(",", "."));
    const hour = half ? (hours % 12) + (half === "p" ? 12 : 0) : Number(hours);
    const minute = hour * 60 + Number(minutes) + seconds / 60;
    const offset = sign
        ? Number(`${sign}1`) * (ahead[0] * 60 + Number(ahead[1] ?? 0))
        : 0;
    const isReal =
        days.some((day) => day !== null) &&
        !(half && hours > 12) &&
        Math.max(minutes, seconds) < 60 &&
        minute <= DAY_MIN &&
        Math.abs(offset) <= 14 * 60;
    return isReal ? { days, minute, offsetMin: sign || utc ? offset : null } : null;
};

const fromNumber = (number) => {
    if (number === null || Math.abs(number) > EPOCH_MAX) return null;
    if (number < SERIAL_1970 - 1 || number > SERIAL_MAX)
        return { ms: Math.round(number) };
    const day = Math.floor(number) - SERIAL_1970;
    const minute = Math.round((number % 1) * DAY_MIN * 60) / 60;
    return { days: inAnyOrder(day), minute, offsetMin: null };
};

/** Reads a date and time as apps and spreadsheets spell them, or throws a Refusal. */
export const readStamp = (cell) => {
    if (NO_VALUE.test(cell)) throw new Refusal("missingTime");
    const text = plainDigits(cell.slice(0, STAMP_MAX_CHARS))
        .toLowerCase()
        .replace(ODD_SPACE, " ");
    if (ROUNDED.test(text)) throw new Refusal("roundedTime", quoted(cell));
    const clock = CLOCK.exec(text);
    const stamp = clock ? fromClock(clock) : fromNumber(readNumber(text));
    if (!stamp) throw new Refusal("unreadableTime", quoted(cell));
    return stamp;
};

/** A clock reading as if it were UTC; NaN where the date cannot be read in that order. */
export const wallMs = (stamp, order = 0) =>
    stamp.ms ?? (stamp.days[order] ?? NaN) * DAY + Math.round(stamp.minute * MINUTE);
