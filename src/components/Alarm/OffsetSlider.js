import { useTranslation } from "react-i18next";

import Group from "@/components/Shared/Group";
import Slider from "@/components/Shared/Slider";
import Text from "@/components/Shared/Text";
import { useAlarmWords } from "@/hooks/useAlarmWords";
import { OFFSET_MAX_MIN, OFFSET_STEP_MIN } from "@/utils/model/settings";

const OffsetSlider = ({ value, onChange }) => {
    const { t } = useTranslation();
    const valueText = useAlarmWords().offset(value);

    return (
        <Group>
            <Text variant="label" tone="accent" center aria-live="polite">
                {valueText}
            </Text>
            <Slider
                label={t("alarm.offset.label")}
                value={value}
                valueText={valueText}
                min={-OFFSET_MAX_MIN}
                max={OFFSET_MAX_MIN}
                step={OFFSET_STEP_MIN}
                onChange={(minutes) => onChange(Math.round(minutes))}
            />
        </Group>
    );
};

export default OffsetSlider;
