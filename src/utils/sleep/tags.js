// Stored in English, so that a tag stays one tag when the language changes.
const BUILT_IN = new Map([
    ["alcohol", "alcohol"],
    ["late coffee", "lateCoffee"],
    ["late meal", "lateMeal"],
    ["exercise", "exercise"],
    ["stress", "stress"],
    ["unwell", "unwell"]
]);
const OWN_TAGS_OFFERED = 12;

/** A built-in tag in the app's language; one's own as it was typed. */
export const tagName = (t, tag) =>
    BUILT_IN.has(tag) ? t(`sleep.tags.${BUILT_IN.get(tag)}`) : tag;

/** The built-in tags, then the user's most recent own ones. */
export const offeredTags = (nights) =>
    [...new Set([...BUILT_IN.keys(), ...nights.flatMap((night) => night.tags)])].slice(
        0,
        BUILT_IN.size + OWN_TAGS_OFFERED
    );

/** Adds a typed tag, reusing a known one that differs only in case or spacing. */
export const withTypedTag = (t, tags, typed, known) => {
    const clean = typed.replace(/^\s*#/, "").trim().replace(/\s+/g, " ");
    if (!clean) return tags;
    const same = (name) => name.toLowerCase() === clean.toLowerCase();
    const twin = [...tags, ...known].find((tag) => same(tag) || same(tagName(t, tag)));
    return [...new Set([...tags, twin ?? clean])];
};
