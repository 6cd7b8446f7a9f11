import { useTranslation } from "react-i18next";

import LimitsSheet from "./LimitsSheet";

/** Takes the `question` of `useSunriseSwitch`. */
const PolarQuestion = ({ settings, ...answers }) => {
    const { t } = useTranslation();
    if (!settings) return null;

    return (
        <LimitsSheet settings={settings} body={t("alarm.limits.polar")} {...answers} />
    );
};

export default PolarQuestion;
