import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { bedtimesFor, tonightsBedtime } from "@/utils/energy/bedtime";

import { selectUpcoming } from "./alarmSelectors";
import { selectNow, selectZone } from "./deviceSelectors";
import { selectBedtimeLeadMin } from "./energySelectors";

const selectBedtimes = createSelector(
    [selectUpcoming, selectBedtimeLeadMin, selectZone],
    bedtimesFor,
    { memoize: lruMemoize }
);

/** `{ at, wakeAt }`, or null with no alarm to wake for by tomorrow. */
export const selectTonightsBedtime = (state) =>
    tonightsBedtime(selectBedtimes(state), selectNow(state), selectZone(state));
