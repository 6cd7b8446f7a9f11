import {
    answerNotification,
    receiveNotification
} from "@/state/actions/notificationActions";
import { giveUpRing } from "@/state/actions/ringActions";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { isTooOld } from "@/utils/alarms/occurrence";
import { ringCycle } from "@/utils/alarms/ringCycle";
import { SECOND } from "@/utils/time/units";

import { startAlarmClock } from "./alarmClock";
import { followState } from "./followState";
import { createRingSound } from "./ringSound";
import { timersRun } from "./timersRun";

const RISE_STEP = SECOND;
const CHECK_EVERY = 5 * SECOND;

/** Rings in the app: by its own clock, for a notification, and at a cold start. */
export const startRinger = (context) => {
    const {
        store,
        services: { clock, scheduler },
        listen
    } = context;
    const sound = createRingSound(context);
    let cancelTimer = () => {};
    let isLive = false;
    let isStopped = false;

    const follow = () => {
        cancelTimer();
        if (!isLive) return;
        const {
            device,
            ring: { active }
        } = store.getState();
        if (!active) return sound.hush();

        const { soundId, gradual } = active.occurrence;
        const { phase, left, volume } = ringCycle(clock.now() - active.startedAt);
        if (phase === "over") return store.dispatch(giveUpRing());
        // Without timers the volume would stay half risen.
        const rises = gradual && timersRun(device);
        if (phase === "ringing") sound.ring(soundId, rises ? volume : 1);
        else sound.hush();
        cancelTimer = clock.after(
            Math.min(left, volume < 1 ? RISE_STEP : CHECK_EVERY),
            follow
        );
    };

    const onRingChange = () => {
        follow();
        if (!selectActiveRing(store.getState()))
            scheduler.dismissAlarms().catch(() => {});
    };

    const answer = (response) => store.dispatch(answerNotification(response));

    // Someone who pressed Stop on the lock screen should not hear the ring start again.
    const launch = async () => {
        const response = await scheduler.takeLaunchResponse().catch(() => null);
        if (isStopped) return;
        if (response) answer(response);
        isLive = true;
        follow();
    };

    const leftOver = selectActiveRing(store.getState());
    if (leftOver && isTooOld(leftOver, clock.now())) store.dispatch(giveUpRing());

    const stops = [
        followState(listen, [(state) => state.ring.active], onRingChange),
        followState(listen, [(state) => state.device.foreground], follow),
        startAlarmClock(context),
        scheduler.onDue((payload) => store.dispatch(receiveNotification(payload))),
        scheduler.onResponse(answer)
    ];
    launch();

    return () => {
        isStopped = true;
        stops.forEach((stop) => stop());
        cancelTimer();
        sound.hush();
    };
};
