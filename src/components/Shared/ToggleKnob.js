import { StyleSheet, View } from "react-native";

import { colors, radius } from "@/theme";

const ToggleKnob = ({ on }) => (
    <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.knob, on && styles.knobOn]} />
    </View>
);

const styles = StyleSheet.create({
    track: {
        width: 52,
        padding: 3,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.fill
    },
    trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
    knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.muted },
    knobOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent }
});

export default ToggleKnob;
