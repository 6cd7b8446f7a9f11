import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { useNightExit } from "@/hooks/useNightExit";
import { selectSession } from "@/state/selectors/sessionSelectors";
import { colors } from "@/theme";

import NightSill from "./NightSill";
import NightWindow from "./NightWindow";

/** A window that the dawn rises in, over a sill that stays black. */
const NightScreen = () => {
    const session = useSelector(selectSession);
    useNightExit(session);

    return (
        <ScrollView
            style={styles.screen}
            contentContainerStyle={styles.content}
            bounces={false}
        >
            {session && (
                <>
                    <StatusBar hidden style="light" />
                    <NightWindow />
                    <NightSill session={session} />
                </>
            )}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.black },
    // Clipped, or the drift would make the page scroll.
    content: { flexGrow: 1, overflow: "hidden" }
});

export default NightScreen;
