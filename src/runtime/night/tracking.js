import { endSession, sessionChanged } from "@/state/actions/sessionActions";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { selectTonightsRing } from "@/state/selectors/sessionSelectors";
import { endOfEpochs } from "@/utils/sleep/epochCodec";
import { planOf } from "@/utils/sleep/sessionRules";
import { DAY, toMs } from "@/utils/time/units";

import { followRings } from "./followRings";
import { checkBattery, checkStirring } from "./minuteChecks";
import { createNightDisplay } from "./nightDisplay";
import { startRecorder } from "./recorder";
import { createSensors } from "./sensors";
import { createWindDown } from "./windDown";

/** Runs one Session from Go to bed on. Call `follow` whenever the state changes. */
export const startTracking = (context, opened) => {
    const { store, services } = context;
    const start = toMs(opened.start);
    const sensors = createSensors(context, opened.id);
    const parts = [createNightDisplay(context), sensors, createWindDown(context)];
    let lastMove = { state: opened.state, at: start };

    const awakeUntil = () => endOfEpochs(recorder.epochs());

    const onMinute = ({ motion }, minuteStart) => {
        if (services.clock.now() - start >= DAY) {
            return store.dispatch(endSession("timeout", awakeUntil()));
        }
        checkStirring(context, { motion, minuteStart, handledAt: lastMove.at });
        checkBattery(context);
    };

    const followAlarms = (session) => {
        const state = store.getState();
        if (session.firstRingAt || selectActiveRing(state)) return;
        const plan = planOf(selectTonightsRing(state));
        if (Object.keys(plan).some((field) => plan[field] !== session[field])) {
            store.dispatch(sessionChanged(plan));
        }
    };

    const recorder = startRecorder(context, opened, {
        takeMinute: sensors.takeMinute,
        onMinute
    });
    const unfollowRings = followRings(context, awakeUntil);
    checkBattery(context);

    const stop = () => {
        recorder.stop();
        unfollowRings();
        return Promise.all(parts.map((part) => part.stop()));
    };

    return {
        id: opened.id,
        follow: (session) => {
            if (session.state !== lastMove.state) {
                lastMove = { state: session.state, at: services.clock.now() };
            }
            followAlarms(session);
            parts.forEach((part) => part.follow(session));
        },
        /** Stops without writing anything more. */
        stop,
        /** Stops, and resolves to the night's epochs. */
        finish: async () => {
            recorder.recordLastMinute();
            await stop();
            return recorder.epochs();
        }
    };
};
