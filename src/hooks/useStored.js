import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/**
 * Reads a value that stays out of the store, such as a night's epochs. The status is
 * "loading", "ready" or "failed". It is read again whenever `revision` changes.
 */
export const useStored = (key, schema, revision) => {
    const { vault } = useServices();
    const [result, setResult] = useState({});

    useEffect(() => {
        let current = true;
        const settle = (status, value) => current && setResult({ key, status, value });
        vault.read(key, schema).then(
            (value) => settle("ready", value),
            () => settle("failed", null)
        );
        return () => {
            current = false;
        };
    }, [vault, key, schema, revision]);

    return result.key === key ? result : { status: "loading", value: null };
};
