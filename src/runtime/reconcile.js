import { standsInFor, stepsBetween } from "@/utils/alarms/steps";

const farthest = (items) =>
    items.reduce((far, item) => (item.at > far.at ? item : far), items[0]);

/**
 * One pass: makes what is pending match `wanted`, without ever going over `cap`.
 *
 * `mustKeep` spares a notification that the plan does not know. `isOutdated` ends the pass
 * early, when another is waiting. Resolves to what is pending afterwards, and whether any
 * call failed.
 */
export const reconcile = async ({ clock, scheduler }, job) => {
    const { pending, wanted, cap, mayArm, mustKeep, isOutdated } = job;
    const steps = stepsBetween(pending, wanted, clock.now());
    const armed = new Set(pending);
    const notArmed = [];
    let refused = !mayArm;
    let failed = false;

    const attempt = (call) => call.catch(() => void (failed = true));

    const cancel = (item) =>
        attempt(scheduler.cancel(item.id).then(() => armed.delete(item)));

    const makeRoomFor = async (item) => {
        const stale = steps.map((step) => step.cancel).filter((old) => armed.has(old));
        const outranked = (old) => item.payload.kind === "ring" && old.at > item.at;
        const victim =
            farthest(stale.filter((old) => !mustKeep(old))) ??
            farthest(stale.filter(outranked));
        if (victim) await cancel(victim);
    };

    const arm = async (item) => {
        if (!refused && armed.size >= cap) await makeRoomFor(item);
        if (refused || armed.size >= cap || item.at <= clock.now()) return false;

        const id = await attempt(scheduler.schedule(item.at, item.soundId, item.payload));
        refused = id === null;
        if (id) armed.add({ ...item, id });
        return Boolean(id);
    };

    const isNeeded = (old) =>
        mustKeep(old) || notArmed.some((item) => standsInFor(old, item));

    for (const step of steps) {
        if (isOutdated()) break;
        if (step.arm && !(await arm(step.arm))) notArmed.push(step.arm);
        if (armed.has(step.cancel) && !isNeeded(step.cancel)) await cancel(step.cancel);
    }
    return { armed: [...armed], failed };
};
