import { useTranslation } from "react-i18next";

import EmptyState from "@/components/Shared/EmptyState";
import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";

import DeleteNight from "./DeleteNight";

/** Where a link leads when its night is gone, or lies past the free ones. */
const ClosedNight = ({ night }) => {
    const { t } = useTranslation();
    return (
        <Screen back="/sleep" title={t("common.tabs.sleep")}>
            {night ? (
                <>
                    <PremiumGate feature="history" />
                    <DeleteNight id={night.id} />
                </>
            ) : (
                <HistoryGate>
                    <EmptyState icon="moon-outline" title={t("sleep.detail.gone")} />
                </HistoryGate>
            )}
        </Screen>
    );
};

export default ClosedNight;
