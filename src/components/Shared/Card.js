import { StyleSheet } from "react-native";

import { colors, radius, space } from "@/theme";

import Group from "./Group";
import Icon from "./Icon";
import Text from "./Text";

const Card = ({ title, icon, right, gap = "m", style, children, ...rest }) => (
    <Group gap={gap} style={[styles.card, style]} {...rest}>
        {title && (
            <Group row>
                {icon && <Icon name={icon} size={20} tone="accent" />}
                <Text variant="label" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
                {right}
            </Group>
        )}
        {children}
    </Group>
);

const styles = StyleSheet.create({
    card: {
        padding: space.l,
        borderRadius: radius.pane,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.line,
        backgroundColor: colors.pane
    },
    title: { flex: 1 }
});

export default Card;
