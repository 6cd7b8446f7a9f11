import { hasPlace } from "@/utils/place/coordinates";

import { selectZone } from "./deviceSelectors";
import { selectSettings } from "./settingsSelectors";

/** Whether the device has changed zone since the place was last chosen or confirmed. */
export const selectHasTravelled = (state) => {
    const settings = selectSettings(state);
    const { homeZone } = settings;
    return hasPlace(settings) && homeZone !== null && homeZone !== selectZone(state);
};
