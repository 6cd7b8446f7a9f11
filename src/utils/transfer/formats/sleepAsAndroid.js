import { HOUR } from "@/utils/time/units";

import { readCount, readNumber } from "../cells";

const EPOCH_MS_MIN = 1e11;
// Marks a night typed in by hand, while "-1" is one minute awake.
const NOT_MEASURED = "-1.0";

const NAMED_COLUMNS = 15;

/** Matches a row that goes on with figures after its named columns, and captures those. */
const wideRow = (delimiter) => {
    const mark = `[${delimiter}]`;
    // A header, an Id, or the empty cells before noise levels: never a line of a comment.
    const opening = `"?(?:Id"?${mark}|\\d{12}|\\d[.,]\\d+E)|${mark}{13}`;
    // Doubled quotes are counted, because millions would overflow the matcher's stack.
    const cell = `(?:(?:"[^"]*"){1,99}|[^"\\r\\n${delimiter}]*)${mark}`;
    const figure = `"?[\\d:.E-]*"?${mark}`;
    return new RegExp(
        `^(?=${opening})((?:${cell}){${NAMED_COLUMNS}})(?:${figure}){4}.*`,
        "gm"
    );
};

const isTag = (word) => /^#[^#]/.test(word);

/** Tags inside a sentence stay in the note too; those that the app appended do not. */
const readComment = (comment) => {
    const words = comment.replace(/ ?\\n ?/g, "\n").split(/(\s+)/);
    const tags = words
        .filter(isTag)
        .map((word) => word.slice(1).replace(/(_\dx)?[.,;:!?]?$/, ""));
    const last = words.findLastIndex((word) => word.trim() && !isTag(word));
    return { note: words.slice(0, last + 1).join(""), tags };
};

export const sleepAsAndroid = {
    name: "Sleep as Android",
    columns: {
        id: ["Id"],
        zone: ["Tz"],
        start: ["From"],
        end: ["To"],
        hours: ["Hours"],
        comment: ["Comment"],
        snore: ["Snore"],
        adjust: ["LenAdjust"]
    },
    marks: ["Tz", "Sched"],
    // A record can be followed by a line of noise levels, which starts with empty cells.
    isFiller: (row) => !(row.id || row.zone || row.start || row.end),
    // Nine tenths of a file are movements and events, which are quicker cut than parsed.
    unreadTail: (places, delimiter) =>
        places.every(({ place }) => place < NAMED_COLUMNS) && wideRow(delimiter),
    read: (row) => {
        const id = readNumber(row.id);
        const roughStart = id > EPOCH_MS_MIN ? id : null;
        const adjustMin = row.adjust === NOT_MEASURED ? null : readNumber(row.adjust);
        return {
            zone: row.zone,
            roughStart,
            exactStart: /e/i.test(row.id) ? null : roughStart,
            lengthMs: readNumber(row.hours) * HOUR,
            awakeMin: adjustMin < 0 ? Math.round(-adjustMin) : null,
            snoreSec: readCount(row.snore),
            ...readComment(row.comment)
        };
    }
};
