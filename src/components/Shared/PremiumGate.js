import { useTranslation } from "react-i18next";

import { useFeature } from "@/hooks/useFeature";

import Button from "./Button";
import Card from "./Card";
import Text from "./Text";

/**
 * Shows a Premium feature, or what it would give. Where unlocking is the page's main action,
 * pass a `preview`, which must hold no figures.
 */
const PremiumGate = ({ feature, preview, children }) => {
    const { t } = useTranslation();
    const { allowed, offer } = useFeature(feature);

    if (allowed) return children;
    return (
        <Card icon="lock-closed" title={t(`common.premium.features.${feature}.title`)}>
            <Text tone="muted">{t(`common.premium.features.${feature}.body`)}</Text>
            {preview}
            <Button
                variant={preview ? "primary" : "secondary"}
                icon="sparkles"
                title={t("common.premium.unlock")}
                onPress={offer}
            />
        </Card>
    );
};

export default PremiumGate;
