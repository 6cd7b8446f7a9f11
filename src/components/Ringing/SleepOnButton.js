import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import { useFormat } from "@/hooks/useFormat";
import { stopRing } from "@/state/actions/ringActions";
import { selectSleepOnUntil } from "@/state/selectors/alarmSelectors";
import { space } from "@/theme";

/** Its place is kept when it is not offered, which holds Snooze and Stop apart. */
const SleepOnButton = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const until = useSelector(selectSleepOnUntil);

    return (
        <View style={styles.place}>
            {until !== null && (
                <Button
                    icon="moon-outline"
                    title={t("ring.sleepOn", { time: format.time(until) })}
                    onPress={() => dispatch(stopRing({ sleepOn: true }))}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ place: { minHeight: 64, paddingBottom: space.l } });

export default SleepOnButton;
