import { createI18n } from "@/locales";
import { LANGUAGES } from "@/utils/language/languages";

import { expo } from "../../../app.json";
import {
    baseKey,
    findKeyUses,
    isPlural,
    readSource,
    readStrings
} from "../../support/localeKeys";

const english = readStrings("en");
const baseKeys = [...new Set([...english.keys()].map(baseKey))];

const placeholdersOf = (text) => [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].sort();

describe("the source", () => {
    const source = readSource();
    const uses = findKeyUses(source, [
        ...new Set(baseKeys.map((key) => key.split(".")[0]))
    ]);

    test("names no missing key", () => {
        const missing = uses.filter(
            ({ pattern }) => !baseKeys.some((key) => pattern.test(key))
        );
        expect(missing.map(({ text }) => text)).toEqual([]);
    });

    test("uses every key", () => {
        const words = new Set(source.match(/\w+/g));
        // A code can itself be built, as in `${axis}Range`.
        const isNamed = (part) =>
            words.has(part) || source.includes(`}${part.match(/[A-Z]\w*$/)}\``);
        const isUsed = (key) =>
            uses.some(({ pattern }) => pattern.exec(key)?.slice(1).every(isNamed));
        expect(baseKeys.filter((key) => !isUsed(key))).toEqual([]);
    });
});

describe.each(Object.keys(LANGUAGES))("language %s", (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;

    test("has every key and plural form, and no other", () => {
        const wanted = baseKeys.flatMap((key) =>
            english.has(key) ? key : forms.map((form) => `${key}_${form}`)
        );
        expect([...readStrings(language).keys()].sort()).toEqual(wanted.sort());
    });

    test("has the right placeholders", () => {
        const wrong = [...readStrings(language)].filter(([key, text]) => {
            const model =
                english.get(isPlural(key) ? `${baseKey(key)}_other` : key) ?? "";
            // "One snooze" may spell its count out.
            const needed = (name) => !(key.endsWith("_one") && name === "{{count}}");
            const [have, want] = [text, model].map((each) =>
                placeholdersOf(each).filter(needed)
            );
            return !text || have.join() !== want.join();
        });
        expect(wrong).toEqual([]);
    });

    // Voice control finds a control by the words on it, in their order.
    test("has labels that hold their control's visible words", () => {
        const strings = readStrings(language);
        const labels = {
            "sounds.clips.play": "{{type}}{{time}}{{length}}",
            "sounds.clips.stop": "{{type}}{{time}}{{length}}",
            "alarm.classic.edit": "{{time}}{{details}}",
            "alarm.sunrise.edit": "{{time}}{{rule}}",
            "alarm.next.labels.skip": strings.get("alarm.next.actions.skip"),
            "alarm.next.labels.undo": strings.get("alarm.next.actions.undo")
        };
        const wordsOf = (text) => text.replace(/[^\p{L}{}]/gu, "");
        for (const [key, visible] of Object.entries(labels)) {
            expect(wordsOf(strings.get(key))).toContain(wordsOf(visible));
        }
    });

    test("is what the app speaks, and what the system's prompts say", () => {
        expect(createI18n(language).t("night.goToBed")).toBe(
            readStrings(language).get("night.goToBed")
        );
        expect(Object.values(expo.locales)).toContain(
            `./src/locales/native/${language}.json`
        );
        expect([...readStrings(`native/${language}`).keys()]).toEqual([
            ...readStrings("native/en").keys()
        ]);
    });
});
