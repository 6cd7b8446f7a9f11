import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

/** Children with an even gap: down the screen, or across it with `row`. */
const Group = ({ gap = "s", row, wrap, spread, grow, style, ...rest }) => (
    <View
        style={[
            gaps[gap],
            row && styles.row,
            wrap && styles.wrap,
            spread && styles.spread,
            grow && styles.grow,
            style
        ]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    wrap: { flexWrap: "wrap" },
    spread: { justifyContent: "space-between" },
    grow: { flex: 1 }
});

const gaps = StyleSheet.create(
    Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }]))
);

export default Group;
