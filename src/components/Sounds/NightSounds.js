import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import PremiumGate from "@/components/Shared/PremiumGate";
import Text from "@/components/Shared/Text";

import ClipList from "./ClipList";
import SoundFigures from "./SoundFigures";

const NightSounds = ({ night }) => {
    const { t } = useTranslation();
    const isTracked = night.origin === "tracked";
    if (!isTracked && !night.sounds) return null;

    return (
        <PremiumGate feature="sounds">
            <Card icon="mic" title={t("sounds.title")} testID="night-sounds">
                {night.sounds ? (
                    <SoundFigures night={night} />
                ) : (
                    <Text tone="muted">{t("sounds.off")}</Text>
                )}
                {night.sounds && isTracked && <ClipList night={night} />}
            </Card>
        </PremiumGate>
    );
};

export default NightSounds;
