import { HOUR, MINUTE } from "@/utils/time/units";

const GROUPED = /^-?\d{1,3}([.,])\d{3}(?:(?:\1\d{3})+|(?:\1\d{3})*(?!\1)[.,]\d+)$/;
const PLAIN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Arabic, Persian and full-width digits as 0–9. Apps write those of the phone's language. */
export const plainDigits = (cell) =>
    cell.replace(
        /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g,
        (digit) => digit.charCodeAt(0) % 16
    );

/** A number with either decimal mark, grouped or not. Null for anything else. */
export const readNumber = (cell) => {
    if (PLAIN.test(cell)) return Number(cell);
    const text = plainDigits(cell)
        .replace(/[\s'’]/g, "")
        .replace(/^−|^\((.*)\)$/, "-$1");
    const [, groupMark] = GROUPED.exec(text) ?? [];
    const plain = (groupMark ? text.split(groupMark).join("") : text).replace(",", ".");
    return PLAIN.test(plain) ? Number(plain) : null;
};

/** Whole seconds or minutes, where "1,200" and "1.200" are twelve hundred. Null if negative. */
export const readCount = (cell) => {
    const count = readNumber(cell.replace(/^([1-9]\d?)[.,](\d{3})$/, "$1$2"));
    return count === null || count < 0 ? null : Math.round(count);
};

/** A length written as "9:14", in milliseconds. */
export const readLength = (cell) => {
    const [, hours, minutes] = /^(\d+):(\d\d)/.exec(cell) ?? [];
    return hours ? hours * HOUR + minutes * MINUTE : null;
};
