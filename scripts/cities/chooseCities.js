import { groupBy } from "@/utils/lists";
import { distanceKm } from "@/utils/place/distance";

const TOTAL = 1050;
const ALWAYS_FROM_POPULATION = 4_000_000;

// Sunrise moves by about ten minutes over this distance, so nearer towns add less.
const USEFUL_GAP_KM = 200;
// GeoNames lists boroughs such as Brooklyn as cities of their own.
const BOROUGH_KM = 20;

// The countries of the app's languages, then the far north, where sunrise varies most.
// prettier-ignore
const QUOTAS = {
    US: 104, GB: 32, CA: 38, AU: 19, IN: 26, NZ: 8, ZA: 7, IE: 5, NG: 4, PH: 4, PK: 4,
    ES: 26, MX: 24, AR: 16, CO: 7, CL: 7, PE: 5, VE: 4, EC: 3, BO: 3,
    FR: 30, BE: 5, CH: 5, MA: 4,
    DE: 32, AT: 6,
    IT: 24,
    BR: 36, PT: 6,
    NL: 12,
    PL: 20,
    JP: 30,
    KR: 12,
    CN: 50, TW: 4,
    NO: 9, SE: 10, FI: 7, DK: 4, IS: 2
};

// Districts of a city, and places that are historical, abandoned or destroyed.
const NOT_A_TOWN = ["PPLX", "PPLH", "PPLCH", "PPLQ", "PPLW"];
// Two Kentucky hamlets that carry their whole region's population, Queens, and Mestre.
const MISFILED_IDS = [4295940, 4300488, 5133273, 3173529];

const firstOfEach = (towns, field) =>
    [...groupBy(towns, (town) => town[field]).values()].map(([first]) => first);

// A region's capital is better known than its size suggests.
const renownOf = ({ population, feature }) => population * (feature === "PPLA" ? 1.5 : 1);

const isBorough = (town, larger) =>
    larger.some((city) => distanceKm(town, city) < BOROUGH_KM);

/** Adds, one by one, the town with the most people who have no chosen city nearby. */
const spread = (chosen, towns, count) => {
    const gaps = towns.map(() => USEFUL_GAP_KM);
    const add = (city) => {
        chosen.add(city);
        towns.forEach((town, index) => {
            gaps[index] = Math.min(gaps[index], distanceKm(town, city));
        });
    };
    const worth = (index) => renownOf(towns[index]) * gaps[index];

    const present = towns.filter((town) => chosen.has(town));
    present.forEach(add);
    for (let size = present.length; size < count; size++) {
        const best = gaps.reduce((top, _, at) => (worth(at) > worth(top) ? at : top), 0);
        add(towns[best]);
    }
};

/** Every capital, country and time zone, then a spread; largest first. */
export const chooseCities = (places) => {
    const towns = places
        .filter(
            ({ id, feature }) =>
                !NOT_A_TOWN.includes(feature) && !MISFILED_IDS.includes(id)
        )
        .sort((a, b) => b.population - a.population);
    const chosen = new Set([
        ...towns.filter(({ feature }) => feature === "PPLC"),
        ...towns.filter(({ population }) => population >= ALWAYS_FROM_POPULATION),
        ...firstOfEach(towns, "country"),
        ...firstOfEach(towns, "zone")
    ]);
    for (const [code, quota] of Object.entries(QUOTAS)) {
        const own = towns.filter(({ country }) => country === code);
        // People look for a large city by name, even when a larger one is close.
        own.slice(0, Math.floor(quota / 3))
            .filter((town, rank) => !isBorough(town, own.slice(0, rank)))
            .forEach((town) => chosen.add(town));
        spread(chosen, own, quota);
    }
    const isCandidate = (town) =>
        chosen.has(town) || (!QUOTAS[town.country] && town.population > 300_000);
    spread(chosen, towns.filter(isCandidate), TOTAL);
    return towns.filter((town) => chosen.has(town));
};
