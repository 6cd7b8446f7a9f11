import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import Touchable from "@/components/Shared/Touchable";
import { useAlarmWords } from "@/hooks/useAlarmWords";
import { useFormat } from "@/hooks/useFormat";
import { selectZone } from "@/state/selectors/deviceSelectors";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { localMinute } from "@/utils/time/zone";

/** The wake time and how it comes about. It opens the sunrise alarm's editor. */
const WakeTime = ({ wake: { at, limited, keptHomeTime } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useAlarmWords();
    const settings = useSelector(selectSettings);
    const minute = localMinute(at, useSelector(selectZone));

    const rule = t("alarm.sunrise.rule", {
        offset: words.offset(settings.sunriseOffsetMin),
        days: words.days(settings.sunriseRepeatDays)
    });
    const notes = [
        keptHomeTime && t("alarm.sunrise.keptHomeTime"),
        limited && t(`alarm.sunrise.limited.${limited}`)
    ].filter(Boolean);

    return (
        <>
            <Touchable
                aria-label={t("alarm.sunrise.edit", { time: format.clock(minute), rule })}
                onPress={() => router.navigate("/alarm/sunrise")}
            >
                <Group row spread>
                    <Time
                        variant="hero"
                        minute={minute}
                        style={!settings.sunriseEnabled && styles.off}
                        testID="wake-time"
                    />
                    <Icon name="options-outline" tone="muted" />
                </Group>
                <Text tone="muted">{rule}</Text>
            </Touchable>
            {notes.map((note) => (
                <Text key={note} variant="caption" tone="accent">
                    {note}
                </Text>
            ))}
        </>
    );
};

const styles = StyleSheet.create({ off: { opacity: 0.6 } });

export default WakeTime;
