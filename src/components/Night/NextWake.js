import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import {
    selectSmartWakeFrom,
    selectTonightsRing
} from "@/state/selectors/sessionSelectors";
import { nameOf } from "@/utils/alarms/wording";

import NoAlarm from "./NoAlarm";

const NextWake = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const ring = useSelector(selectTonightsRing);
    const smartFrom = useSelector(selectSmartWakeFrom);

    if (!ring) return <NoAlarm />;

    const name = nameOf(t, ring);
    return (
        <Group gap="xs" testID="next-wake" style={styles.centred}>
            <Group row>
                <Icon
                    name={
                        ring.sources[0] === "sunrise" ? "sunny-outline" : "alarm-outline"
                    }
                    size={26}
                    tone="ember"
                />
                <Text variant="title" tone="ember">
                    {format.time(ring.at)}
                </Text>
            </Group>
            <Text tone="ember" center>
                {ring.snoozed ? t("night.wake.snoozed", { name }) : name}
            </Text>
            {smartFrom !== null && (
                <Text variant="caption" tone="ember" center>
                    {t("night.wake.smart", { time: format.time(smartFrom) })}
                </Text>
            )}
        </Group>
    );
};

const styles = StyleSheet.create({ centred: { alignItems: "center" } });

export default NextWake;
