import { ExpoRoot } from "expo-router";
import { useMemo } from "react";

import { useWarmUp } from "@/hooks/useWarmUp";

/** The router would otherwise load each page's code as the page opens. */
const Routes = ({ context }) => {
    const files = useMemo(() => context.keys(), [context]);
    useWarmUp(files, context);
    return <ExpoRoot context={context} />;
};

export default Routes;
