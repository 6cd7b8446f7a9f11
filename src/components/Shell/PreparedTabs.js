import { useIsFocused } from "expo-router";
import { createContext, startTransition, useEffect, useState } from "react";

import { TABS } from "./tabs";

const NONE = [];

/** The routes of the tabs that stand ready to be shown. */
export const PreparedContext = createContext(NONE);

/**
 * Prepares one hidden tab after another, in slices that let touches through. It starts over
 * after a page has covered the tabs, so that going back waits only for the chosen one.
 */
const PreparedTabs = ({ children }) => {
    const uncovered = useIsFocused();
    const [prepared, setPrepared] = useState(NONE);

    useEffect(() => {
        const next = TABS[prepared.length];
        startTransition(() => {
            if (!uncovered) setPrepared(NONE);
            else if (next) setPrepared([...prepared, next.route]);
        });
    }, [prepared, uncovered]);

    return <PreparedContext value={prepared}>{children}</PreparedContext>;
};

export default PreparedTabs;
