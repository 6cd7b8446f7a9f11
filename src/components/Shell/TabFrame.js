import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import Pinned from "@/components/Shared/Pinned";

import Banners from "./Banners";
import Standby from "./Standby";
import TabBar from "./TabBar";
import TabScene from "./TabScene";

const OPTIONS = {
    headerShown: false,
    lazy: false,
    sceneStyle: { backgroundColor: "transparent" }
};

const renderBar = (props) => (
    <Pinned>
        <TabBar {...props} />
    </Pinned>
);
const renderScene = ({ children }) => <TabScene>{children}</TabScene>;

const TabFrame = () => {
    const { top } = useSafeAreaInsets();
    const onboarded = useSelector((state) => state.settings.onboarded);
    const nightIsOpen = useSelector((state) => Boolean(state.session));

    if (!onboarded) return <Redirect href="/onboarding" />;
    if (nightIsOpen) return <Redirect href="/night" />;
    return (
        <View style={[styles.frame, { paddingTop: top }]}>
            <Pinned>
                <Banners />
            </Pinned>
            <Standby>
                <Tabs
                    screenOptions={OPTIONS}
                    screenLayout={renderScene}
                    tabBar={renderBar}
                />
            </Standby>
        </View>
    );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });

export default TabFrame;
