import { ringEarly } from "@/state/actions/ringActions";
import { sessionChanged } from "@/state/actions/sessionActions";
import { selectNextRing } from "@/state/selectors/alarmSelectors";
import {
    selectRunningSession,
    selectSmartWakeFrom
} from "@/state/selectors/sessionSelectors";
import { wakesEarly } from "@/utils/sleep/sessionRules";
import { toIso } from "@/utils/time/units";

const LOW_BATTERY_PERCENT = 10;

/** What is left of a low battery is kept for the alarm, until a charger is plugged in. */
export const checkBattery = async ({ store, services: { battery, clock } }) => {
    const reading = await battery.read().catch(() => null);
    const session = selectRunningSession(store.getState());
    if (!reading || !session) return;
    if (reading.charging) store.dispatch(sessionChanged({ savingBattery: false }));
    else if (Math.round(reading.level * 100) <= LOW_BATTERY_PERCENT) {
        const lowBatteryAt = session.lowBatteryAt ?? toIso(clock.now());
        store.dispatch(sessionChanged({ savingBattery: true, lowBatteryAt }));
    }
};

/** Smart wake. `minute` is `{ motion, minuteStart, handledAt }`. */
export const checkStirring = ({ store }, minute) => {
    const state = store.getState();
    const from = selectSmartWakeFrom(state);
    if (from !== null && state.session.state === "tracking" && wakesEarly(minute, from)) {
        store.dispatch(ringEarly(selectNextRing(state)));
    }
};
