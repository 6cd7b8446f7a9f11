import { StyleSheet, TextInput } from "react-native";

import { colors, fonts, radius, space, type } from "@/theme";

import Group from "./Group";
import Text from "./Text";

const Field = ({ label, error, hint, multiline, style, ...input }) => (
    <Group gap="xs" style={style}>
        <Text variant="caption" aria-hidden>
            {label}
        </Text>
        <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            multiline={multiline}
            placeholderTextColor={colors.hint}
            // It grows instead, so that iOS scrolls the page to keep the caret in view.
            scrollEnabled={false}
            selectionColor={colors.accent}
            style={[styles.input, multiline && styles.tall, error && styles.wrong]}
            {...input}
        />
        {error ? (
            <Text variant="caption" tone="danger" role="alert">
                {error}
            </Text>
        ) : (
            hint && <Text variant="caption">{hint}</Text>
        )}
    </Group>
);

const styles = StyleSheet.create({
    input: {
        minHeight: 48,
        padding: space.m,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.pane,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: type.body.fontSize
    },
    tall: { minHeight: 128, textAlignVertical: "top" },
    wrong: { borderColor: colors.danger }
});

export default Field;
