import { range } from "@/utils/numbers";
import { HOUR } from "@/utils/time/units";
import { instantAt, localDay } from "@/utils/time/zone";

import { sunAltitude } from "./sunAltitude";

const SPAN_HOURS = 29;
const LEAD = 2.5 * HOUR;
// A winter sun that barely rises should still look low.
const LEAST_SKY_DEGREES = 20;
const TICK_MINUTES = [0, 6 * 60, 12 * 60, 18 * 60];

const ticksBetween = (from, to, zone) =>
    range(localDay(from, zone), localDay(to, zone) + 1)
        .flatMap((day) => TICK_MINUTES.map((minute) => instantAt(day, minute, zone)))
        .filter((at) => at >= from && at <= to);

/**
 * The sun's path over a little more than a day: from now if the wake time is that near,
 * else from the evening before it. A height is the altitude, eased below the horizon so
 * that the night does not take the daylight's room.
 */
export const sunPath = (place, now, wakeAt, zone) => {
    const from = wakeAt - now <= 25 * HOUR ? now - LEAD : wakeAt - 8 * HOUR;
    const to = from + SPAN_HOURS * HOUR;
    const hours = range(0, SPAN_HOURS + 1).map((hour) => from + hour * HOUR);
    const high = Math.max(
        LEAST_SKY_DEGREES,
        ...hours.map((at) => sunAltitude(place, at))
    );

    const heightAt = (at) => {
        const altitude = sunAltitude(place, at);
        return altitude >= 0 ? altitude : altitude / (1 - (1.4 * altitude) / high);
    };
    const samples = hours.map((at) => ({ at, height: heightAt(at) }));
    const low = Math.min(0, ...samples.map(({ height }) => height));
    return {
        from,
        to,
        low,
        high,
        samples,
        heightAt,
        ticks: ticksBetween(from, to, zone)
    };
};
