import { STAGES } from "@/utils/model/night";

import { LOW_MOTION, isMotionless } from "./motionless";

const AVERAGE_EPOCHS = 5;
const AWAKE_ABOVE = 0.35;
const DEEP_AFTER_MIN = 20;
const REM_AFTER_ONSET_MIN = 90;
const AWAKENING_MIN = 3;
const COVERAGE_NEEDED = 0.7;
export const SLIGHT_GAP_MIN = 4;
// The average falls through "light" after every waking, which is not yet light sleep.
const REM_AFTER_WAKING_MIN = 10;
// A long stillness is the way down to deep sleep, except late, when REM fills the night.
const DESCENT_MIN = 40;
const LATE_MIN = 6 * 60;

// It looks only back, so the alarm and the hand that stops it cannot change what came before.
const averageUpTo = (motions, index) => {
    let total = 0;
    let count = 0;
    for (let at = Math.max(0, index - AVERAGE_EPOCHS + 1); at <= index; at++) {
        if (motions[at] === null) continue;
        total += motions[at];
        count++;
    }
    // Rounded, so that five epochs at a threshold average exactly that threshold.
    return Math.round((total / count) * 1e6) / 1e6;
};

/** From each minute on, for how long the average stays low. */
const lowMinutesLeft = (averages) => {
    const left = Array(averages.length + 1).fill(0);
    for (let at = averages.length - 1; at >= 0; at--) {
        if (averages[at] !== null && averages[at] < LOW_MOTION)
            left[at] = left[at + 1] + 1;
    }
    return left;
};

const applyThresholds = (motions) => {
    const averages = motions.map((motion, at) =>
        motion === null ? null : averageUpTo(motions, at)
    );
    const lowLeft = lowMinutesLeft(averages);
    let onset = Infinity;
    let lastAwake = -Infinity;
    let lowMin = 0;
    let followsLight = false;

    return averages.map((average, index) => {
        if (average === null || average > AWAKE_ABOVE) {
            lowMin = 0;
            followsLight = false;
            if (average === null) return null;
            lastAwake = index;
            return "awake";
        }
        onset = Math.min(onset, index);
        if (average >= LOW_MOTION) {
            lowMin = 0;
            followsLight = true;
            return "light";
        }
        if (++lowMin >= DEEP_AFTER_MIN) return "deep";
        const isRem =
            followsLight &&
            (lowMin + lowLeft[index + 1] < DESCENT_MIN || index - onset >= LATE_MIN) &&
            index - onset >= REM_AFTER_ONSET_MIN &&
            index - lastAwake > REM_AFTER_WAKING_MIN;
        return isRem ? "rem" : "light";
    });
};

/** Whether enough of a night was sensed for it to have stages. */
export const isCovered = (sensedMin, durationMin) =>
    sensedMin > 0 && sensedMin / durationMin >= COVERAGE_NEEDED;

const judgeStaging = (motions) => {
    const sensed = motions.filter((motion) => motion !== null);
    if (!isCovered(sensed.length, motions.length)) return "sparse";
    return isMotionless(sensed) ? "still" : "staged";
};

/**
 * Estimates a stage for each minute's motion (0–1, or null in a gap). Every stage is null
 * when `staging` is "sparse" (too many gaps) or "still" (no movement sensed).
 */
export const estimateStages = (motions) => {
    const staging = judgeStaging(motions);
    const stages =
        staging === "staged" ? applyThresholds(motions) : motions.map(() => null);
    return { staging, stages };
};

const isAsleep = (stage) => stage !== null && stage !== "awake";

// A run counts once sleep resumes, so getting up does not, and a gap cannot split one in two.
const countAwakenings = (stages) => {
    let awakenings = 0;
    let run = 0;
    let woke = false;
    for (const stage of stages) {
        run = stage === "awake" ? run + 1 : 0;
        woke ||= run >= AWAKENING_MIN;
        if (woke && isAsleep(stage)) {
            awakenings++;
            woke = false;
        }
    }
    return awakenings;
};

/**
 * Minutes per stage, awakenings, and minutes before the first sleep: null if none came, or
 * if it may have come in a gap.
 */
export const summariseStages = (stages) => {
    const stageMinutes = Object.fromEntries(STAGES.map((stage) => [stage, 0]));
    for (const stage of stages) if (stage) stageMinutes[stage]++;
    const onset = stages.findIndex(isAsleep);
    const unseenMin = stages.slice(0, onset).filter((stage) => stage === null).length;
    return {
        stageMinutes,
        latencyMin: onset < 0 || unseenMin > SLIGHT_GAP_MIN ? null : onset,
        awakenings: onset < 0 ? 0 : countAwakenings(stages.slice(onset))
    };
};
