import { StyleSheet, View } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { space } from "@/theme";

/** Names each `{ color, label }` of a chart. */
const Legend = ({ items }) => (
    <Group row wrap gap="xs" style={styles.legend}>
        {items.map(({ color, label }) => (
            <Group row key={label} style={styles.item}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Text variant="caption">{label}</Text>
            </Group>
        ))}
    </Group>
);

const styles = StyleSheet.create({
    legend: { columnGap: space.l },
    item: { maxWidth: "100%" },
    swatch: { width: 10, height: 10, borderRadius: 5 }
});

export default Legend;
