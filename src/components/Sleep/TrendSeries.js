import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";

import TrendChart from "./TrendChart";

/** An average above the chart of the nights that it comes from. */
const TrendSeries = ({ name, word, ...chart }) => {
    const { t } = useTranslation();
    if (chart.mean === null) return null;

    const values = chart.points.map(({ value }) => value);
    const [low, high] = [Math.min(...values), Math.max(...values)].map(word);
    return (
        <View>
            <Group row wrap spread accessible>
                <Text tone="muted">{name}</Text>
                <Text variant="heading" tone="accent">
                    {word(chart.mean)}
                </Text>
            </Group>
            <TrendChart
                label={t("sleep.trend.chart", { low, high })}
                height={92}
                {...chart}
            />
        </View>
    );
};

export default TrendSeries;
