import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme";
import { clamp } from "@/utils/numbers";

const STEP = 1 / 48;
const MOVES = { increment: STEP, decrement: -STEP, ArrowRight: STEP, ArrowLeft: -STEP };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A line over a plot that follows a finger, the arrow keys or a screen reader. */
const Scrubber = ({ share, onChange, label, valueText, inset }) => {
    const frame = useRef({ left: 0, width: 1 });

    const follow = ({ nativeEvent: { pageX } }) =>
        onChange(clamp((pageX - frame.current.left) / frame.current.width, 0, 1));
    const move = (name) =>
        MOVES[name] && onChange(clamp((share ?? 0) + MOVES[name], 0, 1));

    return (
        <View
            accessible
            tabIndex={0}
            // VoiceOver does not take role="slider" for something it can adjust.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round((share ?? 0) * 100)}
            aria-valuetext={valueText}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
            onKeyDown={({ key }) => move(key)}
            onLayout={({ nativeEvent }) =>
                (frame.current.width = nativeEvent.layout.width)
            }
            onStartShouldSetResponder={() => true}
            onResponderGrant={(event) => {
                frame.current.left =
                    event.nativeEvent.pageX - event.nativeEvent.locationX;
                follow(event);
            }}
            onResponderMove={follow}
            style={[styles.area, inset]}
        >
            {share !== null && (
                <View style={[styles.line, { left: `${share * 100}%` }]} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    area: { position: "absolute", userSelect: "none" },
    line: {
        width: 2,
        height: "100%",
        marginLeft: -1,
        backgroundColor: colors.accent,
        pointerEvents: "none"
    }
});

export default Scrubber;
