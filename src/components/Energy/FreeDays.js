import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Text from "@/components/Shared/Text";
import WeekdayChips from "@/components/Shared/WeekdayChips";
import { useAlarmWords } from "@/hooks/useAlarmWords";
import { settingsChanged } from "@/state/actions/settingsActions";

import SettingRow from "./SettingRow";

const FreeDays = ({ days }) => {
    const { t } = useTranslation();
    const words = useAlarmWords();
    const dispatch = useDispatch();
    const title = t("energy.jetLag.freeDays");

    return (
        <SettingRow
            title={title}
            detail={days.length ? words.days(days) : t("energy.jetLag.noFreeDays")}
        >
            <Text tone="muted">{t("energy.jetLag.freeDaysHint")}</Text>
            <WeekdayChips
                label={title}
                value={days}
                onChange={(freeDays) => dispatch(settingsChanged({ freeDays }))}
            />
        </SettingRow>
    );
};

export default FreeDays;
