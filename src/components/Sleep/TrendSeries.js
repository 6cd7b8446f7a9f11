import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import DayChart from "@/components/Charts/DayChart";
import Group from "@/components/Shared/Group";
import Later from "@/components/Shared/Later";
import Text from "@/components/Shared/Text";
import { roundTicks } from "@/utils/ticks";

const HEIGHT = 92;

/** An average above the chart of the nights that it comes from. */
const TrendSeries = ({ name, mean, word, tickLabel = word, ...chart }) => {
    const { t } = useTranslation();
    if (mean === null) return null;

    const values = chart.points.map(({ value }) => value);
    const [low, high] = [Math.min(...values), Math.max(...values)].map(word);
    return (
        <View>
            <Group row wrap spread accessible>
                <Text tone="muted">{name}</Text>
                <Text variant="heading" tone="accent">
                    {word(mean)}
                </Text>
            </Group>
            <View style={styles.chart}>
                <Later>
                    <DayChart
                        rules={roundTicks([chart.bars ? 0 : mean, ...values], 60)}
                        guide={mean}
                        word={tickLabel}
                        label={t("sleep.trend.chart", { low, high })}
                        height={HEIGHT}
                        {...chart}
                    />
                </Later>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({ chart: { height: HEIGHT } });

export default TrendSeries;
