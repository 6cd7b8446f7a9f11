import { catchUp } from "@/state/actions/ringActions";
import { selectAlarms, selectTimeline } from "@/state/selectors/alarmSelectors";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { MINUTE } from "@/utils/time/units";

import { followState } from "./followState";

/** Starts each ring on time while the app runs, and puts each edit in force at once. */
export const startAlarmClock = ({ store, services: { clock }, listen }) => {
    let cancelTimer = () => {};

    const setTimer = () => {
        cancelTimer();
        const wait = selectTimeline(store.getState()).upcoming[0]?.at - clock.now();
        // Anything later is seen by the minute's tick, which long timers would drift from.
        if (wait <= MINUTE) cancelTimer = clock.after(Math.max(0, wait), check);
    };

    const check = () => {
        store.dispatch(catchUp());
        setTimer();
    };

    const stops = [
        followState(listen, [selectNow, selectZone, selectSettings, selectAlarms], check),
        followState(listen, [selectTimeline], setTimer),
        () => cancelTimer()
    ];
    check();
    return () => stops.forEach((stop) => stop());
};
