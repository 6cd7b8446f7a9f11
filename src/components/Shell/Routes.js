import { ExpoRoot } from "expo-router";
import { memo } from "react";

import PageLoader from "./PageLoader";

/** This must render once: a second time, ExpoRoot makes every page anew, drafts and all. */
const Routes = ({ context }) => (
    <>
        <ExpoRoot context={context} />
        <PageLoader context={context} />
    </>
);

export default memo(Routes);
