/** Keeps the latest `capacity` samples. Positions count from the first ever written. */
export const createSampleRing = (capacity) => {
    const ring = new Float32Array(capacity);
    let written = 0;

    /** Takes at most `capacity` samples at a time. */
    const write = (samples) => {
        const at = written % capacity;
        const room = capacity - at;
        if (samples.length <= room) {
            ring.set(samples, at);
        } else {
            ring.set(samples.subarray(0, room), at);
            ring.set(samples.subarray(room));
        }
        written += samples.length;
    };

    /** A copy of the part of `from`–`to` that is held. */
    const copy = (from, to) => {
        const first = Math.max(from, written - capacity, 0);
        const samples = new Float32Array(Math.max(0, Math.min(to, written) - first));
        const at = first % capacity;
        const head = ring.subarray(at, at + samples.length);
        samples.set(head);
        samples.set(ring.subarray(0, samples.length - head.length), head.length);
        return samples;
    };

    /** A stretch that is held, without a copy where it can be. Good until the next write. */
    const view = (from, to) => {
        const at = from % capacity;
        const end = at + to - from;
        return end <= capacity ? ring.subarray(at, end) : copy(from, to);
    };

    return { write, copy, view };
};
