import { foldName } from "@/utils/place/foldName";

const MAX_LENGTH = 24;

// A capital and then a small letter: machine transliterations in GeoNames are all lower
// case, and airport codes all upper case.
const LATIN_NAME = /^(?=.*\p{Ll})'?s?-?\p{Lu}[\p{Script=Latin}\s'.-]+$/u;
const EAST_ASIAN_NAME = /^[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}\s]+$/u;
// Japanese, Korean and Chinese are mixtures, which have no Unicode script of their own.
const COVERED_SCRIPTS = ["Latn", "Jpan", "Kore", "Hans", "Hant"];

const patternsFor = (country) => {
    const { script } = new Intl.Locale(`und-${country}`).maximize();
    const local = COVERED_SCRIPTS.includes(script)
        ? []
        : [new RegExp(`^[\\p{scx=${script}}\\s-]+$`, "u")];
    return [LATIN_NAME, EAST_ASIAN_NAME, ...local];
};

/**
 * The folded names that find a city: its own first, then those in the scripts of the
 * app's languages and of its country.
 */
export const searchNames = ({ name, otherNames, country }) => {
    const patterns = patternsFor(country);
    const others = otherNames.filter(
        (other) =>
            other.length <= MAX_LENGTH && patterns.some((pattern) => pattern.test(other))
    );
    const names = [...new Set([name, ...others].map(foldName))];
    // "Lungsod ng Milano" and "City of New York" say nothing that a shorter name does not.
    const isPadded = (other) => /^(lungsod ng|city of|thanh pho|kota) /.test(other);
    return names.filter((other, index) => index === 0 || !isPadded(other));
};
