import { eachRow } from "./csvRows";
import { findHeader, pickCells, readHeader, repeats } from "./header";
import { Refusal, tryRecord } from "./refusal";
import { inSlices, part } from "./slices";
import { readStamp } from "./stamps";

const RECORDS_MAX = 50_000;

/** One text with LF line ends, less whatever its format never reads. */
const joinNeeded = async (blocks, { format, places, delimiter }, onProgress) => {
    const unread = format.unreadTail?.(places, delimiter);
    const needed = [];
    const keep = (index) => {
        const lines = unread ? blocks[index].replace(unread, "$1") : blocks[index];
        needed.push(lines.replace(/\r\n?/g, "\n"));
    };
    await inSlices(blocks.length, 1, keep, onProgress);
    return needed.join("");
};

/**
 * Recognises an export and reads it into `{ source, records, refused }`. A record is its
 * line, the stamps of its start and end, and whatever else its format's `read` gives.
 */
export const readRecords = async (blocks, onProgress) => {
    const first = findHeader(blocks);
    const text = await joinNeeded(blocks, first, part(onProgress, 0, 0.2));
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

    await eachRow(text, first.delimiter, visit, part(onProgress, 0.2, 1));
    if (!header) throw new Refusal("unknownFormat");
    return { source: first.format.name, records, refused };
};
