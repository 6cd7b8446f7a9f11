import { useIsFocused } from "expo-router";
import { use, useState } from "react";
import { StyleSheet, View } from "react-native";

import Boundary from "./Boundary";
import Failure from "./Failure";
import { PreparedContext } from "./PreparedTabs";

/** Tabs are see-through, so one that is not chosen has to hide itself. */
const TabScene = ({ route, children }) => {
    const focused = useIsFocused();
    const wanted = use(PreparedContext).includes(route) || focused;
    const [drawn, setDrawn] = useState(wanted);
    if (wanted && !drawn) setDrawn(true);

    return (
        <View
            collapsable={false}
            style={[
                styles.scene,
                !focused && styles.hidden,
                !wanted && styles.unmeasured
            ]}
        >
            <Boundary fallback={Failure}>{drawn && children}</Boundary>
        </View>
    );
};

const styles = StyleSheet.create({
    scene: { flex: 1 },
    hidden: { opacity: 0, visibility: "hidden" },
    unmeasured: { contentVisibility: "hidden" }
});

export default TabScene;
