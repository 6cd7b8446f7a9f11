import { StyleSheet, View } from "react-native";

import { TARGET, space } from "@/theme";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A line of a settings list. With `onPress` it is a button and shows a chevron. */
const Row = ({ icon, title, detail, tone, right, onPress, ...rest }) => {
    const Frame = onPress ? Touchable : View;
    return (
        <Frame style={styles.row} onPress={onPress} {...rest}>
            {icon && <Icon name={icon} tone={tone ?? "muted"} />}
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
