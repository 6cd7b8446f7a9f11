import * as v from "valibot";

import { toIso, toMs } from "@/utils/time/units";
import { isZone } from "@/utils/time/zone";

const parses = (text) => !Number.isNaN(Date.parse(text));
// An engine may read 30 February as a day in March.
const isOnCalendar = (text) => parses(text) && toIso(toMs(text)).startsWith(text);

export const between = (low, high) =>
    v.pipe(v.number(), v.minValue(low), v.maxValue(high));
export const whole = (low, high = Number.MAX_SAFE_INTEGER) =>
    v.pipe(between(low, high), v.integer());

/** A field that may be null, and is when left out. */
export const orNull = (schema) => v.nullish(schema, null);
export const flag = (initial) => v.optional(v.boolean(), initial);

// Ids end up in storage keys and file names.
export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const instant = v.pipe(
    v.string(),
    v.regex(/T.+(Z|[+-]\d\d:\d\d)$/),
    v.check(parses)
);
export const date = v.pipe(
    v.string(),
    v.isoDate(),
    v.check(isOnCalendar, "No such date")
);
export const zone = v.pipe(v.string(), v.check(isZone, "Unknown time zone"));
export const latitude = between(-90, 90);
export const longitude = between(-180, 180);
export const weekdays = v.array(whole(0, 6));
