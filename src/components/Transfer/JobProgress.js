import { useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Progress from "@/components/Shared/Progress";
import Row from "@/components/Shared/Row";
import { colors, space } from "@/theme";

const JobProgress = ({ ref, firstStep, onCancel }) => {
    const { t } = useTranslation();
    const [{ step, share }, show] = useState({ step: firstStep, share: 0 });
    useImperativeHandle(ref, () => ({ show }), []);

    const title = t(`transfer.working.${step}`);
    const control =
        step === "saving" ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
            <Button
                variant="plain"
                title={t("common.actions.cancel")}
                onPress={onCancel}
            />
        );

    return (
        <Card gap="xs" aria-live="polite" style={styles.card}>
            <Row title={title} right={control} />
            <Progress label={title} share={step === "saving" ? 1 : share} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: space.s, backgroundColor: colors.sheet }
});

export default JobProgress;
