import { useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";

import { selectHistoryStatus } from "@/state/selectors/nightSelectors";
import { yieldToScreen } from "@/state/yieldToScreen";

/** Once the launch is over, prepares each item in its own task, ahead of the first visit. */
export const useWarmUp = (items, prepare, paused = false) => {
    const idle = useSelector(selectHistoryStatus) === "ready" && !paused;
    const [left] = useState(() => [...items]);
    const prepareNext = useEffectEvent(() => prepare(left.shift()));

    useEffect(() => {
        let wanted = idle;
        const warmUp = async () => {
            while (wanted && left.length) {
                await yieldToScreen();
                if (wanted) prepareNext();
            }
        };
        // A screen that will not load says so when it is opened.
        warmUp().catch(() => {});
        return () => {
            wanted = false;
        };
    }, [idle, left]);
};
