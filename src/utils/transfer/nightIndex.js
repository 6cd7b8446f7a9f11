import { exclusionOf } from "@/utils/sleep/sleepDays";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { overlapOf } from "@/utils/sun/solarNight";
import { DAY, MINUTE } from "@/utils/time/units";

const SAME_SLEEP_OVERLAP = 30 * MINUTE;

const dayOf = ({ start }) => Math.floor(start / DAY);

/** Answers, without a search through every night, whether a `{ start, end }` is known. */
export const indexNights = (nights) => {
    const ids = new Set();
    const days = new Map();
    const startingOn = (day) => days.get(day) ?? [];
    const someNear = (span, test) =>
        [-1, 0, 1].some((step) => startingOn(dayOf(span) + step).some(test));

    const add = (night, { start, end }) => {
        const span = { start, end, night };
        if (!days.has(dayOf(span))) days.set(dayOf(span), []);
        days.get(dayOf(span)).push(span);
        ids.add(night.id);
    };
    nights.forEach((night) => add(night, sleepWindowOf(night)));

    return {
        add,
        hasId: (id) => ids.has(id),
        /**
         * To the minute, because spreadsheets drop the seconds. A false start that ended
         * before the real one is a record of its own.
         */
        hasStart: (span) =>
            someNear(
                span,
                (known) =>
                    Math.abs(known.start - span.start) < MINUTE &&
                    overlapOf(known, span) > 0
            ),
        /** Whether adding the span would count the same sleep twice. */
        overlaps: (span) =>
            someNear(
                span,
                (known) =>
                    !exclusionOf(known.night) &&
                    overlapOf(known, span) >= SAME_SLEEP_OVERLAP
            ),
        countOnDayOf: (span) => startingOn(dayOf(span)).length
    };
};
