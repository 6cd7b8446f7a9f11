import { useTranslation } from "react-i18next";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { limitsCross, suggestLimits } from "@/utils/sun/wakeLimits";

import WakeLimit from "./WakeLimit";

/** `value` holds both limits under their Settings names, and `onChange` gets the changed one. */
const WakeLimits = ({ value, onChange }) => {
    const { t } = useTranslation();

    return (
        <Group>
            {Object.entries(suggestLimits(value)).map(([field, suggested]) => (
                <WakeLimit
                    key={field}
                    label={t(`alarm.limits.switches.${field}`)}
                    timeLabel={t(`alarm.limits.times.${field}`)}
                    minute={value[field]}
                    suggested={suggested}
                    onChange={(minute) => onChange({ [field]: minute })}
                />
            ))}
            {limitsCross(value) && (
                <Text variant="caption" tone="danger" role="alert">
                    {t("alarm.limits.crossed")}
                </Text>
            )}
        </Group>
    );
};

export default WakeLimits;
