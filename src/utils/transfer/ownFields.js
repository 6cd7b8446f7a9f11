import * as v from "valibot";

import { alignmentOf } from "@/utils/energy/scores";
import { Night } from "@/utils/model/night";

import { COLUMNS } from "./formats/eastsillColumns";
import { Refusal, quoted } from "./refusal";

/** Whether a row's times no longer give the length or the alignment written beside them. */
const hasNewTimes = (night, { summary, ...fields }) => {
    const statedMin =
        summary.durationMin ?? summary.asleepMin + summary.stageMinutes?.awake;
    const alignment = alignmentOf({ ...fields, start: night.start, end: night.end });
    return (
        Math.abs(statedMin - night.summary.durationMin) > 1 ||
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

/**
 * Gives a night the fields of its row in Eastsill's own spreadsheet, as `{ night, isStripped }`.
 * Figures that were measured over other times are left out.
 */
export const withOwnFields = (night, own) => {
    const isEdited = hasNewTimes(night, own);
    const fields = isEdited
        ? { kind: own.kind }
        : { ...own, summary: { ...night.summary, ...own.summary } };
    const result = v.safeParse(Night, { ...night, ...fields });
    if (!result.success) throw refusalFor(result.issues[0]);
    const measured =
        own.summary.stageMinutes ?? own.reportedAsleepMin ?? own.sounds ?? own.actualWake;
    return { night: result.output, isStripped: isEdited && measured !== undefined };
};
