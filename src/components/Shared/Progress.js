import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/theme";
import { clamp } from "@/utils/numbers";

/** `share` runs from 0 to 1. */
const Progress = ({ label, share, color = colors.accent }) => {
    const percent = Math.round(clamp(share, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.bar}
        >
            <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        alignSelf: "stretch",
        height: 8,
        borderRadius: radius.round,
        backgroundColor: colors.fill
    }
});

export default Progress;
