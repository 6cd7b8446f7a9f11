import { StyleSheet } from "react-native";

import { colors, radius, space } from "@/theme";

import CardTitle from "./CardTitle";
import Group from "./Group";

const Card = ({ title, icon, right, gap = "m", style, children, ...rest }) => (
    <Group gap={gap} style={[styles.card, style]} {...rest}>
        {title && <CardTitle title={title} icon={icon} right={right} />}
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
    }
});

export default Card;
