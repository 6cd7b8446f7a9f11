import { useIsFocused } from "expo-router";
import { use, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { ShownContext } from "@/components/Shared/OnceShown";
import { useEver } from "@/hooks/useEver";

import Boundary from "./Boundary";
import Failure from "./Failure";
import { StandbyContext } from "./Standby";

/** Tabs are see-through, so one that is not chosen has to hide itself. */
const TabScene = ({ children }) => {
    const focused = useIsFocused();
    const wanted = use(StandbyContext) || focused;
    const drawn = useEver(wanted);
    const shown = useDeferredValue(useEver(focused), false);

    return (
        <View
            collapsable={false}
            style={[
                styles.scene,
                !focused && styles.hidden,
                !wanted && styles.unmeasured
            ]}
        >
            <Boundary fallback={Failure}>
                <ShownContext value={shown}>{drawn && children}</ShownContext>
            </Boundary>
        </View>
    );
};

const styles = StyleSheet.create({
    scene: { flex: 1 },
    hidden: { opacity: 0, visibility: "hidden" },
    unmeasured: { contentVisibility: "hidden" }
});

export default TabScene;
