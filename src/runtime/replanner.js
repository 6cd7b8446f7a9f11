import { planArmed } from "@/state/actions/scheduleActions";
import {
    selectActiveRing,
    selectIsFinished,
    selectTimeline
} from "@/state/selectors/alarmSelectors";
import { selectPermission } from "@/state/selectors/deviceSelectors";
import { selectPlan, selectReminderLeadMin } from "@/state/selectors/planSelectors";
import { selectRegion } from "@/state/selectors/settingsSelectors";
import { selectAlarmsUnreadable } from "@/state/selectors/storageSelectors";
import { minuteOf, sharePart } from "@/utils/alarms/occurrence";
import { CAP } from "@/utils/alarms/plan";
import { idsBySource, isSounding } from "@/utils/alarms/steps";
import { schedulerLabels, wordPlan } from "@/utils/alarms/wording";
import { createFormat } from "@/utils/language/format";
import { MINUTE, SECOND } from "@/utils/time/units";

import { followState } from "./followState";
import { reconcile } from "./reconcile";

const RETRY_DELAYS = [SECOND, 5 * SECOND, 15 * SECOND, MINUTE];

const TRIGGERS = [
    selectTimeline,
    selectActiveRing,
    selectRegion,
    selectReminderLeadMin,
    selectAlarmsUnreadable,
    (state) => selectPermission(state, "notifications"),
    (state) => state.device.foreground,
    (state) => state.session?.id
];

/** Keeps the system's pending notifications equal to the plan, one pass at a time. */
export const startReplanner = ({ store, services, listen }) => {
    const { clock, i18n, scheduler } = services;
    let isRunning = false;
    let isWanted = false;
    let isStopped = false;
    let failures = 0;
    let cancelRetry = () => {};
    let labelledIn = null;
    let inherited = null;

    // Alarms matter more than the names on their buttons, so they are armed regardless.
    const label = async ({ language, t }) => {
        if (labelledIn === language) return;
        await scheduler.setLabels(schedulerLabels(t)).then(
            () => (labelledIn = language),
            () => {}
        );
    };

    const keeperFor = (state, pending, wanted) => {
        const ringing = selectActiveRing(state);
        const isUnreadable = selectAlarmsUnreadable(state);
        const planned =
            isUnreadable &&
            new Set(wanted.filter(isSounding).map(({ at }) => minuteOf(at)));
        const isUnplanned = ({ at }) => isUnreadable && !planned.has(minuteOf(at));
        inherited ??= new Set(pending.filter(isUnplanned).map(({ id }) => id));

        return (item) => {
            const { occurrence } = item.payload;
            if (!occurrence || selectIsFinished(state, occurrence)) return false;
            // The system is about to deliver it, and in the background nothing else rings.
            if (ringing && item.at <= clock.now() && sharePart(ringing, occurrence))
                return true;
            // It may be all that is left of an alarm that could not be read.
            return inherited.has(item.id) && isUnplanned(item);
        };
    };

    const pass = async () => {
        await label(i18n);
        const pending = await scheduler.pending();

        isWanted = false;
        const state = store.getState();
        const format = createFormat(i18n.t, selectRegion(state));
        const wanted = wordPlan(selectPlan(state, clock.now()), i18n.t, format);
        const { armed, failed } = await reconcile(services, {
            pending,
            wanted,
            cap: CAP[state.device.platform],
            mayArm: selectPermission(state, "notifications") !== "denied",
            mustKeep: keeperFor(state, pending, wanted),
            isOutdated: () => isWanted || isStopped
        });
        return { failed, idsBySource: idsBySource(armed) };
    };

    const replan = async () => {
        isWanted = true;
        if (isRunning) return;
        isRunning = true;
        cancelRetry();

        let outcome;
        while (isWanted && !isStopped) {
            isWanted = false;
            outcome = await pass().catch(() => ({ failed: true }));
        }
        isRunning = false;
        if (isStopped) return;

        failures = outcome.failed || labelledIn !== i18n.language ? failures + 1 : 0;
        const delay = RETRY_DELAYS[Math.min(failures, RETRY_DELAYS.length) - 1];
        if (failures) cancelRetry = clock.after(delay, replan);
        store.dispatch(planArmed(outcome));
    };

    const unfollow = followState(listen, TRIGGERS, replan);
    replan();

    return () => {
        isStopped = true;
        unfollow();
        cancelRetry();
    };
};
