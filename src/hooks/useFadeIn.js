import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

/** An opacity that rises once on mounting, or at once under "reduce motion". */
export const useFadeIn = (duration, from = 0) => {
    const [opacity] = useState(() => new Animated.Value(from));

    useEffect(() => {
        if (from === 1) return opacity.setValue(1);
        let mounted = true;
        const fade = Animated.timing(opacity, {
            toValue: 1,
            duration,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: Platform.OS !== "web"
        });
        AccessibilityInfo.isReduceMotionEnabled()
            .catch(() => true)
            .then((reduced) => mounted && (reduced ? opacity.setValue(1) : fade.start()));
        return () => {
            mounted = false;
            fade.stop();
        };
    }, [duration, from, opacity]);

    return opacity;
};
