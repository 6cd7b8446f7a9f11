import { StyleSheet, View } from "react-native";

import { colors, radius, space } from "@/theme";

import Group from "./Group";
import Icon from "./Icon";
import Text from "./Text";

const EmptyState = ({ icon, title, body, children }) => (
    <Group gap="m" style={styles.empty}>
        <View style={styles.halo}>
            <Icon name={icon} size={32} tone="accent" />
        </View>
        <Text variant="heading" role="heading" aria-level={2} center>
            {title}
        </Text>
        {body && (
            <Text tone="muted" center>
                {body}
            </Text>
        )}
        {children}
    </Group>
);

const styles = StyleSheet.create({
    empty: { paddingVertical: space.l, paddingHorizontal: space.s },
    halo: {
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        width: 64,
        height: 64,
        borderRadius: radius.round,
        backgroundColor: colors.accentSoft
    }
});

export default EmptyState;
