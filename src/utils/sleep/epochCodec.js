import * as v from "valibot";

import { instant } from "@/utils/model/fields";
import { STAGES } from "@/utils/model/night";
import { clamp, range } from "@/utils/numbers";
import { DAY_MIN, MINUTE, toIso, toMs } from "@/utils/time/units";

// A minute is one base-36 number of four digits that holds three fields: motion in
// thousandths, the level in whole dB below full scale, and the stage. In each, 0 is null.
const DIGITS = 4;
const RADIX = 36;
const MOTION_STEPS = 1000;
const QUIETEST_DB = 140;
const NOISE_CODES = QUIETEST_DB + 2;
const STAGE_CODES = STAGES.length + 1;
const GAP = "0".repeat(DIGITS);

export const EPOCHS_MAX = 7 * DAY_MIN;

export const PackedEpochs = v.object({
    start: instant,
    minutes: v.pipe(
        v.string(),
        v.maxLength(EPOCHS_MAX * DIGITS),
        v.regex(/^[0-9a-z]*$/),
        v.check((text) => text.length % DIGITS === 0)
    )
});

const packMinute = ({ motion = null, noiseDb = null, stage = null }) => {
    const motionCode =
        motion === null ? 0 : 1 + Math.round(clamp(motion, 0, 1) * MOTION_STEPS);
    const noiseCode =
        noiseDb === null ? 0 : 1 + clamp(Math.round(-noiseDb), 0, QUIETEST_DB);
    const code =
        (motionCode * NOISE_CODES + noiseCode) * STAGE_CODES + STAGES.indexOf(stage) + 1;
    return code.toString(RADIX).padStart(DIGITS, "0");
};

const unpackMinute = ({ minutes }, index) => {
    const digits = minutes.substring(index * DIGITS, (index + 1) * DIGITS);
    const code = parseInt(digits || GAP, RADIX);
    const noiseCode = Math.floor(code / STAGE_CODES) % NOISE_CODES;
    const motionCode = Math.floor(code / STAGE_CODES / NOISE_CODES);
    return {
        motion: motionCode ? Math.min(1, (motionCode - 1) / MOTION_STEPS) : null,
        noiseDb: noiseCode ? 1 - noiseCode : null,
        stage: STAGES[(code % STAGE_CODES) - 1] ?? null
    };
};

export const countEpochs = (packed) => packed.minutes.length / DIGITS;

/** The instant at which the last epoch ends. */
export const endOfEpochs = (packed) => toMs(packed.start) + countEpochs(packed) * MINUTE;

/** Packs consecutive minutes of `{ motion, noiseDb, stage }`, the first at `start`. */
export const packMinutes = (start, minutes) => ({
    start,
    minutes: minutes.map(packMinute).join("")
});

export const unpackMinutes = (packed) =>
    range(0, countEpochs(packed)).map((index) => unpackMinute(packed, index));

/** Ends the epochs with the minute at `index`; any minutes missed before it are gaps. */
export const withMinute = (packed, index, minute) => ({
    start: packed.start,
    minutes:
        packed.minutes.slice(0, index * DIGITS).padEnd(index * DIGITS, GAP) +
        packMinute(minute)
});

/** The Epoch around an instant. In a gap, `motion`, `noiseDb` and `stage` are null. */
export const epochAt = (packed, sessionId, at) => {
    const start = toMs(packed.start);
    const index = Math.floor((at - start) / MINUTE);
    return {
        sessionId,
        t: toIso(start + index * MINUTE),
        ...unpackMinute(packed, index)
    };
};
