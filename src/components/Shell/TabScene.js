import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import Boundary from "./Boundary";
import Failure from "./Failure";

/** Tabs are see-through, so one that is not chosen has to hide itself. */
const TabScene = ({ children }) => (
    <View collapsable={false} style={[styles.scene, !useIsFocused() && styles.hidden]}>
        <Boundary fallback={Failure}>{children}</Boundary>
    </View>
);

const styles = StyleSheet.create({
    scene: { flex: 1 },
    hidden: { opacity: 0, visibility: "hidden" }
});

export default TabScene;
