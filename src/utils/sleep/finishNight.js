import * as v from "valibot";

import { scoreNight, solarWindowOf } from "@/utils/energy/scores";
import { Night } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { hasPlace } from "@/utils/place/coordinates";
import { solarNightFor } from "@/utils/sun/solarNight";
import { DAY, MINUTE, toIso, toMs } from "@/utils/time/units";

import { EPOCHS_MAX, packMinutes, unpackMinutes } from "./epochCodec";
import { estimateStages, summariseStages } from "./stages";

// A night from a spreadsheet has a solar night but no place, so it cannot follow to a new date.
const hasLeftSolarNight = (fields, start, end) => {
    const solar = solarWindowOf(fields);
    return solar && Math.abs((solar.start + solar.end) / 2 - (start + end) / 2) > DAY / 2;
};

const solarFields = (fields, start, end) => {
    if (!hasPlace(fields)) {
        return hasLeftSolarNight(fields, start, end)
            ? { solarNightStart: null, solarNightEnd: null, solarNightFallback: false }
            : {};
    }
    const solar = solarNightFor(fields, start, end);
    return {
        solarNightStart: toIso(solar.start),
        solarNightEnd: toIso(solar.end),
        solarNightFallback: solar.fallback
    };
};

const stageEpochs = (packed, { start, durationMin, firstRingAt }) => {
    const minutes = unpackMinutes(packed);
    const origin = toMs(packed.start);
    const first = Math.round((start - origin) / MINUTE);
    const { staging, stages } = estimateStages(
        range(first, first + Math.min(durationMin, EPOCHS_MAX)).map(
            (index) => minutes[index]?.motion ?? null
        )
    );
    const stageOf = (index) => stages[index - first] ?? null;
    minutes.forEach((minute, index) => (minute.stage = stageOf(index)));
    const epochs = packMinutes(packed.start, minutes);
    if (staging !== "staged") return { epochs, figures: { staging } };

    return {
        epochs,
        figures: {
            ...summariseStages(stages),
            staging,
            stageAtAlarm: firstRingAt
                ? stageOf(Math.floor((toMs(firstRingAt) - origin) / MINUTE) - 1)
                : null
        }
    };
};

/**
 * Makes or remakes a Night: stages, summary, solar night and scores. Epochs go in and come
 * out packed, or null. Those outside the night's times are kept, unstaged, so that a later
 * correction can take them back in. Without epochs, `known` stands in for what they give.
 */
export const finishNight = (fields, packed = null, known = { staging: "none" }) => {
    const start = toMs(fields.start);
    const end = toMs(fields.end);
    if (!(end >= start)) throw new RangeError("A night cannot end before it starts");
    const durationMin = Math.round((end - start) / MINUTE);
    const { epochs, figures } = packed
        ? stageEpochs(packed, { start, durationMin, firstRingAt: fields.firstRingAt })
        : { epochs: null, figures: known };
    const asleepMin = figures.stageMinutes && durationMin - figures.stageMinutes.awake;

    const night = v.parse(Night, {
        ...fields,
        ...solarFields(fields, start, end),
        summary: { ...figures, sessionId: fields.id, durationMin, asleepMin }
    });
    Object.assign(night.summary, scoreNight(night));
    return { night, epochs };
};
