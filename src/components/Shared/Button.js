import { ActivityIndicator, StyleSheet } from "react-native";

import { useRoom } from "@/hooks/useRoom";
import { colors, space } from "@/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = {
    primary: "onAccent",
    secondary: "text",
    plain: "accent",
    danger: "danger",
    ember: "ember"
};

const Button = ({
    title,
    variant = "secondary",
    icon,
    large,
    busy,
    disabled,
    style,
    ...rest
}) => {
    const { narrow } = useRoom();
    const tone = TONES[variant];
    return (
        <Touchable
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, styles[variant], large && styles.large, style]}
            {...rest}
        >
            {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
            {!busy && !narrow && icon && (
                <Icon name={icon} size={large ? 24 : 20} tone={tone} />
            )}
            <Text variant={large ? "heading" : "label"} tone={tone} center>
                {title}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.s,
        minHeight: 48,
        maxWidth: "100%",
        paddingHorizontal: space.l,
        paddingVertical: space.s,
        borderRadius: 30
    },
    large: { minHeight: 60 },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.fill },
    plain: { paddingHorizontal: space.s },
    danger: { backgroundColor: colors.pane, borderWidth: 1, borderColor: colors.danger },
    ember: { borderWidth: 1, borderColor: colors.ember }
});

export default Button;
