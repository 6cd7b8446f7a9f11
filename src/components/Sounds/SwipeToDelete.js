import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SwipeRow } from "react-native-swipe-list-view";

import IconButton from "@/components/Shared/IconButton";
import Touchable from "@/components/Shared/Touchable";
import { colors, radius, space } from "@/theme";

const BUTTON_WIDTH = 72;
const FULL_SWIPE = 150;

/**
 * A list item that is a button. A short swipe uncovers Delete and a long one deletes. The
 * keyboard uncovers it by reaching it, and screen readers get it as an action.
 */
const SwipeToDelete = ({ label, deleteLabel, onPress, onDelete, children }) => {
    const row = useRef(null);
    // A mouse drag ends in a click, which is not a press.
    const wasDragged = useRef(false);
    const close = () => row.current?.closeRow();

    const press = () => {
        if (wasDragged.current) return;
        close();
        onPress();
    };

    return (
        <View role="listitem" style={styles.item}>
            <SwipeRow
                ref={row}
                disableRightSwipe
                recalculateHiddenLayout
                closeOnRowPress={false}
                useNativeDriver={false}
                friction={12}
                directionalDistanceChangeThreshold={8}
                rightOpenValue={-BUTTON_WIDTH}
                swipeGestureBegan={() => (wasDragged.current = true)}
                swipeGestureEnded={(_, { translateX }) =>
                    translateX < -FULL_SWIPE && onDelete()
                }
                onRowDidOpen={() => (wasDragged.current = false)}
                onRowDidClose={() => (wasDragged.current = false)}
            >
                <View style={styles.back}>
                    <IconButton
                        icon="trash"
                        size={22}
                        tone="onAccent"
                        label={deleteLabel}
                        style={styles.delete}
                        onPress={onDelete}
                        onFocus={() => row.current.manuallySwipeRow(-BUTTON_WIDTH)}
                        onBlur={close}
                    />
                </View>
                <View style={styles.front}>
                    <Touchable
                        aria-label={label}
                        accessibilityActions={[{ name: "delete", label: deleteLabel }]}
                        onAccessibilityAction={({ nativeEvent }) =>
                            nativeEvent.actionName === "delete" && onDelete()
                        }
                        onPress={press}
                        style={styles.content}
                    >
                        {children}
                    </Touchable>
                </View>
            </SwipeRow>
        </View>
    );
};

const styles = StyleSheet.create({
    item: { overflow: "hidden", borderRadius: radius.control },
    back: {
        flex: 1,
        alignItems: "flex-end",
        margin: 1,
        borderRadius: radius.control,
        backgroundColor: colors.danger
    },
    delete: { flex: 1, width: BUTTON_WIDTH },
    front: {
        borderRadius: radius.control,
        backgroundColor: colors.sheet,
        userSelect: "none"
    },
    content: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.m,
        padding: space.m
    }
});

export default SwipeToDelete;
