import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import Button from "@/components/Shared/Button";
import EmptyState from "@/components/Shared/EmptyState";
import { column, space } from "@/theme";

/** A whole screen that says what went wrong. It needs no store, so it can always show. */
const Failure = ({ title, body, onRetry, children }) => {
    const { t } = useTranslation();
    return (
        <ScrollView testID="failure" contentContainerStyle={styles.page}>
            <EmptyState
                icon="cloudy-night-outline"
                title={title ?? t("common.crash.title")}
                body={body ?? t("common.crash.body")}
            >
                <Button
                    variant="primary"
                    title={t("common.actions.retry")}
                    onPress={onRetry}
                />
                {children}
            </EmptyState>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    page: { ...column, flexGrow: 1, justifyContent: "center", padding: space.l }
});

export default Failure;
