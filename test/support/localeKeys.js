import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

const SRC = join(__dirname, "../../src");
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = "") =>
    Object.entries(tree).flatMap(([name, value]) =>
        typeof value === "string"
            ? [[prefix + name, value]]
            : flatten(value, `${prefix}${name}.`)
    );

/** A file under src/locales, as a Map from dotted key to text. */
export const readStrings = (name) =>
    new Map(flatten(JSON.parse(readFileSync(join(SRC, `locales/${name}.json`), "utf8"))));

export const isPlural = (key) => PLURAL_FORM.test(key);
export const baseKey = (key) => key.replace(PLURAL_FORM, "");

export const readSource = () =>
    readdirSync(SRC, { recursive: true })
        // The columns name a night's fields, such as "sounds.snoreSec", which look like keys.
        .filter((file) => file.endsWith(".js") && !file.endsWith("eastsillColumns.js"))
        .map((file) => readFileSync(join(SRC, file), "utf8"))
        .join("\n");

/** Every key that the source names, as a pattern that captures each `${…}` part. */
export const findKeyUses = (source, areas) =>
    [
        ...source.matchAll(new RegExp(`(["\`])((?:${areas.join("|")})\\.\\S.*?)\\1`, "g"))
    ].map(([, , text]) => {
        const parts = text.split(/\$\{.*?\}/).map((part) => part.replaceAll(".", "\\."));
        return { text, pattern: new RegExp(`^${parts.join("(\\w+)")}(?:$|\\.)`) };
    });
