import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { column, space } from "@/theme";

import Group from "./Group";
import IconButton from "./IconButton";
import Text from "./Text";

const ScreenHeader = ({ title, back, right }) => {
    const { t } = useTranslation();
    const goBack = useGoBack(back);
    return (
        <Group row gap="xs" style={[styles.header, back && styles.withBack]}>
            {back && (
                <IconButton
                    icon="chevron-back"
                    label={t("common.actions.back")}
                    onPress={goBack}
                />
            )}
            <Group grow>
                {title && (
                    <Text
                        variant={back ? "heading" : "title"}
                        role="heading"
                        aria-level={1}
                    >
                        {title}
                    </Text>
                )}
            </Group>
            {right}
        </Group>
    );
};

const styles = StyleSheet.create({
    header: { ...column, minHeight: 56, paddingLeft: 20, paddingRight: space.s },
    withBack: { paddingLeft: space.xs }
});

export default ScreenHeader;
