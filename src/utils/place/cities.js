// Both lists are read on first use: most launches never need them.
let cities;
let countries;

/** The bundled cities, largest first. `names` holds their folded names, each after a "|". */
export const allCities = () =>
    (cities ??= require("../../../assets/cities/cities.json").map(
        ([name, region, country, lat, lon, zone, names]) => ({
            name,
            region,
            country,
            lat,
            lon,
            zone,
            names: `|${names}|`
        })
    ));

/** A country's name from its ISO code, in a language such as "de" or "pt-BR". */
export const countryName = (code, language) => {
    countries ??= new Map(require("../../../assets/cities/countries.json"));
    const names = countries.get(code);
    return names[language.split("-")[0]] ?? names.en;
};
