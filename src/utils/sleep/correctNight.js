import { sum } from "@/utils/numbers";
import { toIso, toMs } from "@/utils/time/units";

import { finishNight } from "./finishNight";
import { minutesInBed } from "./sleepWindow";
import { isCovered } from "./stages";

// Epochs can give these again, so only a night without epochs can lose them.
const STAGED_FIGURES = {
    asleep: (night) => night.summary.asleepMin ?? night.reportedAsleepMin,
    stages: (night) => night.summary.stageMinutes,
    awakenings: (night) => night.summary.awakenings,
    latency: (night) => night.summary.latencyMin
};
const OTHER_FIGURES = {
    snoring: (night) => night.sounds,
    alignment: (night) => night.solarNightStart
};

const keptSummary = ({ start, summary }, span, isWhole) => {
    const { stageMinutes, stageAtAlarm, latencyMin } = summary;
    if (!stageMinutes) return summary;
    const durationMin = minutesInBed(span);
    return isWhole && isCovered(sum(Object.values(stageMinutes)), durationMin)
        ? { ...summary, latencyMin: span.start === toMs(start) ? latencyMin : null }
        : { staging: "none", stageAtAlarm };
};

// Totals that know the length of their recording are shown with it, and no snoring in the
// whole of a night is none in any part.
const keptSounds = ({ sounds }, isWhole) =>
    isWhole || sounds?.heardSec || !sounds?.snoreSec ? sounds : null;

/**
 * A night between new times, as `{ night, epochs, lost }`. A bare total cannot be divided,
 * so it holds only while the new times contain the old. `lost` names the figures that no
 * later correction could bring back.
 */
export const correctNight = (before, span, packed) => {
    const isWhole = span.start <= toMs(before.start) && span.end >= toMs(before.end);
    const { night, epochs } = finishNight(
        {
            ...before,
            // A night that was stopped early counts once its owner has said how long it was.
            state: "done",
            start: toIso(span.start),
            end: toIso(span.end),
            reportedAsleepMin: isWhole ? before.reportedAsleepMin : null,
            sounds: keptSounds(before, isWhole)
        },
        packed,
        keptSummary(before, span, isWhole)
    );
    const lost = Object.entries({ ...(!packed && STAGED_FIGURES), ...OTHER_FIGURES })
        .filter(([, read]) => read(before) !== null && read(night) === null)
        .map(([name]) => name);
    return { night, epochs, lost };
};
