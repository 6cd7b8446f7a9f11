import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import Text from "@/components/Shared/Text";
import { colors } from "@/theme";

const STROKE = 6;

/** A score from 0 to 100 inside a ring that it fills, or a dash for none. */
const ScoreRing = ({ score, large }) => {
    const { t } = useTranslation();
    const size = large ? 108 : 80;
    const r = (size - STROKE) / 2;
    const around = 2 * Math.PI * r;
    const d = `M${size / 2} ${STROKE / 2}a${r} ${r} 0 0 1 0 ${2 * r}a${r} ${r} 0 0 1 0 ${-2 * r}`;

    return (
        <View
            accessible
            role="img"
            aria-label={
                score === null ? t("energy.noScore") : t("energy.score", { score })
            }
            style={[styles.ring, { width: size, height: size }]}
        >
            <Svg
                width={size}
                height={size}
                fill="none"
                style={StyleSheet.absoluteFill}
                aria-hidden
            >
                <Path d={d} stroke={colors.fill} strokeWidth={STROKE} />
                {score > 0 && (
                    <Path
                        d={d}
                        stroke={colors.accent}
                        strokeWidth={STROKE}
                        strokeLinecap="round"
                        strokeDasharray={[(around * score) / 100, around]}
                    />
                )}
            </Svg>
            <Text variant={large ? "display" : "title"} maxFontSizeMultiplier={1.1}>
                {score ?? "–"}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { alignItems: "center", justifyContent: "center" }
});

export default ScoreRing;
