import { DAY } from "@/utils/time/units";

import { Refusal, quoted } from "./refusal";
import { wallMs } from "./stamps";

// Places in a stamp's `days`.
const ORDERS = [0, 1, 2];

// Read the wrong way round, a date is about a month out or more.
const isClose = (one, other) => Math.abs(one - other) < 7 * DAY;

const fits = ({ start, end, roughStart }, order) =>
    isClose(wallMs(start, order), wallMs(end, order)) &&
    (!roughStart || isClose(wallMs(start, order), roughStart));

const differs = ({ start, end }, orders) =>
    [start, end].some(
        ({ days }) => days && orders.some((order) => days[order] !== days[orders[0]])
    );

const refusalAt = ({ line, startText }, code) =>
    new Refusal(code, { line, ...quoted(startText) });

/**
 * Whether 03/04 is in April or March, from the whole file: one day past the 12th, or one
 * night that crosses midnight, settles it. Throws a Refusal rather than guess.
 */
export const settleDateOrder = (records) => {
    const doubtful = records.filter((record) => differs(record, ORDERS));
    let possible = ORDERS;
    for (const record of doubtful) {
        const fitting = ORDERS.filter((order) => fits(record, order));
        if (!fitting.length) continue;
        possible = possible.filter((order) => fitting.includes(order));
        if (!possible.length) throw refusalAt(record, "mixedDates");
    }
    const unsettled = doubtful.find((record) => differs(record, possible));
    if (unsettled) throw refusalAt(unsettled, "ambiguousDates");
    return possible[0];
};
