import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { useWarmUp } from "@/hooks/useWarmUp";
import { column, space } from "@/theme";

const TABS = [
    { route: "index", name: "alarm", icon: "alarm" },
    { route: "sleep", name: "sleep", icon: "moon" },
    { route: "energy", name: "energy", icon: "sunny" },
    { route: "profile", name: "profile", icon: "person" }
];

const TabBar = ({ state, navigation, insets }) => {
    const { t } = useTranslation();
    const preload = ({ route }) => {
        if (state.routes[state.index].name !== route) navigation.preload(route);
    };
    useWarmUp(TABS, preload, !useIsFocused());

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {TABS.map(({ route, name, icon }) => {
                const selected = state.routes[state.index].name === route;
                const tone = selected ? "accent" : "muted";
                return (
                    <Touchable
                        key={route}
                        role="tab"
                        aria-selected={selected}
                        style={styles.tab}
                        onPress={() => navigation.navigate(route)}
                    >
                        <Icon
                            name={selected ? icon : `${icon}-outline`}
                            size={26}
                            tone={tone}
                        />
                        <Text variant="caption" tone={tone}>
                            {t(`common.tabs.${name}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { ...column, flexDirection: "row" },
    tab: { flex: 1, alignItems: "center", paddingTop: space.xs, paddingBottom: space.s }
});

export default TabBar;
