import { useTranslation } from "react-i18next";

import { useFormat } from "./useFormat";

/** Words how long and how loud a sound was. */
export const useSoundFormat = () => {
    const { t } = useTranslation();
    const format = useFormat();
    return {
        minutes: (minutes) =>
            minutes > 0 && minutes < 1
                ? format.seconds(minutes * 60)
                : format.duration(minutes),
        db: (db) => t("sounds.decibels", { value: format.number(db) })
    };
};
