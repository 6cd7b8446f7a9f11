import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { fixPermission } from "@/state/actions/deviceActions";
import { retrySaving, unreadableAcknowledged } from "@/state/actions/storageActions";
import { selectPermission } from "@/state/selectors/deviceSelectors";
import { selectAlarmsUnreadable } from "@/state/selectors/storageSelectors";
import { column, space } from "@/theme";

import Banner from "./Banner";

/** The troubles that stay above every tab until they are settled. */
const Banners = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const permission = useSelector((state) => selectPermission(state, "notifications"));
    const canSave = useSelector((state) => state.device.canSave);
    const unreadable = useSelector((state) => state.unreadable.length > 0);
    const lost = useSelector(selectAlarmsUnreadable) ? "alarms" : "other";

    return (
        <ScrollView style={styles.frame} contentContainerStyle={styles.banners}>
            {permission !== "granted" && (
                <Banner
                    message={t("common.banner.notifications")}
                    action={
                        permission === "denied"
                            ? t("common.actions.settings")
                            : t("common.banner.allow")
                    }
                    onPress={() => dispatch(fixPermission("notifications"))}
                />
            )}
            {!canSave && (
                <Banner
                    message={t("common.banner.notSaved")}
                    action={t("common.actions.retry")}
                    onPress={() => dispatch(retrySaving())}
                />
            )}
            {unreadable && (
                <Banner
                    message={t(`common.banner.unreadable.${lost}`)}
                    action={t("common.actions.ok")}
                    onPress={() => dispatch(unreadableAcknowledged())}
                />
            )}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    frame: { flexGrow: 0, flexShrink: 0, maxHeight: "30%" },
    banners: { ...column, paddingHorizontal: space.l }
});

export default Banners;
