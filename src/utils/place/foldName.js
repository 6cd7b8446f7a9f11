// Letters that Unicode does not take apart into a base and an accent.
const PLAIN = {
    æ: "ae",
    ð: "d",
    đ: "d",
    ə: "a",
    ħ: "h",
    ı: "i",
    ł: "l",
    ø: "o",
    œ: "oe",
    ß: "ss",
    þ: "th",
    ς: "σ"
};
const LETTERS = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g");

/** A name without case, accents or punctuation: "Saint-Étienne" becomes "saint etienne". */
export const foldName = (name) =>
    name
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, "")
        .replace(LETTERS, (letter) => PLAIN[letter])
        .replace(/[\s\-–.,、・·/()|]+/g, " ")
        .trim()
        .normalize("NFC");
