import { chunk } from "@/utils/lists";
import { mean, range } from "@/utils/numbers";
import { MINUTE, toMs } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

import { unpackMinutes } from "./epochCodec";
import { sleepWindowOf } from "./sleepWindow";

const CURVE_POINTS = 160;

const sensedMinutes = (packed, start, end) => {
    const first = toMs(packed.start);
    return unpackMinutes(packed)
        .map(({ motion, stage }, index) => ({
            from: Math.max(start, first + index * MINUTE),
            to: Math.min(end, first + (index + 1) * MINUTE),
            motion,
            stage
        }))
        .filter(({ from, to, motion }) => motion !== null && to > from);
};

const unbrokenRuns = (minutes, belongTogether = () => true) => {
    const runs = [];
    minutes.forEach((minute, index) => {
        const last = minutes[index - 1];
        if (last?.to === minute.from && belongTogether(last, minute))
            runs.at(-1).push(minute);
        else runs.push([minute]);
    });
    return runs;
};

const spanOf = (run) => ({ from: run[0].from, to: run.at(-1).to });

const gapsBetween = (spans, start, end) =>
    [start, ...spans.map(({ to }) => to)]
        .map((from, index) => ({ from, to: spans[index]?.from ?? end }))
        .filter(({ from, to }) => to - from >= MINUTE);

const curveOf = (run, minutesPerPoint) => {
    const points = chunk(run, minutesPerPoint).map((part) => ({
        at: (part[0].from + part.at(-1).to) / 2,
        motion: mean(part.map(({ motion }) => motion))
    }));
    const { from, to } = spanOf(run);
    return [{ ...points[0], at: from }, ...points, { ...points.at(-1), at: to }];
};

/**
 * What there is to draw of a night: its `gaps` and `stages` as `{ from, to }` spans, and its
 * `curves` of `{ at, motion }` points, one for each stretch that a sensor covered.
 */
export const nightTimeline = (night, packed) => {
    const { start, end } = sleepWindowOf(night);
    const minutes = sensedMinutes(packed, start, end);
    const covered = unbrokenRuns(minutes);
    return {
        gaps: gapsBetween(covered.map(spanOf), start, end),
        stages: unbrokenRuns(minutes, (a, b) => a.stage === b.stage)
            .filter(([{ stage }]) => stage !== null)
            .map((run) => ({ ...spanOf(run), stage: run[0].stage })),
        curves: covered.map((run) =>
            curveOf(run, Math.ceil(minutes.length / CURVE_POINTS))
        )
    };
};

/** The instants of round clock times within a span. */
export const timeTicks = ({ start, end }, zone) => {
    const eighthMin = (end - start) / MINUTE / 8;
    const stepMin = [1, 5, 15, 30].find((min) => min >= eighthMin);
    const step = (stepMin ?? 60 * Math.ceil(eighthMin / 60)) * MINUTE;
    const offset = offsetAt(start, zone);
    return range(
        Math.ceil((start + offset) / step),
        Math.floor((end + offset) / step) + 1
    ).map((n) => n * step - offset);
};
