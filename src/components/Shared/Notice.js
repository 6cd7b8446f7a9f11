import { StyleSheet } from "react-native";

import { colors, radius, space } from "@/theme";

import Button from "./Button";
import Group from "./Group";
import Icon from "./Icon";
import Text from "./Text";

/** Something the user should know, with `{ title, onPress }` actions if it has answers. */
const Notice = ({ title, body, icon, warning, actions = [], children, ...rest }) => (
    <Group
        role={warning ? "alert" : undefined}
        style={[styles.notice, warning && styles.warning]}
        {...rest}
    >
        <Group row style={styles.top}>
            <Icon
                name={
                    icon ?? (warning ? "warning-outline" : "information-circle-outline")
                }
                size={20}
                tone="accent"
            />
            <Group grow gap="xs">
                {title && <Text variant="label">{title}</Text>}
                {body && (
                    <Text variant="caption" tone="text">
                        {body}
                    </Text>
                )}
            </Group>
        </Group>
        {children}
        {actions.length > 0 && (
            <Group row wrap>
                {actions.map((action) => (
                    <Button key={action.title} style={styles.action} {...action} />
                ))}
            </Group>
        )}
    </Group>
);

const styles = StyleSheet.create({
    notice: {
        padding: space.m,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.pane
    },
    warning: { borderColor: colors.accent },
    top: { alignItems: "flex-start" },
    action: { flexGrow: 1, minHeight: 44 }
});

export default Notice;
