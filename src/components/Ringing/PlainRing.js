import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import { snoozeRing, stopRing } from "@/state/actions/ringActions";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { colors, space } from "@/theme";
import { canSnooze } from "@/utils/alarms/occurrence";

/** Shown if the ringing screen fails to draw: an alarm must always have a way to stop. */
const PlainRing = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const occurrence = useSelector(selectActiveRing);

    return (
        <View style={[StyleSheet.absoluteFill, styles.screen]}>
            {occurrence && canSnooze(occurrence) && (
                <Button
                    large
                    variant="primary"
                    title={t("ring.snooze")}
                    onPress={() => dispatch(snoozeRing())}
                />
            )}
            <Button large title={t("ring.stop")} onPress={() => dispatch(stopRing())} />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: {
        justifyContent: "space-evenly",
        padding: space.xl,
        backgroundColor: colors.night
    }
});

export default PlainRing;
