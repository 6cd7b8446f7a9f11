import { range } from "./numbers";

/** Whole units that cover the values, in at most `maxSteps` even steps: an axis. */
export const roundTicks = (values, unit, maxSteps = 3) => {
    const low = Math.floor(Math.min(...values) / unit);
    const span = Math.max(1, Math.ceil(Math.max(...values) / unit) - low);
    const step = Math.ceil(span / maxSteps);
    return range(0, Math.ceil(span / step) + 1).map((n) => (low + n * step) * unit);
};

/** Whole hours, in minutes, from just before some times to just after. */
export const hoursAround = (minutes, maxSteps = 48) =>
    roundTicks([Math.min(...minutes) - 1, Math.max(...minutes) + 1], 60, maxSteps);
