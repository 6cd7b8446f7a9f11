import { chunk } from "@/utils/lists";
import { mean, range } from "@/utils/numbers";
import { MINUTE, toMs } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

const CURVE_POINTS = 160;

/** A night's epochs with sensor data, each as `{ from, to, motion, stage }` within it. */
export const sensedMinutes = (night, epochs) => {
    const [start, end] = [toMs(night.start), toMs(night.end)];
    return epochs
        .map(({ t, motion, stage }) => ({
            from: Math.max(start, toMs(t)),
            to: Math.min(end, toMs(t) + MINUTE),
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

export const stageSpans = (minutes) =>
    unbrokenRuns(minutes, (a, b) => a.stage === b.stage)
        .map((run) => ({ ...spanOf(run), stage: run[0].stage }))
        .filter(({ stage }) => stage !== null);

/** The stretches of a night, a minute or longer, that no sensor covered. */
export const gapSpans = (night, minutes) => {
    const covered = unbrokenRuns(minutes).map(spanOf);
    return [toMs(night.start), ...covered.map(({ to }) => to)]
        .map((from, index) => ({ from, to: covered[index]?.from ?? toMs(night.end) }))
        .filter(({ from, to }) => to - from >= MINUTE);
};

/** The movement curve as pieces of `{ at, motion }` points. It never bridges a gap. */
export const curvePieces = (minutes) =>
    unbrokenRuns(minutes).map((run) => {
        const points = chunk(run, Math.ceil(minutes.length / CURVE_POINTS)).map(
            (part) => ({
                at: (part[0].from + part.at(-1).to) / 2,
                motion: mean(part.map(({ motion }) => motion))
            })
        );
        const { from, to } = spanOf(run);
        return [{ ...points[0], at: from }, ...points, { ...points.at(-1), at: to }];
    });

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
