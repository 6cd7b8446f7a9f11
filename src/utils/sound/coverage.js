const WELL_HEARD = 0.7;
const SLIGHT_EXCESS_MIN = 5;

/** Whether the microphone was live for too little of a night to speak for all of it. */
export const isPartlyHeard = ({ sounds, summary }) =>
    (sounds.heardSec ?? Infinity) < WELL_HEARD * summary.durationMin * 60;

/** Whether a correction has made the night shorter than the recording behind its totals. */
export const isHeardBeyond = ({ sounds, summary }) =>
    sounds.heardSec > (summary.durationMin + SLIGHT_EXCESS_MIN) * 60;
