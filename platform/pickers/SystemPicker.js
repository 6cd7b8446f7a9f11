import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";

import { TARGET, colors } from "@/theme";

import DialogButton from "./DialogButton";

/**
 * Picks an instant on a UTC clock. UTC has no skipped hours, and is the same to the system
 * and to Hermes, whose Date keeps the old zone after travel.
 */
const SystemPicker = ({ mode, ms, limits, onChange, ...face }) => {
    const picker = {
        ...limits,
        mode,
        value: new Date(ms),
        timeZoneName: "UTC",
        onValueChange: (event, date) => onChange(date.getTime())
    };

    return Platform.OS === "android" ? (
        <DialogButton picker={picker} {...face} />
    ) : (
        <DateTimePicker
            {...picker}
            accessibilityLabel={face.label}
            display={face.large ? "spinner" : "compact"}
            themeVariant="dark"
            accentColor={colors.accent}
            style={face.large ? styles.wheels : styles.compact}
        />
    );
};

const styles = StyleSheet.create({
    wheels: { alignSelf: "center", maxWidth: "100%" },
    compact: { minHeight: TARGET }
});

export default SystemPicker;
