import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectHistoryStatus } from "@/state/selectors/nightSelectors";
import { yieldToScreen } from "@/state/yieldToScreen";

const loadPages = async (context) => {
    for (const page of context.keys()) {
        await yieldToScreen();
        context(page);
    }
};

/** Loads each page's code once the launch is over, and not as the page opens. */
const PageLoader = ({ context }) => {
    const launched = useSelector(selectHistoryStatus) === "ready";

    useEffect(() => {
        // A page that will not load says so when it is opened.
        if (launched) loadPages(context).catch(() => {});
    }, [launched, context]);

    return null;
};

export default PageLoader;
