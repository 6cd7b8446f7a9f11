import { HOUR } from "@/utils/time/units";

import { minuteOf } from "./occurrence";

const SAME_MORNING = 12 * HOUR;

export const isSounding = ({ payload }) =>
    payload.kind === "ring" || payload.kind === "follow-up";

export const sourcesOf = (item) =>
    (isSounding(item) && item.payload.occurrence?.sources) || [];

// Field by field, because a payload's keys may come back in another order.
const signatureOf = ({
    at,
    soundId,
    payload: { kind, title, body, canSnooze, occurrence }
}) =>
    `${at}|${soundId}|${kind}|${title}|${body}|${canSnooze}|${occurrence?.key}|${occurrence?.sources}`;

const slotOf = (item) => (isSounding(item) ? minuteOf(item.at) : null);

/** Whether an old notification is all that would wake someone without a wanted one. */
export const standsInFor = (old, wanted) =>
    Math.abs(old.at - wanted.at) <= SAME_MORNING &&
    (wanted.payload.kind === "ring" || slotOf(old) === slotOf(wanted)) &&
    sourcesOf(old).some((source) => sourcesOf(wanted).includes(source));

/**
 * The steps, `{ arm }` or `{ cancel }`, that turn what is pending into what is wanted.
 *
 * They go morning by morning, arming each before cancelling what it replaces. Wherever they
 * are cut short, every morning has the new ring or the old one, and at most one has both.
 */
export const stepsBetween = (pending, wanted) => {
    const missing = new Map(wanted.map((item) => [signatureOf(item), item]));
    const stale = pending.filter((item) => !missing.delete(signatureOf(item)));
    const arms = [...missing.values()];
    const twins = new Map(arms.filter(isSounding).map((item) => [slotOf(item), item.at]));
    const nextRingAt = wanted.find(({ payload }) => payload.kind === "ring")?.at ?? 0;

    const cancelAfter = (item) =>
        twins.get(slotOf(item)) ?? Math.max(item.at + SAME_MORNING, nextRingAt);

    return [
        ...arms.map((arm) => ({ arm, order: arm.at })),
        ...stale.map((cancel) => ({ cancel, order: cancelAfter(cancel) + 1 }))
    ].sort((a, b) => a.order - b.order);
};
