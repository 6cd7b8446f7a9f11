import { useTranslation } from "react-i18next";

import ListCard from "@/components/Shared/ListCard";
import Row from "@/components/Shared/Row";
import { PREMIUM_FEATURES } from "@/utils/premium/access";

const ICONS = {
    alarms: "alarm-outline",
    history: "stats-chart-outline",
    sounds: "mic-outline",
    energy: "sunny-outline",
    chronotype: "compass-outline",
    smartWake: "pulse-outline",
    ownTrack: "musical-notes-outline"
};

/** What Premium gives, beginning with the feature that led here. */
const Benefits = ({ first }) => {
    const { t } = useTranslation();
    const features = [...PREMIUM_FEATURES].sort((a, b) => (b === first) - (a === first));

    return (
        <ListCard>
            {features.map((feature) => (
                <Row
                    key={feature}
                    icon={ICONS[feature]}
                    tone={feature === first ? "accent" : undefined}
                    title={t(`common.premium.features.${feature}.title`)}
                    detail={t(`common.premium.features.${feature}.body`)}
                />
            ))}
        </ListCard>
    );
};

export default Benefits;
