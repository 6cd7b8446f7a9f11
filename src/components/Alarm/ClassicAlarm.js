import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import Toggle from "@/components/Shared/Toggle";
import Touchable from "@/components/Shared/Touchable";
import { useAlarmWords } from "@/hooks/useAlarmWords";
import { useFormat } from "@/hooks/useFormat";
import { setAlarmEnabled } from "@/state/actions/alarmActions";
import { space } from "@/theme";

import NextRing from "./NextRing";

const ClassicAlarm = ({ alarm: { id, hour, minute, label, repeatDays, enabled } }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const days = useAlarmWords().days(repeatDays);
    const time = useFormat().clock(hour * 60 + minute);
    const details = label ? t("alarm.classic.details", { label, days }) : days;
    const name = t("alarm.classic.name", { time, details });

    return (
        <Card style={styles.card} testID="classic-alarm">
            <Group row gap="m">
                <Touchable
                    aria-label={t("alarm.classic.edit", { time, details })}
                    onPress={() => router.navigate(`/alarm/${id}`)}
                    style={styles.summary}
                >
                    <Time minute={hour * 60 + minute} style={!enabled && styles.off} />
                    <Text tone="muted">{details}</Text>
                </Touchable>
                <Toggle
                    label={name}
                    value={enabled}
                    onChange={(on) => dispatch(setAlarmEnabled(id, on))}
                />
            </Group>
            <NextRing source={id} name={name} repeats={repeatDays.length > 0} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: space.s },
    summary: { flex: 1, paddingVertical: space.xs },
    off: { opacity: 0.6 }
});

export default memo(ClassicAlarm);
