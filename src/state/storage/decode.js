import * as v from "valibot";

const without = (value, keys) =>
    Array.isArray(value)
        ? value.filter((_, index) => !keys.has(index))
        : Object.fromEntries(Object.entries(value).filter(([key]) => !keys.has(key)));

/**
 * Reads stored text as `{ value, whole }`. A damaged value keeps the entries or fields
 * that still fit, so that one bad night does not hide its month.
 */
export const decode = (text, schema) => {
    let stored;
    try {
        stored = JSON.parse(text);
    } catch {
        return { value: null, whole: false };
    }
    if (stored === null) return { value: null, whole: true };
    // An array would pass for an object that leaves every field out.
    if (Array.isArray(stored) && schema.type === "object") {
        return { value: null, whole: false };
    }

    const result = v.safeParse(schema, stored);
    if (result.success) return { value: result.output, whole: true };

    const damaged = new Set(result.issues.map((issue) => issue.path?.[0].key));
    const rest = !damaged.has(undefined) && v.safeParse(schema, without(stored, damaged));
    return { value: rest.success ? rest.output : null, whole: false };
};
