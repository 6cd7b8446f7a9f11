const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const LETTER = "([NSEWO])?";
// Decimal degrees, or degrees, minutes and seconds, with a compass letter at either end.
const ANGLE = new RegExp(
    `^${LETTER} ?([+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?${LETTER}$`
);
const AXIS_OF = { N: "lat", S: "lat", E: "lon", W: "lon" };

const toNumber = (digits = "0") => Number(digits.replace(",", "."));

/** Brings the signs that keyboards, maps and encyclopedias use to one spelling. */
export const tidyAngles = (text) =>
    text
        .replace(/[º˚]/g, "°")
        .normalize("NFKC")
        .replace(/[−‐–—ー]/g, "-")
        .replace(/[′‘’]/g, "'")
        .replace(/[“”]|''/g, '"')
        .replace(/、/g, ",")
        .replace(/[\s\u200b-\u200f\u202a-\u202e()[\]]+/g, " ")
        .trim()
        .toUpperCase();

/**
 * Reads one tidied angle. Gives `{ degrees, axis }`, where a compass letter tells the
 * axis, or `{ error }`, or null for text that is no angle at all.
 */
export const parseAngle = (text) => {
    const [matched, before, sign, whole, minutes, seconds, after] =
        ANGLE.exec(text) ?? [];
    if (!matched || (before && after)) return null;
    const letter = before ?? after;
    // East in German and Dutch, west in French, Spanish, Italian and Portuguese.
    if (letter === "O") return { error: "letterO" };
    if (letter && sign) return { error: "signAndLetter" };

    const [d, m, s] = [whole, minutes, seconds].map(toNumber);
    if (m >= 60 || s >= 60 || (minutes && d % 1) || (seconds && m % 1)) {
        return { error: "minutes" };
    }
    const negative = sign === "-" || letter === "S" || letter === "W";
    return {
        degrees: (negative ? -1 : 1) * (d + m / 60 + s / 3600),
        axis: AXIS_OF[letter]
    };
};
