import * as v from "valibot";

import { scoreNight, solarWindowOf } from "@/utils/energy/scores";
import { Night } from "@/utils/model/night";
import { hasPlace } from "@/utils/place/coordinates";
import { solarNightFor } from "@/utils/sun/solarNight";
import { DAY, toIso } from "@/utils/time/units";

import { minutesInBed } from "./sleepWindow";

// Copied once, because an object built key by key is slow to spread.
const BLANK = { ...v.getDefaults(Night) };

// A night from a spreadsheet has a solar night but no place, so it cannot follow to a new date.
const hasLeftSolarNight = (fields, start, end) => {
    const solar = solarWindowOf(fields);
    return solar && Math.abs((solar.start + solar.end) / 2 - (start + end) / 2) > DAY / 2;
};

const solarFields = (fields, { start, end }) => {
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

/**
 * A Night with its solar night, summary and scores. `span` is its start and end in
 * milliseconds. The fields go unchecked, since checking thousands slows an import.
 */
export const assembleNight = (fields, span, figures = { staging: "none" }) => {
    const durationMin = minutesInBed(span);
    const { stageMinutes } = figures;
    const night = {
        ...BLANK,
        ...fields,
        ...solarFields(fields, span),
        summary: {
            ...BLANK.summary,
            ...figures,
            sessionId: fields.id,
            durationMin,
            asleepMin: stageMinutes ? durationMin - stageMinutes.awake : null
        }
    };
    Object.assign(night.summary, scoreNight(night));
    return night;
};
