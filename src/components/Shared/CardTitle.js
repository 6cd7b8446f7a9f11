import { StyleSheet } from "react-native";

import { useRoom } from "@/hooks/useRoom";

import Group from "./Group";
import Icon from "./Icon";
import Text from "./Text";

const CardTitle = ({ title, icon, right }) => {
    const { narrow } = useRoom();

    return (
        <Group row wrap={narrow}>
            {icon && !narrow && <Icon name={icon} size={20} tone="accent" />}
            <Text
                variant="label"
                role="heading"
                aria-level={2}
                style={narrow ? styles.wide : styles.title}
            >
                {title}
            </Text>
            {right}
        </Group>
    );
};

const styles = StyleSheet.create({
    title: { flex: 1 },
    // A switch still fits beside it, and words go below.
    wide: { flexGrow: 1, flexBasis: "75%" }
});

export default CardTitle;
