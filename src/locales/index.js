// Hermes lacks Intl.PluralRules, and i18next would quietly fall back to one and other.
import "intl-pluralrules";

import { createInstance } from "i18next";

import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import it from "./it.json";
import ja from "./ja.json";
import ko from "./ko.json";
import nl from "./nl.json";
import pl from "./pl.json";
import ptBR from "./pt-BR.json";
import zhCN from "./zh-CN.json";

const STRINGS = { de, en, es, fr, it, ja, ko, nl, pl, "pt-BR": ptBR, "zh-CN": zhCN };

export const createI18n = (language = "en") => {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: "en",
        resources: Object.fromEntries(
            Object.entries(STRINGS).map(([code, translation]) => [code, { translation }])
        ),
        initAsync: false,
        // Nothing here is rendered as markup.
        interpolation: { escapeValue: false }
    });
    return i18n;
};
