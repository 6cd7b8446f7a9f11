import { useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/locales";
import { NewerFormatError } from "@/state/storage/migrate";
import { chooseLanguage } from "@/utils/language/languages";

import Failure from "./Failure";

const LaunchFailure = ({ error, device, onRetry }) => {
    const [i18n] = useState(() => createI18n(chooseLanguage(device.read().languageTags)));
    const cause = error instanceof NewerFormatError ? "newer" : "failed";
    return (
        <I18nextProvider i18n={i18n}>
            <Failure
                title={i18n.t("common.launch.title")}
                body={i18n.t(`common.launch.${cause}`)}
                onRetry={onRetry}
            />
        </I18nextProvider>
    );
};

export default LaunchFailure;
