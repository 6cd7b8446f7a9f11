import { selectZone } from "./deviceSelectors";
import { selectPlace, selectSettings } from "./settingsSelectors";

/** Whether the device has changed zone since the place was last chosen or confirmed. */
export const selectHasTravelled = (state) => {
    const { homeZone } = selectSettings(state);
    return (
        selectPlace(state) !== null && homeZone !== null && homeZone !== selectZone(state)
    );
};
