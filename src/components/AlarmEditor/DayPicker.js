import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import WeekdayChips from "@/components/Shared/WeekdayChips";
import { useAlarmWords } from "@/hooks/useAlarmWords";

const DayPicker = ({ value, onChange }) => {
    const { t } = useTranslation();
    const words = useAlarmWords();

    return (
        <Card>
            <Group row wrap spread>
                <Text variant="label">{t("alarm.editor.repeat")}</Text>
                <Text variant="caption">{words.days(value)}</Text>
            </Group>
            <WeekdayChips
                label={t("alarm.editor.repeat")}
                value={value}
                onChange={onChange}
            />
        </Card>
    );
};

export default DayPicker;
