import { StyleSheet } from "react-native";

import { colors, radius, space } from "@/theme";

import Text from "./Text";
import Touchable from "./Touchable";

/** A choice that is on or off. `dim` suits the Night screen. */
const Chip = ({ title, selected, dim, role = "checkbox", style, ...rest }) => (
    <Touchable
        role={role}
        aria-checked={selected}
        style={[
            styles.chip,
            dim && styles.dim,
            selected && (dim ? styles.dimSelected : styles.selected),
            style
        ]}
        {...rest}
    >
        <Text
            variant="label"
            tone={dim ? "ember" : selected ? "onAccent" : "text"}
            center
        >
            {title}
        </Text>
    </Touchable>
);

const styles = StyleSheet.create({
    chip: {
        maxWidth: "100%",
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radius.control,
        backgroundColor: colors.fill
    },
    selected: { backgroundColor: colors.accent },
    dim: { backgroundColor: "transparent", borderWidth: 1, borderColor: "transparent" },
    dimSelected: { borderColor: colors.ember }
});

export default Chip;
