import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { skyColors } from "@/utils/sun/skyColors";
import { sunAltitude } from "@/utils/sun/sunAltitude";

import { selectNow } from "./deviceSelectors";
import { selectPlace } from "./settingsSelectors";

// Until there is a place, the sky waits just before dawn.
const BEFORE_DAWN = -3;

export const selectSkyColors = createSelector(
    [selectPlace, selectNow],
    (place, now) => skyColors(place ? sunAltitude(place, now) : BEFORE_DAWN),
    {
        memoize: lruMemoize,
        memoizeOptions: { resultEqualityCheck: (a, b) => a.join() === b.join() }
    }
);
