import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import TrendChart from "@/components/Sleep/TrendChart";
import { useSoundFormat } from "@/hooks/useSoundFormat";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { colors } from "@/theme";
import { TREND_DAYS } from "@/utils/sound/snoreTrend";

const SnoreChart = ({ points, measure, average }) => {
    const { t } = useTranslation();
    const word = useSoundFormat()[measure];
    const today = useSelector(selectToday);
    const values = points.map(({ value }) => value);
    const [low, high] = [Math.min(...values), Math.max(...values)];

    return (
        <TrendChart
            label={t("sounds.trend.chart", { low: word(low), high: word(high) })}
            points={points}
            mean={average}
            today={today}
            dayCount={TREND_DAYS}
            bars={measure === "minutes"}
            color={colors.sounds.snore}
            // Past an hour, only whole hours fit the margin.
            tickUnit={high > 60 ? 60 : 5}
            tickLabel={word}
        />
    );
};

export default SnoreChart;
