import { Pressable, StyleSheet } from "react-native";

import { useTap } from "@/hooks/useTap";
import { TARGET } from "@/theme";

const Touchable = ({ role = "button", disabled, style, onPress, ...rest }) => (
    <Pressable
        role={role}
        disabled={disabled}
        onPress={useTap(onPress)}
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
