import { seededRandom } from "../support/random";

const SETTLING_MIN = 12;
const CYCLE_MIN = 90;
const BLOCKS_A_MINUTE = 30;
const SENSOR_NOISE_G = 0.002;
const MOVEMENT_G = 0.12;

// The share of the time spent moving.
const RESTLESSNESS = { awake: 0.6, light: 0.12, dreaming: 0.02, deep: 0 };

const phaseAt = (minute) => {
    if (minute < SETTLING_MIN) return "awake";
    const cycle = Math.floor((minute - SETTLING_MIN) / CYCLE_MIN);
    const into = (minute - SETTLING_MIN) % CYCLE_MIN;
    if (cycle === 2 && into < 6) return "awake";
    if (into >= 15 && into < 62 - 9 * cycle) return "deep";
    return into >= 76 - 3 * Math.min(cycle, 5) ? "dreaming" : "light";
};

/** Gives `sampleAt(minutesInBed, onBed)`: `[x, y, z]` in g, the same on every run. */
export const createSleeper = () => {
    const random = seededRandom(1);
    let block = -1;
    let isMoving = false;

    return (minute, onBed) => {
        if (Math.floor(minute * BLOCKS_A_MINUTE) !== block) {
            block = Math.floor(minute * BLOCKS_A_MINUTE);
            isMoving = random() < RESTLESSNESS[phaseAt(minute)];
        }
        const size = 2 * (isMoving && onBed ? MOVEMENT_G : SENSOR_NOISE_G);
        const shake = () => (random() - 0.5) * size;
        return [shake(), shake(), shake() - 1];
    };
};
