import { toIso, toMs } from "@/utils/time/units";

/** Nights are stored by the UTC month of their start, so a save rewrites one month. */
export const monthAt = (ms) => toIso(ms).slice(0, 7);
// An import asks thousands of times, and UTC text is quicker cut than parsed.
export const monthOf = ({ start }) =>
    /^\d{4}-\d\d-.*Z$/.test(start) ? start.slice(0, 7) : monthAt(toMs(start));

// Frozen lists spare Immer a walk through every night.
export const withoutNights = (months, ids) =>
    Object.fromEntries(
        Object.entries(months).map(([month, nights]) => {
            const kept = nights.filter((night) => !ids.has(night.id));
            return [month, kept.length < nights.length ? Object.freeze(kept) : nights];
        })
    );

/** Adds or replaces nights, newest first. A month that is not touched keeps its identity. */
export const withNights = (months, nights) => {
    const merged = withoutNights(months, new Set(nights.map((night) => night.id)));
    const touched = {};
    for (const night of nights) {
        const month = monthOf(night);
        (touched[month] ??= [...(merged[month] ?? [])]).push(night);
    }
    for (const [month, list] of Object.entries(touched)) {
        merged[month] = Object.freeze(list.sort((a, b) => toMs(b.start) - toMs(a.start)));
    }
    return merged;
};

/**
 * The `[month, nights]` that differ. Those that grew come first, so that a night on its way
 * to another month is never absent from both.
 */
export const changedMonths = (before, after) => {
    if (before === after) return [];
    const growth = ([month, nights]) => nights.length - (before[month]?.length ?? 0);
    return Object.entries(after)
        .filter(([month, nights]) => nights !== before[month])
        .sort((a, b) => growth(b) - growth(a));
};
