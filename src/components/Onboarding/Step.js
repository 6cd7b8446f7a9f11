import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Group from "@/components/Shared/Group";
import IconButton from "@/components/Shared/IconButton";
import Progress from "@/components/Shared/Progress";
import Screen from "@/components/Shared/Screen";
import Text from "@/components/Shared/Text";
import { useRoom } from "@/hooks/useRoom";
import { space } from "@/theme";

const Step = ({
    frame: { step, total, onBack },
    picture,
    title,
    body,
    footer,
    children
}) => {
    const { t } = useTranslation();
    const { short } = useRoom();
    const position = t("onboarding.position", { step, total });

    return (
        <Screen footer={footer}>
            <Group row style={[styles.top, onBack && styles.withBack]}>
                {onBack && (
                    <IconButton
                        icon="chevron-back"
                        label={t("common.actions.back")}
                        onPress={onBack}
                    />
                )}
                <Group grow>
                    <Progress label={position} share={step / total} />
                </Group>
                <Text variant="caption" aria-hidden>
                    {position}
                </Text>
            </Group>
            {!short && picture}
            <Text variant="title" role="heading" aria-level={1} center>
                {title}
            </Text>
            <Text tone="muted" center>
                {body}
            </Text>
            {children}
        </Screen>
    );
};

const styles = StyleSheet.create({
    top: { minHeight: 48 },
    // In line with the back button of other pages.
    withBack: { marginLeft: -space.m }
});

export default Step;
