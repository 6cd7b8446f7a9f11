import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import DayChart from "@/components/Charts/DayChart";
import { useSoundFormat } from "@/hooks/useSoundFormat";
import { selectToday } from "@/state/selectors/deviceSelectors";
import { colors } from "@/theme";
import { TREND_DAYS } from "@/utils/sound/snoreTrend";
import { roundTicks } from "@/utils/ticks";

const SnoreChart = ({ points, measure, average }) => {
    const { t } = useTranslation();
    const word = useSoundFormat()[measure];
    const today = useSelector(selectToday);
    const values = points.map(({ value }) => value);
    const bars = measure === "minutes";
    const [low, high] = [Math.min(...values), Math.max(...values)];

    return (
        <DayChart
            height={160}
            label={t("sounds.trend.chart", { low: word(low), high: word(high) })}
            points={points}
            guide={average}
            today={today}
            dayCount={TREND_DAYS}
            bars={bars}
            color={colors.sounds.snore}
            // Past an hour, only whole hours fit the margin.
            rules={roundTicks([bars ? 0 : low, high], high > 60 ? 60 : 5)}
            word={word}
        />
    );
};

export default SnoreChart;
