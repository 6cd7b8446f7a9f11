import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import EmptyState from "@/components/Shared/EmptyState";
import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";
import StageSketch from "@/components/Sleep/StageSketch";

import DeleteNight from "./DeleteNight";

/** Where a link leads when its night is gone, or lies past the free ones. */
const ClosedNight = ({ night }) => {
    const { t } = useTranslation();
    return (
        <Screen back="/sleep" title={t("common.tabs.sleep")}>
            {night ? (
                <>
                    <PremiumGate feature="history" preview={<StageSketch />} />
                    <DeleteNight id={night.id} />
                </>
            ) : (
                <HistoryGate>
                    <Card>
                        <EmptyState icon="moon" title={t("sleep.detail.gone")}>
                            <Button
                                title={t("transfer.result.see")}
                                onPress={() => router.dismissTo("/sleep")}
                            />
                        </EmptyState>
                    </Card>
                </HistoryGate>
            )}
        </Screen>
    );
};

export default ClosedNight;
