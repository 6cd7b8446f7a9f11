import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import HistoryGate from "@/components/Shared/HistoryGate";
import Later from "@/components/Shared/Later";
import OnceShown from "@/components/Shared/OnceShown";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { explainRecovery, explainWakeQuality } from "@/utils/energy/explain";

import AlignmentCard from "./AlignmentCard";
import AlignmentTrendCard from "./AlignmentTrendCard";
import JetLagCard from "./JetLagCard";
import RegularityCard from "./RegularityCard";
import Score from "./Score";
import SleepDebtCard from "./SleepDebtCard";
import YearInLightCard from "./YearInLightCard";

const EnergyCards = ({ sleepDays }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useSelector(selectToday);

    // The newest nights are read first, so the last one need not wait for the rest.
    const { day, main: night } = sleepDays.at(-1);
    return (
        <>
            <AlignmentCard night={night} isLastNight={day >= today} />
            <Later>
                <Card
                    icon="battery-charging"
                    title={t("energy.recovery.title")}
                    testID="recovery"
                >
                    <Score score={night.summary.recovery}>
                        {explainRecovery(night, t, format)}
                    </Score>
                </Card>
                <Card icon="alarm" title={t("energy.wake.title")} testID="wake-quality">
                    <Score score={night.summary.wakeQuality}>
                        {explainWakeQuality(night, t)}
                    </Score>
                </Card>
            </Later>
            <OnceShown>
                <HistoryGate>
                    <AlignmentTrendCard sleepDays={sleepDays} today={today} />
                    <SleepDebtCard sleepDays={sleepDays} today={today} />
                    <RegularityCard sleepDays={sleepDays} today={today} />
                    <JetLagCard sleepDays={sleepDays} today={today} />
                    <YearInLightCard sleepDays={sleepDays} today={today} />
                    <Text variant="caption" center>
                        {t("energy.disclaimer")}
                    </Text>
                </HistoryGate>
            </OnceShown>
        </>
    );
};

export default memo(EnergyCards);
