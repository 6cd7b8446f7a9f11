import {
    Animated,
    FlatList,
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFadeIn } from "@/hooks/useFadeIn";
import { colors, column, space } from "@/theme";
import { CONTENT_FADE } from "@/timings";

import Pinned from "./Pinned";
import ScreenHeader from "./ScreenHeader";

/**
 * A page: header, scrolling column, and a footer within the thumb's reach. `back` is where
 * the back button leads when there is no history. `list` takes FlatList props in place of
 * children. Inside the tabs, pass `tab`: their frame already clears the system's bars.
 */
const Screen = ({ title, back, right, footer, tab, list, scrollRef, children }) => {
    const { top, bottom } = useSafeAreaInsets();
    const opacity = useFadeIn(CONTENT_FADE, 0.3);
    const Scroller = list ? FlatList : ScrollView;

    return (
        <Animated.View
            style={[
                styles.fill,
                { opacity },
                !tab && { paddingTop: top, paddingBottom: bottom }
            ]}
        >
            <KeyboardAvoidingView behavior="padding" enabled={!tab} style={styles.fill}>
                {(title || back || right) && (
                    <Pinned>
                        <ScreenHeader title={title} back={back} right={right} />
                    </Pinned>
                )}
                <Scroller
                    ref={scrollRef}
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                    {...(list ?? { children })}
                />
                {footer && (
                    <View style={styles.sill}>
                        <View style={styles.footer}>
                            <Pinned>{footer}</Pinned>
                        </View>
                    </View>
                )}
                {tab && !footer && <View style={styles.sill} />}
            </KeyboardAvoidingView>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: {
        ...column,
        flexGrow: 1,
        gap: space.m,
        padding: space.l,
        paddingTop: space.xs
    },
    sill: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
    footer: {
        ...column,
        gap: space.s,
        paddingHorizontal: space.l,
        paddingVertical: space.s
    }
});

export default Screen;
