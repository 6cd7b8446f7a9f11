import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectSleepNeedMin } from "@/state/selectors/energySelectors";
import { DEBT_DAYS, sleepDebt } from "@/utils/energy/sleepDebt";
import { roundTicks } from "@/utils/ticks";

import DayBars from "./DayBars";
import SettingRow from "./SettingRow";
import SleepNeed from "./SleepNeed";

const SleepDebtCard = ({ sleepDays, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const needMin = useSelector(selectSleepNeedMin);
    const need = format.duration(needMin);
    const debt = sleepDebt(sleepDays, today, needMin);
    const count = debt?.days.length;

    return (
        <Card
            icon="hourglass"
            title={t("energy.debt.title")}
            right={<Text variant="caption">{t("energy.debt.span")}</Text>}
            testID="sleep-debt"
        >
            {debt ? (
                <Group gap="xs">
                    <Text variant="title">
                        {debt.debtMin
                            ? format.duration(debt.debtMin)
                            : t("energy.debt.clear")}
                    </Text>
                    <Text>
                        {debt.debtMin
                            ? t("energy.debt.owed", { count })
                            : t("energy.debt.met", { count })}
                    </Text>
                    <DayBars
                        describe={(values) => t("energy.debt.chart", { need, values })}
                        points={debt.days.map(({ day, asleepMin }) => ({
                            day,
                            value: asleepMin
                        }))}
                        today={today}
                        dayCount={DEBT_DAYS}
                        rules={roundTicks(
                            [0, needMin, ...debt.days.map(({ asleepMin }) => asleepMin)],
                            60,
                            2
                        )}
                        guide={needMin}
                        word={format.duration}
                    />
                </Group>
            ) : (
                <Text tone="muted">{t("energy.debt.none")}</Text>
            )}
            <SettingRow title={t("energy.bedtime.need")} detail={need}>
                <SleepNeed />
            </SettingRow>
        </Card>
    );
};

export default SleepDebtCard;
