import * as v from "valibot";

import { alignmentOf, scoreNight } from "@/utils/energy/scores";
import { Night } from "@/utils/model/night";
import { assembleNight } from "@/utils/sleep/assembleNight";
import { minutesInBed } from "@/utils/sleep/sleepWindow";

import { COLUMNS } from "./formats/eastsillColumns";
import { Refusal, quoted } from "./refusal";

/** Whether a row's times no longer give the length or the alignment written beside them. */
const hasNewTimes = (
    { start, end },
    span,
    { summary, solarNightStart, solarNightEnd }
) => {
    const statedMin =
        summary.durationMin ?? summary.asleepMin + summary.stageMinutes?.awake;
    const alignment = alignmentOf({ start, end, solarNightStart, solarNightEnd });
    return (
        Math.abs(statedMin - minutesInBed(span)) > 1 ||
        Math.abs(alignment?.score - summary.alignment) > 1
    );
};

const refusalFor = ({ path, input = "" }) => {
    const key = path.at(-1).key.replace("reportedAsleepMin", "asleepMin");
    const column = COLUMNS.find(({ field }) => field === key).title;
    return new Refusal(input === "" ? "missingValue" : "badValue", {
        column,
        ...quoted(String(input))
    });
};

const checked = (night) => {
    const result = v.safeParse(Night, night);
    if (!result.success) throw refusalFor(result.issues[0]);
    return result.output;
};

const withFigures = (fields, span, own) => {
    // A row's own solar night stands, so none is worked out for the phone's place.
    const hasSun = own.solarNightStart && own.solarNightEnd;
    const plain = assembleNight(hasSun ? { ...fields, lat: null } : fields, span);
    const night = checked({
        ...plain,
        ...own,
        lat: fields.lat,
        summary: { ...plain.summary, ...own.summary }
    });
    // A score that the row lacks follows from the figures that it has.
    for (const [name, score] of Object.entries(scoreNight(night))) {
        night.summary[name] = own.summary[name] ?? score;
    }
    return night;
};

/**
 * A row of Eastsill's own spreadsheet as `{ night, isStripped }`. Figures that were measured
 * over other times are left out.
 */
export const ownNight = (fields, span, own) => {
    if (!hasNewTimes(fields, span, own)) return { night: withFigures(fields, span, own) };
    const measured =
        own.summary.stageMinutes ?? own.reportedAsleepMin ?? own.sounds ?? own.actualWake;
    return {
        night: checked(assembleNight({ ...fields, kind: own.kind }, span)),
        isStripped: measured !== undefined
    };
};
