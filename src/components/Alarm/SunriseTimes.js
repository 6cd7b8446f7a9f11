import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Stat from "@/components/Shared/Stat";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectSunrises } from "@/state/selectors/sunriseSelectors";
import { space } from "@/theme";

const SunriseTimes = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const sunrises = useSelector(selectSunrises);

    return (
        <Group row style={styles.days}>
            {Object.entries(sunrises).map(([day, { minute, minuteThere, borrowed }]) => (
                <View key={day} style={styles.day} testID={`sunrise-${day}`}>
                    <Stat
                        label={t(`alarm.sunrise.days.${day}`)}
                        value={
                            borrowed
                                ? t("alarm.sunrise.none.short")
                                : format.clock(minuteThere)
                        }
                    />
                    {!borrowed && minuteThere !== minute && (
                        <Text variant="caption">
                            {t("alarm.sunrise.here", {
                                time: format.clock(minute)
                            })}
                        </Text>
                    )}
                </View>
            ))}
        </Group>
    );
};

const styles = StyleSheet.create({
    days: { alignItems: "flex-start", paddingVertical: space.s },
    day: { flex: 1 }
});

export default memo(SunriseTimes);
