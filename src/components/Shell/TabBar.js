import { StyleSheet, View } from "react-native";

import { column } from "@/theme";

import TabButton from "./TabButton";

const TABS = [
    { route: "index", name: "alarm", icon: "alarm" },
    { route: "sleep", name: "sleep", icon: "moon" },
    { route: "energy", name: "energy", icon: "sunny" },
    { route: "profile", name: "profile", icon: "person" }
];

const TabBar = ({ state, navigation, insets }) => (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map((tab) => (
            <TabButton
                key={tab.route}
                {...tab}
                selected={tab.route === state.routes[state.index].name}
                onChoose={navigation.navigate}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({ bar: { ...column, flexDirection: "row" } });

export default TabBar;
