import { eachRow, splitLine } from "./csvRows";
import { eastsill } from "./formats/eastsill";
import { pleesTracker } from "./formats/pleesTracker";
import { sleepAsAndroid } from "./formats/sleepAsAndroid";
import { sleepCycle } from "./formats/sleepCycle";
import { Refusal, tryRecord } from "./refusal";
import { readStamp } from "./stamps";

// A header fits a format if it has the start and end `columns` and one of its `marks`.
const FORMATS = [eastsill, sleepAsAndroid, sleepCycle, pleesTracker];
const DELIMITERS = [",", ";", "\t", "|"];
const HEAD_CHARS = 64 * 1024;
const HEAD_LINES = 50;
const RECORDS_MAX = 50_000;

const plain = (title) => title.toLowerCase().replace(/[^a-z]/g, "");

/** `{ format, places }` if the cells are a header: where each column is, or -1. */
const readHeader = (cells) => {
    const titles = cells.map(plain);
    const find = (names) => Math.max(...names.map((name) => titles.indexOf(plain(name))));
    const format = FORMATS.find(({ columns, marks }) =>
        [columns.start, columns.end, marks].every((names) => find(names) >= 0)
    );
    if (!format) return null;
    const places = Object.entries(format.columns).map(([key, names]) => [
        key,
        find(names)
    ]);
    return { format, places, cells };
};

const repeats = (header, cells) =>
    header.places.every(
        ([, place]) => place >= 0 && cells[place] === header.cells[place]
    );

const findDelimiter = (text) => {
    const lines = text.slice(0, HEAD_CHARS).split("\n");
    const filled = lines.filter((line) => line.trim());
    for (const line of filled.slice(0, HEAD_LINES)) {
        const found = DELIMITERS.find((mark) => readHeader(splitLine(line, mark)));
        if (found) return found;
    }
    throw new Refusal(filled.length ? "unknownFormat" : "empty");
};

const pickCells = ({ places }, cells) => {
    const row = {};
    for (const [key, place] of places) row[key] = cells[place]?.trim() ?? "";
    return row;
};

/**
 * Recognises an export and reads it into `{ source, records, refused }`. A record is its
 * line, the stamps of its start and end, and whatever else its format's `read` gives.
 */
export const readRecords = async (fileText, onProgress) => {
    const text = fileText.replace(/\r\n?/g, "\n");
    const records = [];
    const refused = [];
    let header = null;

    const visit = (cells, line) => {
        if (!cells.some((cell) => cell.trim()) || (header && repeats(header, cells)))
            return;
        const row = header && pickCells(header, cells);
        if (header?.format.isFiller?.(row)) return;
        const nextHeader = row && /\d/.test(row.start) ? null : readHeader(cells);
        header = nextHeader ?? header;
        if (nextHeader || !row) return;

        if (records.length + refused.length === RECORDS_MAX) {
            throw new Refusal("tooManyRecords", { limit: RECORDS_MAX });
        }
        tryRecord(line, refused, () =>
            records.push({
                line,
                startText: row.start,
                start: readStamp(row.start),
                end: readStamp(row.end),
                ...header.format.read(row)
            })
        );
    };

    await eachRow(text, findDelimiter(text), visit, onProgress);
    if (!header) throw new Refusal("unknownFormat");
    return { source: header.format.name, records, refused };
};
