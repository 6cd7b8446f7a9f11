import { allCities, countryName } from "./cities";
import { foldName } from "./foldName";

const foldedCountries = new Map();

const foldedCountry = (code, language) => {
    const key = `${code} ${language}`;
    if (!foldedCountries.has(key)) {
        const names = [countryName(code, language), countryName(code, "en")];
        const short = { GB: "uk", US: "usa" }[code] ?? "";
        foldedCountries.set(key, `|${names.map(foldName).join("|")}|${short}|`);
    }
    return foldedCountries.get(key);
};

const isIn = (city, area, language) =>
    foldedCountry(city.country, language).includes(`|${area}`) ||
    [city.region, city.country].includes(area.toUpperCase());

/** "paris france" or "portland or": a whole name, then the start of where it is. */
const isQualified = (city, words, language) =>
    words.some(
        (_, cut) =>
            city.names.includes(`|${words.slice(0, cut).join(" ")}|`) &&
            isIn(city, words.slice(cut).join(" "), language)
    );

/** Cities by any of their names or by their country's, best first and then by size. */
export const searchCities = (typed, language, limit) => {
    const query = foldName(typed);
    if (!query) return [];
    const words = query.split(" ");
    const tests = [
        ({ names }) => names.startsWith(`|${query}|`),
        // Short texts are whole names somewhere, but far more often the start of one.
        ({ names }) => query.length > 3 && names.includes(`|${query}|`),
        ({ names }) => names.startsWith(`|${query}`),
        (city) =>
            query.length > 1 &&
            foldedCountry(city.country, language).includes(`|${query}|`),
        ({ names }) => names.includes(`|${query}`),
        ({ names }) => names.includes(` ${query}`),
        (city) => words.length > 1 && isQualified(city, words, language),
        (city) => isIn(city, query, language)
    ];

    const found = new Set();
    for (const test of tests) {
        if (found.size >= limit) break;
        for (const city of allCities()) if (test(city)) found.add(city);
    }
    return [...found].slice(0, limit);
};
