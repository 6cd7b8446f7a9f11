import { groupBy } from "@/utils/lists";

import { SAME_MORNING, byTime, minuteOf, sharePart } from "./occurrence";

export const isSounding = ({ payload }) =>
    payload.kind === "ring" || payload.kind === "follow-up";

const sourcesOf = (item) => (isSounding(item) && item.payload.occurrence?.sources) || [];

/** A Map from each source to the ids of its pending notifications, soonest first. */
export const idsBySource = (pending) => {
    const pairs = [...pending]
        .sort(byTime)
        .flatMap((item) => sourcesOf(item).map((source) => [source, item.id]));
    const groups = [...groupBy(pairs, ([source]) => source)];
    return new Map(groups.map(([source, own]) => [source, own.map(([, id]) => id)]));
};

const sameRing = (a, b) => a?.key === b?.key && a?.sources.length === b?.sources.length;

const isSame = ({ soundId, payload }, other) =>
    soundId === other.soundId &&
    payload.kind === other.payload.kind &&
    payload.title === other.payload.title &&
    payload.body === other.payload.body &&
    payload.canSnooze === other.payload.canSnooze &&
    sameRing(payload.occurrence, other.payload.occurrence);

// With seconds to go, new wording is not worth the risk of both copies sounding.
const isSameFollowUp = ({ payload }, other, now) =>
    payload.occurrence?.at <= now &&
    other.payload.kind === "follow-up" &&
    sharePart(payload.occurrence, other.payload.occurrence);

/** Pairs off what is both pending and wanted, and gives the rest of each. */
const differences = (pending, wanted, now) => {
    const wantedAt = groupBy(wanted, ({ at }) => at);
    const missing = new Set(wanted);
    const matchOf = (item) =>
        wantedAt
            .get(item.at)
            ?.find((each) => isSame(each, item) || isSameFollowUp(each, item, now));
    const stale = pending.filter((item) => !missing.delete(matchOf(item)));
    return { stale, arms: [...missing] };
};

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
export const stepsBetween = (pending, wanted, now) => {
    const { stale, arms } = differences(pending, wanted, now);
    const twins = new Map(arms.filter(isSounding).map((item) => [slotOf(item), item.at]));
    const nextRingAt = wanted.find(({ payload }) => payload.kind === "ring")?.at ?? 0;

    const cancelAfter = (item) =>
        twins.get(slotOf(item)) ?? Math.max(item.at + SAME_MORNING, nextRingAt);

    return [
        ...arms.map((arm) => ({ arm, order: arm.at })),
        ...stale.map((cancel) => ({ cancel, order: cancelAfter(cancel) + 1 }))
    ].sort((a, b) => a.order - b.order);
};
