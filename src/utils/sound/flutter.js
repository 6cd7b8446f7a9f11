export const FLUTTER_FEATURES = 4;

// Loudness is followed in blocks of 2 ms, over the last 80 ms.
const BLOCK_SIZE = 32;
const BLOCKS = 40;
// Periods in blocks: rattles from 125 Hz down to 23 Hz.
const SHORTEST_PERIOD = 4;
const LONGEST_PERIOD = 22;
const TINY = 1e-14;

/**
 * Returns a function to call with each new run of samples in turn. A soft palate flaps
 * too slowly to show as a pitch, but it shakes the loudness. This gives the depth of
 * the quick and the slow shake, how regular it is, and its period.
 */
export const createFlutterTracker = () => {
    const levels = new Float64Array(BLOCKS);
    const swings = new Float64Array(BLOCKS);
    let started = false;

    const follow = (samples, from, to) => {
        const fresh = (to - from) / BLOCK_SIZE;
        levels.copyWithin(0, fresh);
        let before = samples[from - 1];
        for (let block = BLOCKS - fresh, at = from; block < BLOCKS; block++) {
            let energy = TINY;
            for (const end = at + BLOCK_SIZE; at < end; at++) {
                const sample = samples[at];
                const slope = sample - before;
                energy += slope * slope;
                before = sample;
            }
            levels[block] = Math.log(energy);
        }
        // With no past yet, the first run stands in for it, backwards and forwards.
        for (let back = 0; !started && back < BLOCKS - fresh; back++) {
            levels[BLOCKS - fresh - 1 - back] =
                levels[BLOCKS - fresh + ((back * back) % fresh)];
        }
        started = true;
    };

    return (samples, from, to) => {
        follow(samples, from, to);
        let quick = 0;
        let slow = 0;
        let energy = TINY;
        for (let block = 7; block < BLOCKS; block++) {
            const pair = levels[block] + levels[block - 1];
            quick += Math.abs(levels[block] - levels[block - 1]);
            slow += Math.abs(pair - levels[block - 6] - levels[block - 7]);
        }
        for (let block = 2; block < BLOCKS; block++) {
            const swing = levels[block] - levels[block - 2];
            swings[block] = swing;
            energy += swing * swing;
        }
        let [best, bestPeriod] = [0, SHORTEST_PERIOD];
        for (let period = SHORTEST_PERIOD; period <= LONGEST_PERIOD; period++) {
            let match = 0;
            for (let block = period + 2; block < BLOCKS; block++) {
                match += swings[block] * swings[block - period];
            }
            if (match > best) [best, bestPeriod] = [match, period];
        }
        const regularity = best / energy;
        return [
            2 * Math.log(quick / BLOCKS + 0.1) + 1.5,
            2 * Math.log(slow / BLOCKS + 0.2),
            6 * regularity - 2,
            4 * regularity * Math.log(bestPeriod / 8)
        ];
    };
};
