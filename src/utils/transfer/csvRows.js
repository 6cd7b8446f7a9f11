import Papa from "papaparse";

// Also the furthest that a quoted cell may run over line ends.
const SLICE_CHARS = 32 * 1024;

const afterLine = (text, from) => text.indexOf("\n", from) + 1 || text.length;

export const splitLine = (line, delimiter) =>
    Papa.parse(line, { delimiter, newline: "\n" }).data[0] ?? [];

/**
 * Calls `visit(cells, line)` for each row of a text whose lines end in LF. A row with a
 * stray quote is held to its own line, so that it cannot swallow the records below it.
 */
export const eachRow = async (text, delimiter, visit, onProgress) => {
    let cursor = 0;
    let line = 1;
    const take = (cells, end) => {
        visit(cells, line);
        for (; cursor < end; line++) cursor = afterLine(text, cursor);
    };

    while (cursor < text.length) {
        const from = cursor;
        Papa.parse(text.slice(from, afterLine(text, from + SLICE_CHARS)), {
            delimiter,
            newline: "\n",
            step: ({ data, errors, meta }, parser) =>
                errors.length ? parser.abort() : take(data, from + meta.cursor)
        });
        if (cursor === from) {
            const end = afterLine(text, from);
            take(splitLine(text.slice(from, end), delimiter), end);
        }
        await onProgress(cursor / text.length);
    }
};
