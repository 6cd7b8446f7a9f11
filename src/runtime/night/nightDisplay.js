import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { selectDawn } from "@/state/selectors/sessionSelectors";
import { dawnBrightness } from "@/utils/sleep/dawn";
import { SECOND } from "@/utils/time/units";

const DAWN_STEP = 2 * SECOND;

// A screen that will not dim is no reason to lose the night.
const attempt = (call) => call.catch(() => {});

/** Keeps the screen awake and dim, and raises it with the dawn light. */
export const createNightDisplay = ({ store, services: { clock, display } }) => {
    let level = null;
    let cancelStep = () => {};

    /** Null is the user's own brightness. */
    const setLevel = (wanted) => {
        if (wanted === level) return;
        level = wanted;
        attempt(
            level === null ? display.restoreBrightness() : display.setBrightness(level)
        );
    };

    const follow = () => {
        cancelStep();
        const state = store.getState();
        const dawn = selectDawn(state, clock.now());
        // Snooze and Stop have to be readable, however early the alarm rings.
        const restored =
            !state.device.foreground || (selectActiveRing(state) && dawn < 1);
        setLevel(restored ? null : dawnBrightness(dawn));
        if (!restored && dawn > 0 && dawn < 1)
            cancelStep = clock.after(DAWN_STEP, follow);
    };

    attempt(display.setNightMode(true));
    return {
        follow,
        stop: () => {
            cancelStep();
            setLevel(null);
            attempt(display.setNightMode(false));
        }
    };
};
