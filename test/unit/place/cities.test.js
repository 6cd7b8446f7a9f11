import { allCities, countryName } from "@/utils/place/cities";
import { citiesInZone, nameNear, zoneAt } from "@/utils/place/nearbyCities";
import { searchCities } from "@/utils/place/searchCities";
import { isZone } from "@/utils/time/zone";

const NOW = Date.parse("2027-01-15T12:00:00Z");
const namesOf = (cities) => cities.map(({ name }) => name);

test("the list has about a thousand distinct cities, each in a known zone and country", () => {
    const cities = allCities();
    const labels = cities.map(({ name, region, country }) =>
        [name, region, country].join()
    );
    expect(new Set(labels).size).toBe(1050);
    expect(cities.filter(({ zone }) => !isZone(zone))).toEqual([]);
    expect(cities.filter(({ country }) => !countryName(country, "ja"))).toEqual([]);
});

test.each([
    ["NO", 8],
    ["FR", 25],
    ["NL", 10],
    ["KR", 10]
])("%s has at least %i cities", (code, least) => {
    const own = allCities().filter(({ country }) => country === code);
    expect(own.length).toBeGreaterThanOrEqual(least);
});

test.each([
    ["lon", "London"],
    ["  SAO PAULO ", "São Paulo"],
    ["tromso", "Tromsø"],
    ["lodz", "Łódź"],
    ["Düßeldorf", "Düsseldorf"],
    ["İSTANBUL", "Istanbul"],
    ["clermont ferrand", "Clermont-Ferrand"],
    ["xian", "Xi’an"],
    ["München", "Munich"],
    ["muenchen", "Munich"],
    ["Cologne", "Köln"],
    ["Roma", "Rome"],
    ["Warszawa", "Warsaw"],
    ["den haag", "The Hague"],
    ["東京", "Tokyo"],
    ["ロンドン", "London"],
    ["北京", "Beijing"],
    ["서울", "Seoul"],
    ["Москва", "Moscow"],
    ["Αθήνα", "Athens"],
    ["angeles", "Los Angeles"]
])("searching %j finds %s first", (typed, name) => {
    expect(searchCities(typed, "en", 8)[0].name).toBe(name);
});

test("a country or state tells namesakes apart, and a country alone lists its cities", () => {
    const first = (typed, language = "en") => searchCities(typed, language, 8)[0];
    expect(first("Córdoba, Spain").country).toBe("ES");
    expect(first("cordoba arg").country).toBe("AR");
    expect(first("Birmingham, AL").country).toBe("US");
    expect(first("London, UK").country).toBe("GB");
    expect(first("Norwegen", "de").name).toBe("Oslo");
    expect(first("Alemanha", "pt-BR").name).toBe("Berlin");
});

test.each(["", " , ", "|", "zzzzzz", ".*"])("searching %j finds nothing", (typed) => {
    expect(searchCities(typed, "en", 8)).toEqual([]);
});

test("a place takes the name of a city within reach only", () => {
    expect(nameNear({ lat: 51.48, lon: -0.2 }, 25)).toBe("London");
    expect(nameNear({ lat: 45, lon: -35 }, 150)).toBe("");
});

test("a place is in the device's zone unless it is plainly elsewhere", () => {
    const elvas = { lat: 38.88, lon: -7.16 };
    expect(nameNear(elvas, 25)).toBe("Badajoz");
    expect(zoneAt(elvas, "Europe/Lisbon", NOW)).toBe("Europe/Lisbon");
    expect(zoneAt({ lat: 35.7, lon: 139.7 }, "Europe/Lisbon", NOW)).toBe("Asia/Tokyo");
});

test("a zone offers its cities, under an older name too", () => {
    expect(citiesInZone("America/New_York", NOW)[0].name).toBe("New York City");
    expect(namesOf(citiesInZone("Asia/Calcutta", NOW))).toContain("Kolkata");
});
