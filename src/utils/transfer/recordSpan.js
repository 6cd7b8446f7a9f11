import { HOUR, MINUTE } from "@/utils/time/units";
import { fixedZone, instantsAt, isZone, offsetAt } from "@/utils/time/zone";

import { Refusal, quoted } from "./refusal";
import { wallMs } from "./stamps";

const OFFSET_STEP = 15 * MINUTE;

/** How far the clock was ahead of UTC, where a record gives its start both ways. */
const impliedOffset = ({ start, exactStart }, order) => {
    if (!exactStart) return null;
    const ahead = wallMs(start, order) - exactStart;
    const offset = Math.round(ahead / OFFSET_STEP) * OFFSET_STEP;
    const isReal = Math.abs(ahead - offset) <= MINUTE && Math.abs(offset) <= 14 * HOUR;
    return isReal ? offset / MINUTE : null;
};

const zoneOf = (record, order, deviceZone) => {
    if (record.zone && isZone(record.zone)) return record.zone;
    const offsetMin = record.start.offsetMin ?? impliedOffset(record, order);
    if (offsetMin === null) {
        if (record.zone) throw new Refusal("unknownZone", quoted(record.zone));
        return deviceZone;
    }
    const offset = offsetMin * MINUTE;
    const isHome = offsetAt(wallMs(record.start, order) - offset, deviceZone) === offset;
    return isHome ? deviceZone : fixedZone(offsetMin);
};

/** Every instant that a stamp can mean: two in the hour when the clocks go back. */
const instantsOf = (stamp, order, zone) => {
    if (stamp.ms !== undefined) return [stamp.ms];
    return stamp.offsetMin === null
        ? instantsAt(stamp.days[order], stamp.minute, zone)
        : [wallMs(stamp, order) - stamp.offsetMin * MINUTE];
};

/**
 * A record's `{ start, end, zone }`. Its stated length only chooses between the readings
 * of a repeated hour, since real files give a length of 0 to whole nights.
 */
export const spanOf = (record, order, deviceZone) => {
    if ([record.start, record.end].some(({ days }) => days?.[order] === null)) {
        throw new Refusal("dateOrder");
    }
    const zone = zoneOf(record, order, deviceZone);
    const ends = instantsOf(record.end, order, zone);
    const miss = ({ start, end }) =>
        record.lengthMs ? Math.abs(end - start - record.lengthMs) : 0;
    const drift = ({ start }) =>
        record.exactStart ? Math.abs(start - record.exactStart) : 0;
    const spans = instantsOf(record.start, order, zone)
        .flatMap((start) => ends.map((end) => ({ start, end, zone })))
        // Eastsill itself keeps a night that was cut off in its first second.
        .filter(({ start, end }) => end > start || (record.own && end === start));
    if (!spans.length) throw new Refusal("endsFirst");
    return spans.reduce((best, span) =>
        miss(span) + drift(span) < miss(best) + drift(best) ? span : best
    );
};
