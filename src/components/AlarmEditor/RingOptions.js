import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Choice from "@/components/Shared/Choice";
import Row from "@/components/Shared/Row";
import ToggleRow from "@/components/Shared/ToggleRow";
import { useFormat } from "@/hooks/useFormat";
import { SNOOZE_CHOICES } from "@/utils/model/alarm";

import SoundField from "./SoundField";

/** How an alarm rings. Each prop is the `{ value, onChange }` of one field. */
const RingOptions = ({ sound, gradual, snooze }) => {
    const { t } = useTranslation();
    const format = useFormat();

    return (
        <Card gap="s">
            <SoundField {...sound} />
            <ToggleRow
                icon="volume-medium-outline"
                title={t("alarm.editor.gradual")}
                detail={t("alarm.editor.gradualDetail")}
                {...gradual}
            />
            <Row icon="timer-outline" title={t("alarm.editor.snooze")} />
            <Choice
                label={t("alarm.editor.snooze")}
                options={SNOOZE_CHOICES.map((value) => ({
                    value,
                    title: format.duration(value)
                }))}
                {...snooze}
            />
        </Card>
    );
};

export default RingOptions;
