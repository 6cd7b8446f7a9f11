import { followTravel } from "@/state/actions/placeActions";
import { selectPermission, selectZone } from "@/state/selectors/deviceSelectors";
import { selectHasTravelled } from "@/state/selectors/placeSelectors";

// Changes whenever another try could end differently. Phones give no fix in the background.
const chanceOf = (state) =>
    selectHasTravelled(state) && state.device.foreground
        ? `${selectZone(state)} ${selectPermission(state, "location")}`
        : null;

/** Moves the place along with the device. What it cannot settle, the Alarm tab asks. */
export const startTravelWatch = ({ store, listen }) => {
    const follow = () => store.dispatch(followTravel());
    follow();
    return listen({
        predicate: (action, state, before) =>
            ![null, chanceOf(before)].includes(chanceOf(state)),
        effect: follow
    });
};
