export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Null for no values, so that an absent figure never becomes NaN. */
export const mean = (values) => (values.length ? sum(values) / values.length : null);

export const median = (values) => {
    if (!values.length) return null;
    const sorted = Float64Array.from(values).sort();
    const middle = (sorted.length - 1) / 2;
    return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/** The whole numbers from `from` up to, and not including, `to`. */
export const range = (from, to) =>
    Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);

/** Maps one interval onto another, in a straight line. */
export const linearScale =
    ([fromLow, fromHigh], [toLow, toHigh]) =>
    (value) =>
        toLow + ((value - fromLow) / (fromHigh - fromLow || 1)) * (toHigh - toLow);
