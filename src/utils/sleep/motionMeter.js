import { clamp, mean } from "@/utils/numbers";
import { SECOND } from "@/utils/time/units";

import { createNoiseFloor } from "./noiseFloor";

const BLOCK = 2 * SECOND;
const SAMPLES_NEEDED = 4;
const BLOCKS_NEEDED = 5;
// Multiples of the noise floor at which a block begins to count, and counts in full.
const MOVING_FROM = 2;
const MOVING_FULLY = 3;
// A logarithmic scale: a twitch scores 0.08, a turn of 6 s 0.21, half a minute 0.68.
const SCALE_BASE = 5;

const toScore = (share) => Math.log1p((SCALE_BASE - 1) * share) / Math.log(SCALE_BASE);

/**
 * Turns accelerometer samples into a 0–1 score of how much of the time the phone moved.
 * It takes the spread of the samples about their mean, in blocks of fixed duration, which
 * is the same whatever the gravity, orientation or sample rate.
 */
export const createMotionMeter = () => {
    const floor = createNoiseFloor();
    let spreads = [];
    let block = null;

    const closeBlock = () => {
        if (block?.count >= SAMPLES_NEEDED) {
            const { count, sumX, sumY, sumZ, squares } = block;
            const scatter = squares - (sumX ** 2 + sumY ** 2 + sumZ ** 2) / count;
            spreads.push(Math.sqrt(Math.max(0, scatter) / (count - 1)));
        }
        block = null;
    };

    return {
        /** A sample in g, and its time in milliseconds. */
        add: (x, y, z, at) => {
            if (!Number.isFinite(x + y + z)) return;
            const index = Math.floor(at / BLOCK);
            if (block?.index !== index) {
                closeBlock();
                block = {
                    index,
                    x,
                    y,
                    z,
                    count: 0,
                    sumX: 0,
                    sumY: 0,
                    sumZ: 0,
                    squares: 0
                };
            }
            const dx = x - block.x;
            const dy = y - block.y;
            const dz = z - block.z;
            floor.noteStep(dx || dy || dz);
            block.count++;
            block.sumX += dx;
            block.sumY += dy;
            block.sumZ += dz;
            block.squares += dx * dx + dy * dy + dz * dz;
        },
        /** The score since the last call, or null when too few samples came. */
        take: () => {
            closeBlock();
            const taken = spreads;
            spreads = [];
            if (taken.length < BLOCKS_NEEDED) return null;
            const noise = floor.update(taken);
            const moving = (spread) =>
                clamp(
                    (spread / noise - MOVING_FROM) / (MOVING_FULLY - MOVING_FROM),
                    0,
                    1
                );
            return toScore(mean(taken.map(moving)));
        }
    };
};
