import { SECOND } from "@/utils/time/units";

import { SESSION_KEY, isHistoryKey } from "./keys";

const FIRST_RETRY = SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/**
 * Holds each key's newest text (null removes it) until it is on disk, retrying for as
 * long as that takes. `put` writes pairs, and `inTurn` keeps other disk work apart.
 */
export const createWriteQueue = ({ put, inTurn, clock, onHealth }) => {
    const waiting = new Map();
    let round = null;
    let retryMs = 0;
    let cancelRetry = () => {};

    const save = async (pairs) => {
        try {
            await put(pairs);
        } catch {
            return false;
        }
        pairs.forEach(([key, text]) => waiting.get(key) === text && waiting.delete(key));
        return true;
    };

    const drain = async () => {
        round = null;
        const [removals, slices, history, session] = [[], [], [], []];
        for (const [key, text] of waiting) {
            if (text === null) removals.push([key, text]);
            else if (key === SESSION_KEY) session.push([key, text]);
            else (isHistoryKey(key) ? history : slices).push([key, text]);
        }
        // Removals free space for the rest. The open session is the only other copy of a
        // night, so it is never replaced before the history is safe.
        const saved = [
            await save(removals),
            await save(slices),
            (await save(history)) && (await save(session))
        ].every(Boolean);

        cancelRetry();
        if (saved === retryMs > 0) onHealth(saved);
        retryMs = saved ? 0 : Math.min(retryMs * 2 || FIRST_RETRY, SLOWEST_RETRY);
        if (!saved) cancelRetry = clock.after(retryMs, flush);
        return saved;
    };

    /** Tries to write all that waits, and resolves to whether it could. */
    const flush = () => (round ??= inTurn(drain));

    const add = (key, text) => {
        waiting.set(key, text);
        flush();
    };

    return { waiting, add, flush };
};
