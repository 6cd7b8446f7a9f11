import { StyleSheet } from "react-native";

import { colors, radius, space } from "@/theme";

import Group from "./Group";
import Icon from "./Icon";
import Text from "./Text";

const Badge = ({ title, icon, tone = "text" }) => (
    <Group row gap="xs" style={styles.badge}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="caption" tone={tone}>
            {title}
        </Text>
    </Group>
);

const styles = StyleSheet.create({
    badge: {
        maxWidth: "100%",
        paddingHorizontal: space.s,
        paddingVertical: 2,
        borderRadius: radius.control,
        backgroundColor: colors.fill
    }
});

export default Badge;
