import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import EmptyState from "@/components/Shared/EmptyState";
import HistoryGate from "@/components/Shared/HistoryGate";
import PremiumGate from "@/components/Shared/PremiumGate";
import Screen from "@/components/Shared/Screen";
import SnoreTrendCard from "@/components/Sounds/SnoreTrendCard";
import { selectSnoreTrend } from "@/state/selectors/clipSelectors";

import SoundSketch from "./SoundSketch";

const SnoringScreen = () => {
    const { t } = useTranslation();
    const { nights } = useSelector(selectSnoreTrend);

    return (
        <Screen back="/sleep" title={t("sleep.snoring.title")}>
            <PremiumGate feature="sounds" preview={<SoundSketch />}>
                <HistoryGate>
                    {nights.length ? (
                        <SnoreTrendCard />
                    ) : (
                        <Card>
                            <EmptyState
                                icon="mic"
                                title={t("sleep.empty.title")}
                                body={t("sleep.snoring.none")}
                            />
                        </Card>
                    )}
                </HistoryGate>
            </PremiumGate>
        </Screen>
    );
};

export default SnoringScreen;
