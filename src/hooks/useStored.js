import { useEffect, useState } from "react";

import { useServices } from "./useServices";

const LOADING = { status: "loading", value: null };

const readAhead = new Map();

/** Returns a function after which `onResult` is no longer called. */
const startReading = (vault, { key, schema, revision }, onResult) => {
    let wanted = true;
    const settle = (status, value) =>
        wanted && onResult({ key, revision, status, value });
    vault.read(key, schema).then(
        (value) => settle("ready", value),
        () => settle("failed", null)
    );
    return () => {
        wanted = false;
    };
};

/**
 * Reads a value that stays out of the store, such as a night's epochs. The status is
 * "loading", "ready" or "failed". It is read again whenever `revision` changes.
 */
export const useStored = (key, schema, revision) => {
    const { vault } = useServices();
    const [result, setResult] = useState(readAhead.get(key) ?? LOADING);
    const outdated = result.key !== key || result.revision !== revision;

    useEffect(() => {
        if (outdated) return startReading(vault, { key, schema, revision }, setResult);
    }, [vault, key, schema, revision, outdated]);

    return result.key === key ? result : LOADING;
};

/** Holds a value while a link to its page shows, so that the page opens with it. */
export const useReadAhead = (key, schema, revision) => {
    const { vault } = useServices();

    useEffect(() => {
        if (!key) return;
        const stop = startReading(vault, { key, schema, revision }, (result) => {
            if (result.status === "ready") readAhead.set(key, result);
        });
        return () => {
            stop();
            readAhead.delete(key);
        };
    }, [vault, key, schema, revision]);
};
