import { Line, Path } from "react-native-svg";

import Chart from "@/components/Charts/Chart";
import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale, range } from "@/utils/numbers";
import { weekdayOf } from "@/utils/time/calendar";

const MARGIN = { left: 48 };

/** Whole units that cover the values, in at most three steps. */
const roundTicks = (values, unit) => {
    const low = Math.floor(Math.min(...values) / unit);
    const span = Math.max(1, Math.ceil(Math.max(...values) / unit) - low);
    const step = Math.ceil(span / 3);
    return range(0, Math.ceil(span / step) + 1).map((n) => (low + n * step) * unit);
};

/** `{ day, value }` points as bars or dots, with a dashed line at their mean. */
const TrendChart = ({
    label,
    points,
    mean,
    today,
    dayCount,
    bars,
    tickLabel,
    tickUnit = 60,
    height = 160,
    color
}) => {
    const format = useFormat();
    const ticks = roundTicks(
        [bars ? 0 : mean, ...points.map(({ value }) => value)],
        tickUnit
    );
    const days = range(today - dayCount + 1, today + 1);
    const week = dayCount <= 7;

    return (
        <Chart label={label} height={height} margin={MARGIN}>
            {(plot) => {
                const x = linearScale(
                    [days[0] - 0.5, today + 0.5],
                    [plot.left, plot.right]
                );
                const y = linearScale([ticks[0], ticks.at(-1)], [plot.bottom, plot.top]);
                const stroke = ({ day, value }) =>
                    `M${x(day)} ${y(value)}${bars ? `V${plot.bottom}` : "h0.01"}`;
                return (
                    <>
                        <YAxis
                            plot={plot}
                            ticks={ticks.map((value) => ({
                                at: y(value),
                                label: tickLabel(value)
                            }))}
                        />
                        <XAxis
                            plot={plot}
                            ticks={days
                                .filter((day) => week || (today - day) % 7 === 3)
                                .map((day) => ({
                                    at: x(day),
                                    label: week
                                        ? format.weekday(weekdayOf(day), "min")
                                        : format.date(day, "short")
                                }))}
                        />
                        <Path
                            d={points.map(stroke).join("")}
                            stroke={color}
                            strokeWidth={bars ? (x(1) - x(0)) * 0.55 : week ? 10 : 6}
                            strokeLinecap={bars ? "butt" : "round"}
                        />
                        <Line
                            x1={plot.left}
                            x2={plot.right}
                            y1={y(mean)}
                            y2={y(mean)}
                            stroke={colors.accent}
                            strokeWidth={1.5}
                            strokeDasharray="4 4"
                        />
                    </>
                );
            }}
        </Chart>
    );
};

export default TrendChart;
