import { StyleSheet } from "react-native";

import { useFormat } from "@/hooks/useFormat";

import Text from "./Text";

/** A clock time in large type, with AM or PM set small beside it. */
const Time = ({ minute, variant = "display", tone, ...rest }) => {
    const { digits, meridiem, meridiemFirst } = useFormat().clockParts(minute);
    const small = meridiem ? (
        <Text
            variant="heading"
            tone={tone}
            maxFontSizeMultiplier={undefined}
            style={styles.small}
        >
            {meridiemFirst ? `${meridiem} ` : ` ${meridiem}`}
        </Text>
    ) : null;

    return (
        <Text variant={variant} tone={tone} {...rest}>
            {meridiemFirst && small}
            {digits}
            {!meridiemFirst && small}
        </Text>
    );
};

// A phone gives the whole line the height of its first or last run, which would crop the
// digits. So the small run inherits its line height, and how far that grows.
const styles = StyleSheet.create({ small: { lineHeight: undefined } });

export default Time;
