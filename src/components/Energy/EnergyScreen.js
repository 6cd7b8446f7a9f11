import { useTranslation } from "react-i18next";

import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";

import EnergyCards from "./EnergyCards";
import NightSketch from "./NightSketch";

const EnergyScreen = () => {
    const { t } = useTranslation();
    return (
        <Screen tab title={t("common.tabs.energy")}>
            <PremiumGate feature="energy" preview={<NightSketch />}>
                <HistoryGate>
                    <EnergyCards />
                </HistoryGate>
            </PremiumGate>
        </Screen>
    );
};

export default EnergyScreen;
