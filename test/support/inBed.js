import { goToBed } from "@/state/actions/sessionActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { epochsKey } from "@/state/storage/keys";
import { unpackMinutes } from "@/utils/sleep/epochCodec";
import { MINUTE, toIso, toMs } from "@/utils/time/units";

import { LONDON } from "./seed";
import { startTestApp } from "./testApp";

const MIDNIGHT = "2027-01-12T00:00:00Z";

/** The instant that many minutes after midnight, which is bedtime here. */
export const atMinute = (minute) => toIso(toMs(MIDNIGHT) + minute * MINUTE);

/** An app just after Go to bed, with no wind-down and an alarm at 01:00 unless told otherwise. */
export const startInBed = async ({ napMin, settings, ...options } = {}) => {
    const app = await startTestApp({
        now: MIDNIGHT,
        alarms: [{ hour: 1 }],
        settings: { ...LONDON, windDownMin: 0, ...settings },
        ...options
    });
    await app.dispatch(goToBed(napMin));
    const { id } = app.state().session;

    return Object.assign(app, {
        until: (minute) => app.advanceTo(atMinute(minute)),
        session: () => app.state().session,
        night: () => selectNights(app.state())[0],
        epochs: () => unpackMinutes(app.stored(epochsKey(id))),
        ringTimes: () =>
            app
                .pending()
                .filter(({ payload }) => payload.kind === "ring")
                .map(({ at }) => toIso(at))
    });
};
