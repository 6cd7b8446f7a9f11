import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { mean } from "@/utils/numbers";
import { recentSleepDays } from "@/utils/sleep/sleepDays";

import DayBars from "./DayBars";

const NIGHTS = 7;

const AlignmentTrendCard = ({ sleepDays, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const points = recentSleepDays(sleepDays, today, NIGHTS)
        .map(({ day, main }) => ({ day, value: main.summary.alignment }))
        .filter(({ value }) => value !== null);
    const average = mean(points.map(({ value }) => value));

    return (
        <Card
            icon="stats-chart"
            title={t("energy.trend.title")}
            right={<Text variant="caption">{t("energy.trend.span")}</Text>}
            testID="alignment-trend"
        >
            {average === null ? (
                <Text tone="muted">{t("energy.trend.none")}</Text>
            ) : (
                <Group gap="xs">
                    <Text variant="title">
                        {t("energy.trend.average", { score: format.number(average) })}
                    </Text>
                    <DayBars
                        figures
                        describe={(values) => t("energy.trend.chart", { values })}
                        points={points}
                        today={today}
                        dayCount={NIGHTS}
                        rules={[0, 100]}
                        word={format.number}
                    />
                </Group>
            )}
        </Card>
    );
};

export default AlignmentTrendCard;
