import { Pressable, StyleSheet } from "react-native";

import { TARGET } from "@/theme";

const Touchable = ({ role = "button", disabled, style, ...rest }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [
            styles.target,
            style,
            (pressed || disabled) && styles.dim
        ]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: TARGET, minWidth: TARGET, justifyContent: "center" },
    dim: { opacity: 0.55 }
});

export default Touchable;
