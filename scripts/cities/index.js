// Writes assets/cities from GeoNames (CC BY 4.0): npm run script -- scripts/cities
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGES } from "@/utils/language/languages";

import { chooseCities } from "./chooseCities";
import { readGeoNames } from "./readGeoNames";
import { searchNames } from "./searchNames";

const FOLDER = join(__dirname, "../../assets/cities");
const BASE_LANGUAGES = Object.keys(LANGUAGES).map(
    (code) => new Intl.Locale(code).language
);

const toRow = (city) => {
    const { name, region, country, lat, lon, zone } = city;
    return [name, region, country, lat, lon, zone, searchNames(city).join("|")];
};

// Hermes has no Intl.DisplayNames, so the names are taken from Node's.
const countryRow = (code) => [
    code,
    Object.fromEntries(
        BASE_LANGUAGES.map((language) => [
            language,
            new Intl.DisplayNames(language, { type: "region" }).of(code)
        ])
    )
];

const writeRows = (file, rows) =>
    writeFileSync(
        join(FOLDER, file),
        `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]\n`
    );

const cities = chooseCities(readGeoNames());
const countries = [...new Set(cities.map(({ country }) => country))].sort();
writeRows("cities.json", cities.map(toRow));
writeRows("countries.json", countries.map(countryRow));
console.log(`${cities.length} cities in ${countries.length} countries`);
