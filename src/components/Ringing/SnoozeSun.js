import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useDispatch } from "react-redux";

import Emblem from "@/components/Shared/Emblem";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { snoozeRing } from "@/state/actions/ringActions";
import { colors, radius, space } from "@/theme";
import { MAX_SNOOZES, canSnooze, isTest } from "@/utils/alarms/occurrence";
import { clamp } from "@/utils/numbers";

import SunGlow from "./SunGlow";

// The smallest still holds the longest translation of its word.
const SIZES = [184, 240];

/** Snooze is the sun: the one thing that half-open eyes cannot miss. */
const SnoozeSun = ({ occurrence }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const size = clamp(useWindowDimensions().height * 0.3, ...SIZES);
    const left = MAX_SNOOZES - occurrence.snoozeCount;

    return (
        <View style={styles.stage}>
            {canSnooze(occurrence) ? (
                <SunGlow size={size * 2} />
            ) : (
                <Emblem height={size * 0.55} />
            )}
            {canSnooze(occurrence) ? (
                <Touchable
                    style={[styles.sun, { minWidth: size, minHeight: size }]}
                    onPress={() => dispatch(snoozeRing())}
                >
                    <Text variant="title" tone="onAccent" center>
                        {t("ring.snooze")}
                    </Text>
                    <Text variant="label" tone="onAccent" center>
                        {t("ring.snoozesLeft", {
                            duration: format.duration(occurrence.snoozeMin),
                            count: left
                        })}
                    </Text>
                </Touchable>
            ) : (
                <Text variant="heading" center>
                    {isTest(occurrence)
                        ? t("ring.notification.test")
                        : t("ring.noSnoozes")}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    stage: {
        flexGrow: 2,
        alignItems: "center",
        justifyContent: "center",
        gap: space.l,
        paddingVertical: space.l
    },
    sun: {
        maxWidth: "100%",
        padding: space.s,
        borderRadius: radius.round,
        backgroundColor: colors.accent
    }
});

export default SnoozeSun;
