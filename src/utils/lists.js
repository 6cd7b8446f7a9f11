import { range } from "./numbers";

/** Cuts a list into runs of at most `size`. */
export const chunk = (items, size) =>
    range(0, Math.ceil(items.length / size)).map((n) =>
        items.slice(n * size, (n + 1) * size)
    );
