import { Animated, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import Time from "@/components/Shared/Time";
import SkyLayer from "@/components/Sky/SkyLayer";
import { useFadeIn } from "@/hooks/useFadeIn";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectDawn } from "@/state/selectors/sessionSelectors";
import { fonts } from "@/theme";
import { SKY_FADE } from "@/timings";
import { DAWN_MIN, dawnColors, isDawnBright } from "@/utils/sleep/dawn";
import { driftAt } from "@/utils/sleep/drift";
import { localMinute } from "@/utils/time/zone";

const REACH = { x: 20, y: 32 };

const toneAt = (dawn) => {
    if (dawn <= 0.2) return "ember";
    return isDawnBright(dawn) ? "onAccent" : "text";
};

const NightWindow = () => {
    const { top } = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const now = useSelector(selectNow);
    const zone = useSelector(selectZone);
    const dawn = useSelector(selectDawn);
    const opacity = useFadeIn(SKY_FADE, 0.3);
    const fontSize = Math.round(Math.min(width, height, 600) / 4.2);

    return (
        <View style={[styles.window, { paddingTop: top + REACH.y }]}>
            {dawn > 0 && (
                <>
                    <SkyLayer colors={dawnColors(dawn - 1 / DAWN_MIN)} />
                    <SkyLayer key={dawn} colors={dawnColors(dawn)} fades />
                </>
            )}
            <Animated.View style={{ opacity, transform: driftAt(now, REACH) }}>
                <Time
                    testID="night-clock"
                    role="heading"
                    aria-level={1}
                    variant="hero"
                    tone={toneAt(dawn)}
                    minute={localMinute(now, zone)}
                    maxFontSizeMultiplier={1}
                    style={[styles.time, { fontSize, lineHeight: fontSize * 1.15 }]}
                />
            </Animated.View>
        </View>
    );
};

const styles = StyleSheet.create({
    window: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingBottom: REACH.y
    },
    time: { fontFamily: fonts.regular }
});

export default NightWindow;
