import { createSelector } from "@reduxjs/toolkit";

import { chooseLanguage } from "@/utils/language/languages";
import { hasPlace } from "@/utils/place/coordinates";

export const selectSettings = (state) => state.settings;

/** `{ lat, lon }`, or null before a place is chosen. */
export const selectPlace = createSelector(
    [(state) => state.settings.lat, (state) => state.settings.lon],
    (lat, lon) => (hasPlace({ lat, lon }) ? { lat, lon } : null)
);

export const selectLanguage = createSelector(
    [(state) => state.settings.language, (state) => state.device.languageTags],
    (chosen, deviceTags) => chooseLanguage([chosen, ...deviceTags])
);

/** What `createFormat` needs to know. */
export const selectRegion = createSelector(
    [
        selectLanguage,
        (state) => state.device.languageTags[0],
        (state) => state.device.hour12,
        (state) => state.device.zone
    ],
    (language, deviceTag, hour12, zone) => ({ language, deviceTag, hour12, zone })
);
