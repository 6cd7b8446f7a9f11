import { StyleSheet, View } from "react-native";

import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { colors, radius, space } from "@/theme";

const Banner = ({ message, action, onPress }) => (
    <View role="alert">
        <Touchable style={styles.banner} onPress={onPress}>
            <Icon name="warning" size={20} tone="accent" />
            <Text variant="caption" tone="text">
                {message}{" "}
                <Text variant="caption" tone="accent" style={styles.action}>
                    {action}
                </Text>
            </Text>
        </Touchable>
    </View>
);

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-start",
        gap: space.m,
        marginTop: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.accent,
        backgroundColor: colors.sheet
    },
    action: { textDecorationLine: "underline" }
});

export default Banner;
