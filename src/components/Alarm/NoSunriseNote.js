import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { selectSunrises } from "@/state/selectors/sunriseSelectors";

const NoSunriseNote = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const { borrowed, minute } = useSelector(selectSunrises).today;
    if (!borrowed) return null;

    return (
        <Notice
            title={t("alarm.sunrise.none.title")}
            body={t("alarm.sunrise.none.body", { time: format.clock(minute) })}
        />
    );
};

export default NoSunriseNote;
