import { splitLine } from "./csvRows";
import { eastsill } from "./formats/eastsill";
import { pleesTracker } from "./formats/pleesTracker";
import { sleepAsAndroid } from "./formats/sleepAsAndroid";
import { sleepCycle } from "./formats/sleepCycle";
import { Refusal } from "./refusal";

// A header fits a format if it has the start and end `columns` and one of its `marks`.
const FORMATS = [eastsill, sleepAsAndroid, sleepCycle, pleesTracker];
const DELIMITERS = [",", ";", "\t", "|"];
const HEAD_CHARS = 64 * 1024;
const HEAD_LINES = 50;

const plain = (title) => title.toLowerCase().replace(/[^a-z]/g, "");

/** `{ format, places }` if the cells are a header: where each column is, or -1. */
export const readHeader = (cells) => {
    const titles = cells.map(plain);
    const find = (names) => Math.max(...names.map((name) => titles.indexOf(plain(name))));
    const format = FORMATS.find(({ columns, marks }) =>
        [columns.start, columns.end, marks].every((names) => find(names) >= 0)
    );
    if (!format) return null;
    const places = Object.entries(format.columns).map(([key, names]) => ({
        key,
        place: find(names)
    }));
    return { format, places, cells };
};

export const repeats = (header, cells) =>
    header.places.every(
        ({ place }) => place >= 0 && cells[place] === header.cells[place]
    );

/** The first header, below any title rows, with the `delimiter` that reveals it. */
export const findHeader = (blocks) => {
    const head = blocks.reduce((text, block) =>
        text.length < HEAD_CHARS ? text + block : text
    );
    const lines = head.slice(0, HEAD_CHARS).split(/[\r\n]/);
    const filled = lines.filter((line) => line.trim());
    for (const line of filled.slice(0, HEAD_LINES)) {
        for (const delimiter of DELIMITERS) {
            const header = readHeader(splitLine(line, delimiter));
            if (!header) continue;
            if (line.includes("\0")) throw new Refusal("utf16");
            return { ...header, delimiter };
        }
    }
    throw new Refusal(filled.length ? "unknownFormat" : "empty");
};

/** A row's cells under its format's own keys; a column that is absent reads as empty. */
export const pickCells = ({ places }, cells) => {
    const row = {};
    for (const { key, place } of places) row[key] = cells[place]?.trim() ?? "";
    return row;
};
