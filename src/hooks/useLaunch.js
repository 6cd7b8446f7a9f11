import { useEffect, useState } from "react";

import { loadHistory } from "@/state/actions/nightActions";
import { yieldToScreen } from "@/state/yieldToScreen";

// Android can rebuild the screens while JavaScript lives on, and a second runtime would
// ring twice.
const launches = new WeakMap();

/** Opens the app once for a set of services. Gives `app` or `error`, and `retry`. */
export const useLaunch = (open, services) => {
    const [outcome, setOutcome] = useState({});
    const waiting = !outcome.app && !outcome.error;

    useEffect(() => {
        if (!waiting) return;
        if (!launches.has(services)) launches.set(services, open(services));
        launches.get(services).then(
            (app) => setOutcome({ app }),
            (error) => {
                launches.delete(services);
                setOutcome({ error });
            }
        );
    }, [open, services, waiting]);

    useEffect(() => {
        yieldToScreen().then(() => outcome.app?.store.dispatch(loadHistory()));
    }, [outcome.app]);

    return { ...outcome, retry: () => setOutcome({}) };
};
