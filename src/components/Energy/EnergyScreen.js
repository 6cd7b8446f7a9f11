import { useTranslation } from "react-i18next";

import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";
import { useLateSelector } from "@/hooks/useLateSelector";
import { selectSleepDays } from "@/state/selectors/sleepSelectors";

import EnergyCards from "./EnergyCards";
import NeedsNights from "./NeedsNights";
import NightSketch from "./NightSketch";

const FEWEST_NIGHTS = 3;

const EnergyScreen = () => {
    const { t } = useTranslation();
    const sleepDays = useLateSelector(selectSleepDays);
    const enough = sleepDays.length >= FEWEST_NIGHTS;

    return (
        <Screen tab title={t("common.tabs.energy")}>
            {!enough && (
                <HistoryGate>
                    <NeedsNights have={sleepDays.length} need={FEWEST_NIGHTS} />
                </HistoryGate>
            )}
            <PremiumGate feature="energy" preview={enough && <NightSketch />}>
                {enough && <EnergyCards sleepDays={sleepDays} />}
            </PremiumGate>
        </Screen>
    );
};

export default EnergyScreen;
