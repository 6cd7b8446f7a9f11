// Long jobs take `onProgress(fraction)` and await it, so the caller can let a frame through.

const ITEMS_PER_SLICE = 25;

/** The `onProgress` of a step that fills one part of a job's bar. */
export const part = (onProgress, from, to) => (fraction) =>
    onProgress(from + fraction * (to - from));

/** Calls `work(from, to)` over a length, one slice at a time. */
export const inSlices = async (length, size, work, onProgress) => {
    for (let from = 0; from < length; from += size) {
        const to = Math.min(from + size, length);
        await work(from, to);
        await onProgress(to / length);
    }
};

export const eachInSlices = (items, visit, onProgress) =>
    inSlices(
        items.length,
        ITEMS_PER_SLICE,
        (from, to) => items.slice(from, to).forEach((item) => visit(item)),
        onProgress
    );

/** Calls `take(chunk)` over some bytes. */
export const eachChunk = (bytes, size, take, onProgress) =>
    inSlices(
        bytes.length,
        size,
        (from, to) => take(bytes.subarray(from, to)),
        onProgress
    );
