import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, space } from "@/theme";

const Spinner = () => {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.accent}
            style={styles.spinner}
        />
    );
};

const styles = StyleSheet.create({ spinner: { padding: space.xl } });

export default Spinner;
