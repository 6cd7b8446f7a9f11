/** Each language's own name, and its moment patterns for a date without a year. */
export const LANGUAGES = {
    en: { name: "English", short: "D MMM", weekday: "ddd D MMM" },
    es: { name: "Español", short: "D MMM", weekday: "ddd D MMM" },
    fr: { name: "Français", short: "D MMM", weekday: "ddd D MMM" },
    de: { name: "Deutsch", short: "D. MMM", weekday: "ddd, D. MMM" },
    it: { name: "Italiano", short: "D MMM", weekday: "ddd D MMM" },
    "pt-BR": { name: "Português (Brasil)", short: "D MMM", weekday: "ddd, D [de] MMM" },
    nl: { name: "Nederlands", short: "D MMM", weekday: "ddd D MMM" },
    pl: { name: "Polski", short: "D MMM", weekday: "ddd, D MMM" },
    ja: { name: "日本語", short: "M月D日", weekday: "M月D日(ddd)" },
    ko: { name: "한국어", short: "M월 D일", weekday: "M월 D일 (ddd)" },
    "zh-CN": { name: "简体中文", short: "M月D日", weekday: "M月D日 ddd" }
};

const baseOf = (tag) => tag.split("-")[0].toLowerCase();
const CODE_BY_BASE = new Map(Object.keys(LANGUAGES).map((code) => [baseOf(code), code]));

/** The first of these language tags that the app speaks, or English. */
export const chooseLanguage = (tags) =>
    tags.map((tag) => CODE_BY_BASE.get(baseOf(tag))).find(Boolean) ?? "en";
