import { sessionChanged } from "@/state/actions/sessionActions";
import { selectWindDownEnd } from "@/state/selectors/sessionSelectors";
import { WIND_DOWN_TONE } from "@/utils/model/alarm";
import { MINUTE, SECOND } from "@/utils/time/units";

import { timersRun } from "../timersRun";

const VOLUME = 0.5;
const FADE_OUT = 3 * MINUTE;
const FADE_STEP = 5 * SECOND;

/** Plays the soft tone until the timer ends, then moves the Session on to tracking. */
export const createWindDown = ({ store, services: { audio, clock } }) => {
    let endsAt = null;
    let chosenMin = null;
    let playing = false;
    let cancelStep = () => {};

    const stop = () => {
        cancelStep();
        if (playing) audio.stop("windDown");
        playing = false;
    };

    const step = () => {
        cancelStep();
        const left = endsAt - clock.now();
        if (left <= 0) return void store.dispatch(sessionChanged({ state: "tracking" }));

        // Without timers the tone would play all night.
        if (!timersRun(store.getState().device)) return stop();

        cancelStep = clock.after(Math.min(left, FADE_STEP), step);
        const volume = VOLUME * Math.min(1, left / FADE_OUT);
        if (playing) return audio.setVolume("windDown", volume);
        playing = true;
        // The night goes on just as well in silence.
        audio
            .play("windDown", { tone: WIND_DOWN_TONE }, { loop: true, volume })
            .catch(() => {});
    };

    return {
        follow: (session) => {
            const before = chosenMin;
            chosenMin = store.getState().settings.windDownMin;
            endsAt = selectWindDownEnd(store.getState());
            if (session.state === "winding") return step();
            stop();
            // Someone whose last choice was "Off" can still choose a wind-down tonight.
            const lengthened = chosenMin > before && endsAt > clock.now();
            if (lengthened && session.state === "tracking" && !session.firstRingAt) {
                store.dispatch(sessionChanged({ state: "winding" }));
            }
        },
        stop
    };
};
