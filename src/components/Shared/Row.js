import { StyleSheet, View } from "react-native";

import { useRoom } from "@/hooks/useRoom";
import { TARGET, space } from "@/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A line of a settings list. With `onPress` it is a button and shows a chevron. */
const Row = ({ icon, title, detail, tone, right, onPress, ...rest }) => {
    const { narrow } = useRoom();
    // A radio's icon is its state, not an ornament.
    const showsIcon = icon && (!narrow || rest.role === "radio");
    const Frame = onPress ? Touchable : View;
    return (
        <Frame style={styles.row} onPress={onPress} {...rest}>
            {showsIcon && <Icon name={icon} tone={tone ?? "muted"} />}
            <View style={styles.words}>
                <Text variant="label" tone={tone}>
                    {title}
                </Text>
                {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
            {right ?? (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)}
        </Frame>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.m, minHeight: TARGET },
    words: { flex: 1, paddingVertical: space.xs }
});

export default Row;
