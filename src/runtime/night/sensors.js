import { sessionChanged } from "@/state/actions/sessionActions";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { createMotionMeter } from "@/utils/sleep/motionMeter";

import { startListening } from "../listening";

/** The accelerometer and the microphone of one Session. `follow` switches them on or off. */
export const createSensors = (context, sessionId) => {
    const { store, services } = context;
    const meter = createMotionMeter();
    let unwatch = null;
    let listening = null;
    let closing = null;

    const onSample = (x, y, z) => {
        // A ringing phone feels its own vibration, not the sleeper.
        if (!selectActiveRing(store.getState())) meter.add(x, y, z, services.clock.now());
    };

    const saveTotals = (listener) => {
        const { session } = store.getState();
        const sounds = listener.totals();
        if (session?.id !== sessionId) return;
        if (JSON.stringify(sounds) === JSON.stringify(session.sounds)) return;
        store.dispatch(sessionChanged({ sounds }));
    };

    const stop = () => {
        unwatch?.();
        unwatch = null;
        const last = listening;
        listening = null;
        const closed = () => {
            closing = null;
            saveTotals(last);
        };
        if (last) closing = last.stop().then(closed, closed);
        return closing;
    };

    return {
        follow: (session) => {
            if (session.savingBattery) return void stop();
            unwatch ??= services.motion.watch(onSample);
            if (session.micUsed && session.state === "tracking" && !closing) {
                listening ??= startListening(context, session);
            }
        },
        takeMinute: () => {
            if (listening) saveTotals(listening);
            return { motion: meter.take(), noiseDb: listening?.takeNoiseDb() ?? null };
        },
        stop
    };
};
