import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFeature } from "@/hooks/useFeature";
import { selectAlarms } from "@/state/selectors/alarmSelectors";

const NoAlarm = () => {
    const { t } = useTranslation();
    const [existing] = useSelector(selectAlarms);
    // Someone in bed who may not add an alarm gets their own to change, not a paywall.
    const id = useFeature("alarms").allowed ? "new" : existing.id;

    return (
        <Group gap="m" style={styles.centred}>
            <Text variant="heading" tone="ember" center>
                {t("night.wake.none")}
            </Text>
            <Button
                variant="ember"
                icon="alarm-outline"
                title={t("night.wake.set")}
                onPress={() => router.navigate(`/alarm/${id}`)}
            />
        </Group>
    );
};

const styles = StyleSheet.create({ centred: { alignItems: "center" } });

export default NoAlarm;
