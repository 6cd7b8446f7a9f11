import { useTranslation } from "react-i18next";

import Emblem from "@/components/Shared/Emblem";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useRoom } from "@/hooks/useRoom";
import { PREMIUM_FEATURES } from "@/utils/premium/access";

/** The opening words, which name the feature that led here. */
const Pitch = ({ feature, premium }) => {
    const { t } = useTranslation();
    const { short } = useRoom();

    return (
        <Group>
            {(premium || !short) && <Emblem height={72} />}
            {!premium && PREMIUM_FEATURES.includes(feature) && (
                <Text variant="heading" tone="accent" center>
                    {t(`common.premium.features.${feature}.title`)}
                </Text>
            )}
            <Text center>{premium ? t("paywall.thanks") : t("paywall.pitch")}</Text>
        </Group>
    );
};

export default Pitch;
