import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Later from "@/components/Shared/Later";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { selectSleepDays } from "@/state/selectors/sleepSelectors";
import { explainRecovery, explainWakeQuality } from "@/utils/energy/explain";

import AlignmentCard from "./AlignmentCard";
import AlignmentTrendCard from "./AlignmentTrendCard";
import JetLagCard from "./JetLagCard";
import NeedsNights from "./NeedsNights";
import RegularityCard from "./RegularityCard";
import Score from "./Score";
import SleepDebtCard from "./SleepDebtCard";
import YearInLightCard from "./YearInLightCard";

const FEWEST_NIGHTS = 3;

const EnergyCards = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const sleepDays = useSelector(selectSleepDays);
    const today = useSelector(selectToday);

    if (sleepDays.length < FEWEST_NIGHTS)
        return <NeedsNights have={sleepDays.length} need={FEWEST_NIGHTS} />;

    const { day, main: night } = sleepDays.at(-1);
    return (
        <>
            <AlignmentCard night={night} isLastNight={day >= today} />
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
            <Later>
                <AlignmentTrendCard sleepDays={sleepDays} today={today} />
                <SleepDebtCard sleepDays={sleepDays} today={today} />
                <RegularityCard sleepDays={sleepDays} today={today} />
                <JetLagCard sleepDays={sleepDays} today={today} />
                <YearInLightCard sleepDays={sleepDays} today={today} />
                <Text variant="caption" center>
                    {t("energy.disclaimer")}
                </Text>
            </Later>
        </>
    );
};

export default EnergyCards;
