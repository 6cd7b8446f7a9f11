import { DAY } from "@/utils/time/units";

import { Refusal, quoted } from "./refusal";
import { wallMs } from "./stamps";

const ORDERS = ["dayFirst", "monthFirst"];

// Read the wrong way round, a date is about a month out or more.
const isClose = (one, other) => Math.abs(one - other) < 7 * DAY;

const fits = ({ start, end, roughStart }, order) =>
    isClose(wallMs(start, order), wallMs(end, order)) &&
    (!roughStart || isClose(wallMs(start, order), roughStart));

const hasTwoReadings = ({ start, end }) =>
    start.dayFirst !== start.monthFirst || end.dayFirst !== end.monthFirst;

/**
 * Whether 03/04 is in April or March, from the whole file: one day past the 12th, or one
 * night that crosses midnight, settles it. Throws a Refusal rather than guess.
 */
export const settleDateOrder = (records) => {
    const proven = new Set();
    let doubtful = null;
    for (const record of records.filter(hasTwoReadings)) {
        const fitting = ORDERS.filter((order) => fits(record, order));
        if (fitting.length === 1) proven.add(fitting[0]);
        else doubtful ??= record;
        if (proven.size > 1) {
            doubtful = record;
            break;
        }
    }
    if (proven.size === 1 || !doubtful) return [...proven][0] ?? ORDERS[0];
    throw new Refusal(proven.size ? "mixedDates" : "ambiguousDates", {
        line: doubtful.line,
        ...quoted(doubtful.startText)
    });
};
