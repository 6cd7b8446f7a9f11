import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { colors } from "@/theme";

const SunGlow = ({ size }) => (
    <View aria-hidden style={styles.glow}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <Defs>
                <RadialGradient id="ring-glow">
                    <Stop offset="0.4" stopColor={colors.accent} stopOpacity={0.5} />
                    <Stop offset="0.7" stopColor={colors.accent} stopOpacity={0.12} />
                    <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Circle cx={50} cy={50} r={50} fill="url(#ring-glow)" />
        </Svg>
    </View>
);

const styles = StyleSheet.create({
    glow: { position: "absolute", pointerEvents: "none" }
});

export default SunGlow;
