import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Row from "@/components/Shared/Row";
import { selectSnoreTrend } from "@/state/selectors/clipSelectors";
import { space } from "@/theme";

const SnoringLink = () => {
    const { t } = useTranslation();
    const { nights } = useSelector(selectSnoreTrend);

    if (!nights.length) return null;
    return (
        <Card style={styles.card}>
            <Row
                icon="mic-outline"
                title={t("sleep.snoring.title")}
                onPress={() => router.push("/snoring")}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });

export default SnoringLink;
