import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Touchable from "@/components/Shared/Touchable";
import { selectFirstWeekday } from "@/state/selectors/deviceSelectors";
import { selectRegion } from "@/state/selectors/settingsSelectors";
import { colors, radius, space } from "@/theme";

/** Shows a value, and opens Android's dialog to change it. */
const DialogButton = ({ label, text, large, picker, children }) => {
    const { t } = useTranslation();
    const { hour12 } = useSelector(selectRegion);
    const firstWeekday = useSelector(selectFirstWeekday);

    const open = () =>
        DateTimePickerAndroid.open({
            ...picker,
            is24Hour: !hour12,
            firstDayOfWeek: firstWeekday,
            positiveButton: { label: t("common.actions.ok") },
            negativeButton: { label: t("common.actions.cancel") }
        });

    return (
        <Touchable
            aria-label={label}
            aria-valuetext={text}
            onPress={open}
            style={[styles.field, large && styles.large]}
        >
            {children}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    field: {
        alignItems: "center",
        paddingHorizontal: space.l,
        paddingVertical: space.s,
        borderRadius: radius.control,
        backgroundColor: colors.fill
    },
    large: { padding: space.l, borderRadius: radius.pane }
});

export default DialogButton;
