import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";

import { selectHistoryStatus } from "@/state/selectors/nightSelectors";
import { yieldToScreen } from "@/state/yieldToScreen";

/** Once the launch is over, prepares each item in its own task, ahead of the first visit. */
export const useWarmUp = (items, prepare) => {
    const launched = useSelector(selectHistoryStatus) === "ready";
    const prepareNow = useEffectEvent(prepare);

    useEffect(() => {
        let wanted = launched;
        const warmUp = async () => {
            for (const item of items) {
                await yieldToScreen();
                if (wanted) prepareNow(item);
            }
        };
        // A screen that will not load says so when it is opened.
        if (launched) warmUp().catch(() => {});
        return () => {
            wanted = false;
        };
    }, [items, launched]);
};
