import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import RestoreButton from "@/components/Paywall/RestoreButton";
import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useServices } from "@/hooks/useServices";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectIsPremium } from "@/state/selectors/premiumSelectors";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

const PremiumCard = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const { device } = useServices();
    const now = useSelector(selectNow);
    const zone = useSelector(selectZone);
    const premium = useSelector(selectIsPremium);
    const { source, expiresAt } = useSelector((state) => state.entitlement);
    const plan = premium ? source : "free";

    return (
        <Card icon="sparkles" title={t("paywall.title")} gap="s" testID="premium-card">
            <Text tone="muted">{t(`profile.plans.${plan}`)}</Text>
            {premium && expiresAt && toMs(expiresAt) > now && (
                <Text variant="caption">
                    {t("profile.periodEnds", {
                        date: format.date(localDay(toMs(expiresAt), zone), "full")
                    })}
                </Text>
            )}
            {plan === "free" && (
                <Button
                    variant="primary"
                    title={t("profile.seePremium")}
                    onPress={() => router.push("/paywall")}
                />
            )}
            {plan === "subscription" && (
                <Button
                    title={t("profile.manage")}
                    onPress={() => device.openSettings("subscriptions")}
                />
            )}
            <RestoreButton />
        </Card>
    );
};

export default PremiumCard;
