import {
    foregroundChanged,
    readDevice,
    readPermissions
} from "@/state/actions/deviceActions";
import { MINUTE } from "@/utils/time/units";

/** Keeps the state's time, zone and permissions true to the device. */
export const startDeviceWatch = ({ store, services: { clock, device } }) => {
    let cancelTick = () => {};

    const tick = () => {
        cancelTick();
        cancelTick = clock.after(MINUTE - (clock.now() % MINUTE), tick);
        store.dispatch(readDevice());
    };
    tick();

    const unsubscribe = device.onForegroundChange((inForeground) => {
        tick();
        store.dispatch(foregroundChanged(inForeground));
        if (inForeground) store.dispatch(readPermissions());
    });

    return () => {
        cancelTick();
        unsubscribe();
    };
};
