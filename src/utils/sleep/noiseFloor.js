import { clamp } from "@/utils/numbers";

const MEMORY_MIN = 30;
// In g. The upper bound keeps a phone that is held from the start from passing for noisy.
const QUIETEST_SENSOR = 0.0005;
const NOISIEST_SENSOR = 0.02;

const lowerQuartile = (values) =>
    Float64Array.from(values).sort()[Math.floor(values.length / 4)];

/** Learns how much this phone's accelerometer wavers when nothing moves it. */
export const createNoiseFloor = () => {
    const recent = [];
    let resolution = Infinity;

    return {
        /** Takes the change between two readings of one axis. */
        noteStep: (step) => {
            if (step !== 0) resolution = Math.min(resolution, Math.abs(step));
        },
        /** Takes the spreads of a minute's blocks, and gives the floor to judge them by. */
        update: (spreads) => {
            recent.push(lowerQuartile(spreads));
            if (recent.length > MEMORY_MIN) recent.shift();
            // A coarse sensor can read flat for an hour, then flicker between two values.
            const floor = Math.max(Math.min(...recent), resolution / 2);
            return clamp(floor, QUIETEST_SENSOR, NOISIEST_SENSOR);
        }
    };
};
