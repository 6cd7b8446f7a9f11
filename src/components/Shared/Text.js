import { use } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { colors, type } from "@/theme";

import { GrowthContext } from "./Pinned";

// Type that is already large grows less, or a time would not fit a small phone.
const GROWTH = { hero: 1.2, display: 1.3, title: 1.5, heading: 1.7 };

const Text = ({ variant = "body", tone, center, style, ...rest }) => (
    <NativeText
        lineBreakStrategyIOS="hangul-word"
        maxFontSizeMultiplier={Math.min(GROWTH[variant] ?? Infinity, use(GrowthContext))}
        style={[
            styles.text,
            styles[variant],
            tones[tone ?? (variant === "caption" ? "muted" : "text")],
            center && styles.center,
            style
        ]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    ...type,
    text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
    center: { textAlign: "center" }
});

const tones = StyleSheet.create(
    Object.fromEntries(
        ["text", "muted", "accent", "onAccent", "danger", "ember"].map((tone) => [
            tone,
            { color: colors[tone] }
        ])
    )
);

export default Text;
