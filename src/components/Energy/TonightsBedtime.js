import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Icon from "@/components/Shared/Icon";
import Sheet from "@/components/Shared/Sheet";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { selectTonightsBedtime } from "@/state/selectors/bedtimeSelectors";
import { selectNow } from "@/state/selectors/deviceSelectors";
import { space } from "@/theme";
import { MINUTE } from "@/utils/time/units";

import BedtimeReason from "./BedtimeReason";
import BedtimeReminder from "./BedtimeReminder";
import SleepNeed from "./SleepNeed";

const TonightsBedtime = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [open, setOpen] = useState(false);
    const bedtime = useSelector(selectTonightsBedtime);
    const passed = useSelector(
        (state) => bedtime !== null && selectNow(state) >= bedtime.at + MINUTE
    );

    const summary = () => {
        if (!bedtime) return t("energy.bedtime.unset");
        const times = {
            bedtime: format.time(bedtime.at),
            wake: format.time(bedtime.wakeAt)
        };
        return passed
            ? t("energy.bedtime.passed", times)
            : t("energy.bedtime.ahead", times);
    };

    return (
        <>
            <Touchable
                style={styles.line}
                onPress={() => setOpen(true)}
                testID="tonights-bedtime"
            >
                <Icon name="bed-outline" size={18} tone="accent" />
                <Text variant="caption" tone="text">
                    {summary()}
                </Text>
                <Icon name="chevron-forward" size={14} tone="muted" />
            </Touchable>
            <Sheet
                visible={open}
                title={t("energy.bedtime.title")}
                onClose={() => setOpen(false)}
            >
                {bedtime ? (
                    <BedtimeReason bedtime={bedtime} />
                ) : (
                    <Text tone="muted">{t("energy.bedtime.unsetHint")}</Text>
                )}
                <SleepNeed named />
                <BedtimeReminder />
            </Sheet>
        </>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.s }
});

export default TonightsBedtime;
