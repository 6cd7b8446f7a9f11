import { useSyncExternalStore } from "react";

import { toIso } from "@/utils/time/units";
import { offsetAt } from "@/utils/time/zone";

/** "2027-06-21 04:43:00" */
export const wallTime = (ms, zone) =>
    toIso(ms + offsetAt(ms, zone))
        .slice(0, 19)
        .replace("T", " ");

export const useWallTime = (clock, phone) =>
    useSyncExternalStore(clock.subscribe, () => wallTime(clock.now(), phone.get().zone));
