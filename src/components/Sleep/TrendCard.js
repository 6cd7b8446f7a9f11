import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Choice from "@/components/Shared/Choice";
import Stat from "@/components/Shared/Stat";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { selectSleepDays } from "@/state/selectors/sleepSelectors";
import { colors } from "@/theme";
import { nightTimes } from "@/utils/sleep/nightTimes";
import { sleepTrend } from "@/utils/sleep/trend";
import { clockDifference } from "@/utils/time/circular";

import TrendChart from "./TrendChart";

const SPANS = [7, 28];

const TrendCard = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const [dayCount, setDayCount] = useState(SPANS[0]);
    const today = useSelector(selectToday);
    const sleepDays = useSelector(selectSleepDays);
    const { days, meanDurationMin, meanBedtimeMin } = sleepTrend(
        sleepDays,
        today,
        dayCount
    );

    const series = [
        {
            name: t("sleep.trend.duration"),
            mean: meanDurationMin,
            valueOf: ({ asleepMin }) => asleepMin,
            word: format.duration,
            tickLabel: (minutes) => (minutes ? format.duration(minutes) : "0"),
            color: colors.stages.light,
            bars: true
        },
        {
            name: t("sleep.trend.bedtime"),
            mean: meanBedtimeMin,
            // Measured from the mean, so that 23:50 and 00:10 are neighbours.
            valueOf: ({ main }) =>
                meanBedtimeMin +
                clockDifference(meanBedtimeMin, nightTimes(main).bedMinute),
            word: format.clock,
            tickLabel: format.tick,
            color: colors.stages.rem
        }
    ].filter(({ mean }) => mean !== null);

    return (
        <Card testID="sleep-trend">
            <Choice
                label={t("sleep.trend.span")}
                options={SPANS.map((count) => ({
                    value: count,
                    title: t("sleep.trend.days", { count })
                }))}
                value={dayCount}
                onChange={setDayCount}
            />
            {series.flatMap(({ name, valueOf, word, ...chart }) => {
                const points = days.map((entry) => ({
                    day: entry.day,
                    value: valueOf(entry)
                }));
                const values = points.map(({ value }) => value);
                const [low, high] = [Math.min(...values), Math.max(...values)].map(word);
                return [
                    <Stat
                        key={name}
                        label={name}
                        value={word(chart.mean)}
                        tone="accent"
                    />,
                    <TrendChart
                        key={`${name} chart`}
                        label={t("sleep.trend.chart", { low, high })}
                        {...{ points, today, dayCount, ...chart }}
                    />
                ];
            })}
            <Text variant="caption">
                {days.length
                    ? t("sleep.trend.basis", { count: days.length })
                    : t("sleep.trend.none")}
            </Text>
        </Card>
    );
};

export default TrendCard;
