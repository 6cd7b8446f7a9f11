import { seededRandom } from "../../test/support/random";

/** Seeded draws of the kinds that training and simulating need. */
export const createChance = (seed) => {
    const random = seededRandom(seed);
    const between = (low, high) => low + (high - low) * random();
    const below = (count) => Math.floor(count * random());
    return {
        between,
        below,
        /** Even on a logarithmic scale, as pitches and lengths are. */
        scale: (low, high) => low * (high / low) ** random(),
        happens: (probability) => random() < probability,
        pick: (items) => items[below(items.length)],
        /** Mean 0 and variance 1. */
        noise: () => (random() - 0.5) * Math.sqrt(12)
    };
};
