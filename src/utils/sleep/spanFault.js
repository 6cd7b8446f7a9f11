import { overlapOf } from "@/utils/sun/solarNight";
import { DAY, MINUTE } from "@/utils/time/units";

import { sleepWindowOf } from "./sleepWindow";

const LONGEST = 7 * DAY;

/** Why a sleep cannot run from `start` to `end`, as `{ reason, other }`, or null. */
export const findSpanFault = ({ id, start, end }, nights, now) => {
    if (end <= start) return { reason: "order" };
    if (end > now) return { reason: "future" };
    if (end - start > LONGEST) return { reason: "long" };
    // Times are typed to the minute, so stray seconds are no overlap.
    const other = nights.find(
        (night) =>
            night.id !== id && overlapOf({ start, end }, sleepWindowOf(night)) >= MINUTE
    );
    return other ? { reason: "overlap", other } : null;
};
