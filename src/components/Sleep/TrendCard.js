import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Choice from "@/components/Shared/Choice";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useLateSelector } from "@/hooks/useLateSelector";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { selectSleepDays } from "@/state/selectors/sleepSelectors";
import { colors } from "@/theme";
import { nightTimes } from "@/utils/sleep/nightTimes";
import { sleepTrend } from "@/utils/sleep/trend";
import { clockDifference } from "@/utils/time/circular";

import TrendSeries from "./TrendSeries";

const SPANS = [7, 28];

const TrendCard = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [dayCount, setDayCount] = useState(SPANS[0]);
    const today = useSelector(selectToday);
    const sleepDays = useLateSelector(selectSleepDays);
    const { days, meanDurationMin, meanBedtimeMin } = sleepTrend(
        sleepDays,
        today,
        dayCount
    );

    // Measured from the mean, so that 23:50 and 00:10 are neighbours.
    const bedtimeOf = (night) =>
        meanBedtimeMin + clockDifference(meanBedtimeMin, nightTimes(night).bedMinute);

    return (
        <Card gap="s" testID="sleep-trend">
            <Choice
                label={t("sleep.trend.span")}
                options={SPANS.map((count) => ({
                    value: count,
                    title: t("sleep.trend.days", { count })
                }))}
                value={dayCount}
                onChange={setDayCount}
            />
            <TrendSeries
                bars
                name={t("sleep.trend.duration")}
                points={days.map(({ day, asleepMin }) => ({ day, value: asleepMin }))}
                mean={meanDurationMin}
                word={format.duration}
                color={colors.stages.light}
                {...{ today, dayCount }}
            />
            <TrendSeries
                name={t("sleep.trend.bedtime")}
                points={days.map(({ day, main }) => ({ day, value: bedtimeOf(main) }))}
                mean={meanBedtimeMin}
                word={format.clock}
                tickLabel={format.tick}
                color={colors.stages.rem}
                {...{ today, dayCount }}
            />
            <Text variant="caption">
                {days.length
                    ? t("sleep.trend.basis", { count: days.length })
                    : t("sleep.trend.none")}
            </Text>
        </Card>
    );
};

export default memo(TrendCard);
