import * as v from "valibot";

import { id as Id } from "@/utils/model/fields";
import { DAY } from "@/utils/time/units";

import { settleDateOrder } from "./dateOrder";
import { indexNights } from "./nightIndex";
import { readRecords } from "./readRecords";
import { recordToNight } from "./recordNight";
import { spanOf } from "./recordSpan";
import { Refusal, quoted, tryRecord } from "./refusal";
import { eachInSlices, part } from "./slices";

// Earlier dates come from a phone whose clock was not set.
const EARLIEST = Date.UTC(1971, 0);
// Keeps a month of nights within what one stored value can hold.
const SLEEPS_A_DAY_MAX = 40;

/**
 * Reads an export for a `phone` of `{ nights, settings, zone, now }`. Each record ends up
 * in `nights` (to add), in the count of `duplicates`, or in `refused` with its line.
 */
export const importNights = async (blocks, phone, onProgress) => {
    const { source, records, refused } = await readRecords(
        blocks,
        part(onProgress, 0, 0.4)
    );
    const order = settleDateOrder(records);
    const stored = indexNights(phone.nights);
    const added = indexNights([]);
    const result = {
        source,
        nights: [],
        duplicates: 0,
        shortened: 0,
        stripped: 0,
        refused
    };

    const take = (record) => {
        const span = spanOf(record, order, phone.zone);
        // The same record gets the same id, so it is known even after its times are edited.
        const keepsId = record.id && v.is(Id, record.id) && !added.hasId(record.id);
        const id = keepsId ? record.id : `import-${span.start}`;
        if ([stored, added].some((index) => index.hasId(id) || index.hasStart(span))) {
            result.duplicates++;
            return;
        }
        if (span.start < EARLIEST) throw new Refusal("tooOld", quoted(record.startText));
        // A day's grace for clock times that were written in another zone.
        if (span.end > phone.now + DAY) throw new Refusal("future");
        if (stored.overlaps(span)) throw new Refusal("overlap");
        if (added.countOnDayOf(span) + stored.countOnDayOf(span) >= SLEEPS_A_DAY_MAX) {
            throw new Refusal("crowded", { limit: SLEEPS_A_DAY_MAX });
        }

        const { night, isShortened, isStripped } = recordToNight(
            record,
            { id, span },
            phone
        );
        added.add(night, span);
        result.nights.push(night);
        if (isShortened) result.shortened++;
        if (isStripped) result.stripped++;
    };

    await eachInSlices(
        records,
        (record) => tryRecord(record.line, refused, () => take(record)),
        part(onProgress, 0.4, 1)
    );
    refused.sort((a, b) => a.line - b.line);
    return result;
};
