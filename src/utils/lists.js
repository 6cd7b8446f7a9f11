import { range } from "./numbers";

/** Cuts a list into runs of at most `size`. */
export const chunk = (items, size) =>
    range(0, Math.ceil(items.length / size)).map((n) =>
        items.slice(n * size, (n + 1) * size)
    );

/** A Map from each key to its items, in order. Hermes has no `Map.groupBy`. */
export const groupBy = (items, keyOf) => {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
};
