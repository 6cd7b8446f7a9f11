import { useTranslation } from "react-i18next";
import {
    KeyboardAvoidingView,
    Modal,
    Platform,
    ScrollView,
    StyleSheet,
    View
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import RingingScreen from "@/components/Ringing/RingingScreen";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { colors, column, radius, space } from "@/theme";

import Group from "./Group";
import IconButton from "./IconButton";
import Pinned from "./Pinned";
import Text from "./Text";
import Toast from "./Toast";

const Sheet = ({ visible, title, onClose, children }) => {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const ringing = useSelector((state) => selectActiveRing(state) !== null);

    // A modal would cover Snooze and Stop. On iOS it shows them itself: closing it under
    // an open picker closes only the picker, and leaves a dead copy over the whole app.
    if (!visible || (ringing && Platform.OS !== "ios")) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                aria-hidden={ringing}
                behavior="padding"
                style={styles.scrim}
            >
                <View
                    style={[styles.outside, { minHeight: top + space.xl }]}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onClose}
                />
                <View style={[styles.sheet, { paddingBottom: bottom }]}>
                    <Group row spread style={styles.header}>
                        <Pinned>
                            <Text variant="heading" role="heading" aria-level={2}>
                                {title}
                            </Text>
                        </Pinned>
                        <IconButton
                            icon="close"
                            label={t("common.actions.close")}
                            onPress={onClose}
                        />
                    </Group>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                </View>
                <Toast />
            </KeyboardAvoidingView>
            <RingingScreen />
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    outside: { flexGrow: 1 },
    sheet: {
        ...column,
        flexShrink: 1,
        borderTopLeftRadius: radius.pane,
        borderTopRightRadius: radius.pane,
        backgroundColor: colors.sheet
    },
    header: { paddingLeft: space.l, paddingRight: space.s, paddingTop: space.m },
    content: { gap: space.m, padding: space.l, paddingTop: space.s }
});

export default Sheet;
