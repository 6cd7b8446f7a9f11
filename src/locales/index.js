// Hermes lacks Intl.PluralRules, and i18next would quietly fall back to one and other.
import "intl-pluralrules";

import { createInstance } from "i18next";

import en from "./en";

export const createI18n = (language = "en") => {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: "en",
        resources: { en: { translation: en } },
        initAsync: false,
        // Nothing here is rendered as markup.
        interpolation: { escapeValue: false }
    });
    return i18n;
};
