import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import RingingScreen from "@/components/Ringing/RingingScreen";
import Toast from "@/components/Shared/Toast";
import { useMissedRedirect } from "@/hooks/useMissedRedirect";
import { selectActiveRing } from "@/state/selectors/alarmSelectors";

import Boundary from "./Boundary";
import Failure from "./Failure";

/** The ringing screen lies outside the navigator, so no page can hide or break it. */
const Layers = ({ children }) => {
    const ringing = useSelector((state) => selectActiveRing(state) !== null);
    useMissedRedirect();

    // A collapsed view would be made anew at each ring, detaching the native screens.
    return (
        <>
            <View
                collapsable={false}
                aria-hidden={ringing}
                style={[styles.pages, ringing && styles.covered]}
            >
                <Boundary fallback={Failure}>{children}</Boundary>
            </View>
            <RingingScreen />
            <Toast />
        </>
    );
};

const styles = StyleSheet.create({
    pages: { flex: 1 },
    covered: { visibility: "hidden" }
});

export default Layers;
