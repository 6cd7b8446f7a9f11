import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { toastHidden } from "@/state/actions/toastActions";
import { colors, column, radius, space } from "@/theme";

import Group from "./Group";
import IconButton from "./IconButton";
import Text from "./Text";

const Toast = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { top } = useSafeAreaInsets();
    const toast = useSelector((state) => state.toast);
    const message = toast && t(toast.key, toast.values);

    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    if (!message) return null;
    return (
        <View style={[styles.layer, { top }]}>
            <Group row spread style={styles.toast}>
                <Text role="alert">{message}</Text>
                <IconButton
                    icon="close"
                    size={22}
                    label={t("common.actions.dismiss")}
                    onPress={() => dispatch(toastHidden())}
                />
            </Group>
        </View>
    );
};

const styles = StyleSheet.create({
    layer: {
        position: "absolute",
        left: 0,
        right: 0,
        padding: space.s,
        pointerEvents: "box-none"
    },
    toast: {
        ...column,
        paddingLeft: space.l,
        paddingVertical: space.s,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.sheet
    }
});

export default Toast;
