import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { Animated, StyleSheet } from "react-native";

import { useFadeIn } from "@/hooks/useFadeIn";
import { SKY_FADE } from "@/timings";

const LOCATIONS = [0, 0.5, 0.85];

const SkyLayer = ({ colors, fades }) => {
    const opacity = useFadeIn(SKY_FADE, fades ? 0 : 1);
    return (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <LinearGradient
                colors={colors}
                locations={LOCATIONS}
                style={StyleSheet.absoluteFill}
            />
        </Animated.View>
    );
};

export default memo(SkyLayer);
