import { SECOND } from "@/utils/time/units";

import { SESSION_KEY, isAsideKey, isHistoryKey } from "./keys";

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
        const [removals, copies, slices, history, session] = [[], [], [], [], []];
        for (const [key, text] of waiting) {
            if (text === null) removals.push([key, text]);
            else if (isAsideKey(key)) copies.push([key, text]);
            else if (key === SESSION_KEY) session.push([key, text]);
            else (isHistoryKey(key) ? history : slices).push([key, text]);
        }
        // Removals free space for the rest. Nothing replaces a damaged value before its copy
        // is safe, or the open session (a night's only other copy) before the history is.
        const removed = await save(removals);
        const copied = await save(copies);
        const saved = [
            removed,
            copied && (await save(slices)),
            copied && (await save(history)) && (await save(session))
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
