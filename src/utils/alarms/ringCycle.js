import { linearScale } from "@/utils/numbers";
import { MINUTE } from "@/utils/time/units";

const RINGS_FOR = 15 * MINUTE;
const ROUND = RINGS_FOR + 5 * MINUTE;
const ROUNDS = 3;

const RISE = MINUTE;
const rising = linearScale([0, RISE], [0.1, 1]);

/**
 * Where an unanswered alarm stands after `elapsed` ms: "ringing", "resting" or "over", how
 * long that has `left`, and the volume of a gradual one.
 */
export const ringCycle = (elapsed) => {
    const inRound = Math.max(0, elapsed) % ROUND;
    const volume = elapsed >= 0 && elapsed < RISE ? rising(elapsed) : 1;
    if (elapsed >= ROUNDS * ROUND) return { phase: "over", left: 0, volume };
    return inRound < RINGS_FOR
        ? { phase: "ringing", left: RINGS_FOR - inRound, volume }
        : { phase: "resting", left: ROUND - inRound, volume };
};
