import { strToU8 } from "fflate";
import Papa from "papaparse";

import { dayToDate } from "@/utils/time/calendar";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import { UNREADABLE_LETTER } from "../fileText";
import { inSlices } from "../slices";
import { COLUMNS } from "./eastsillColumns";

// An apostrophe in front keeps such a cell text. One that the user typed gets another, so
// that taking one off again is always right.
const FORMULA = /^'*[=+\-@＝＋－＠]/;
// Without it, Excel reads the file in a legacy code page.
const BYTE_ORDER_MARK = "\uFEFF";
const ROWS_PER_SLICE = 25;

const toLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

const unguard = (cell) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

const toCells = (night) => {
    const { summary, sounds, zone } = night;
    const groups = { summary, sounds, stageMinutes: summary.stageMinutes };
    const derived = {
        date: dayToDate(localDay(toMs(night.end), zone)),
        asleepMin: summary.asleepMin ?? night.reportedAsleepMin
    };
    return COLUMNS.map(({ group, field, write }) => {
        const value =
            (group ? groups[group]?.[field] : (night[field] ?? derived[field])) ?? null;
        return value === null ? null : write(value, zone);
    });
};

/** The nights as a spreadsheet, a row each. */
export const writeCsv = async (nights, onProgress) => {
    const lines = [BYTE_ORDER_MARK, toLines([COLUMNS.map(({ title }) => title)])];
    const write = (from, to) => lines.push(toLines(nights.slice(from, to).map(toCells)));
    await inSlices(nights.length, ROWS_PER_SLICE, write, onProgress);
    // A letter that is already lost would get its row refused on the way back in.
    return strToU8(lines.join("").replaceAll(UNREADABLE_LETTER, "?"));
};

// The others are read as in every format.
const OWN_COLUMNS = COLUMNS.filter(
    ({ field }) => !["date", "start", "end", "zone"].includes(field)
);

export const eastsill = {
    name: "Eastsill",
    columns: Object.fromEntries(COLUMNS.map(({ field, title }) => [field, [title]])),
    marks: ["Time in bed (min)", "Night id"],
    read: (row) => {
        const values = {};
        for (const { group, field, read } of OWN_COLUMNS) {
            if (!row[field]) continue;
            (group ? (values[group] ??= {}) : values)[field] = read(unguard(row[field]));
        }
        const { id, note, tags, summary, stageMinutes, asleepMin, ...fields } = values;
        const own = { ...fields, summary: { ...summary, stageMinutes } };
        if (stageMinutes) own.summary.asleepMin = asleepMin;
        else own.reportedAsleepMin = asleepMin;
        return { id, zone: row.zone, note, tags, own };
    }
};
