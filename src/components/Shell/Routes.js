import { ExpoRoot } from "expo-router";

import { useWarmUp } from "@/hooks/useWarmUp";

/** The router would otherwise load each page's code as the page opens. */
const Routes = ({ context }) => {
    useWarmUp(context.keys(), context);
    return <ExpoRoot context={context} />;
};

export default Routes;
