import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "@/components/Shared/Icon";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { space } from "@/theme";

const TabButton = ({ route, name, icon, selected, onChoose }) => {
    const { t } = useTranslation();
    const tone = selected ? "accent" : "muted";
    return (
        <Touchable
            role="tab"
            aria-selected={selected}
            style={styles.tab}
            onPress={() => onChoose(route)}
        >
            <Icon name={selected ? icon : `${icon}-outline`} size={26} tone={tone} />
            <Text variant="caption" tone={tone}>
                {t(`common.tabs.${name}`)}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tab: { flex: 1, alignItems: "center", paddingTop: space.xs, paddingBottom: space.s }
});

export default memo(TabButton);
