import { simulate } from "../../simulation/simulate";

test.each([1, 2, 3])(
    "simulated life %i has no doubled, ghost or missed ring",
    async (seed) => {
        const { faults, tally } = await simulate(seed, 25);
        expect(faults).toEqual([]);
        expect(tally.rings).toBeGreaterThan(5);
        expect(tally.edits).toBeGreaterThan(5);
    }
);
