import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectFreeDays } from "@/state/selectors/energySelectors";
import { NIGHTS_OF_EACH, socialJetLag } from "@/utils/energy/socialJetLag";

import FreeDays from "./FreeDays";
import JetLagChart from "./JetLagChart";
import NightsProgress from "./NightsProgress";

const DIRECTIONS = ["earlier", "same", "later"];

const towardsEnough = ({ midpoints }) => Math.min(midpoints.length, NIGHTS_OF_EACH);

const JetLagCard = ({ sleepDays, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const freeDays = useSelector(selectFreeDays);
    const { work, free, shiftMin } = socialJetLag(sleepDays, today, freeDays);

    return (
        <Card
            icon="swap-horizontal"
            title={t("energy.jetLag.title")}
            right={<Text variant="caption">{t("energy.rhythmSpan")}</Text>}
            testID="jet-lag"
        >
            {shiftMin === null ? (
                <>
                    <Text tone="muted">{t("energy.jetLag.needs")}</Text>
                    <NightsProgress
                        have={towardsEnough(work) + towardsEnough(free)}
                        need={2 * NIGHTS_OF_EACH}
                    />
                </>
            ) : (
                <Group gap="xs">
                    <Text variant="title">{format.duration(Math.abs(shiftMin))}</Text>
                    <Text>
                        {t(`energy.jetLag.shift.${DIRECTIONS[Math.sign(shiftMin) + 1]}`)}
                    </Text>
                    <JetLagChart work={work} free={free} shiftMin={shiftMin} />
                </Group>
            )}
            <FreeDays days={freeDays} />
        </Card>
    );
};

export default JetLagCard;
