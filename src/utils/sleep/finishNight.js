import * as v from "valibot";

import { Night } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { MINUTE, toMs } from "@/utils/time/units";

import { assembleNight } from "./assembleNight";
import { EPOCHS_MAX, packMinutes, unpackMinutes } from "./epochCodec";
import { minutesInBed, sleepWindowOf } from "./sleepWindow";
import { estimateStages, summariseStages } from "./stages";

const stageEpochs = (packed, span, firstRingAt) => {
    const minutes = unpackMinutes(packed);
    const origin = toMs(packed.start);
    const first = Math.round((span.start - origin) / MINUTE);
    const { staging, stages } = estimateStages(
        range(first, first + Math.min(minutesInBed(span), EPOCHS_MAX)).map(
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
export const finishNight = (fields, packed, known) => {
    const span = sleepWindowOf(fields);
    if (!(span.end >= span.start))
        throw new RangeError("A night cannot end before it starts");
    const { epochs, figures } = packed
        ? stageEpochs(packed, span, fields.firstRingAt)
        : { epochs: null, figures: known };
    return { night: v.parse(Night, assembleNight(fields, span, figures)), epochs };
};
