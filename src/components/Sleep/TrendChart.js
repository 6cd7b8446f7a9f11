import { Line, Path } from "react-native-svg";

import Chart from "@/components/Charts/Chart";
import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale, range } from "@/utils/numbers";
import { weekdayOf } from "@/utils/time/calendar";

const MARGIN = { left: 48 };

/** Whole hours that cover the values, in at most three steps. */
const hourTicks = (values) => {
    const low = Math.floor(Math.min(...values) / 60);
    const span = Math.max(1, Math.ceil(Math.max(...values) / 60) - low);
    const step = Math.ceil(span / 3);
    return range(0, Math.ceil(span / step) + 1).map((n) => (low + n * step) * 60);
};

/** `{ day, value }` points in minutes, as bars or dots, with a dashed line at their mean. */
const TrendChart = ({ label, points, mean, today, dayCount, bars, tickLabel }) => {
    const format = useFormat();
    const ticks = hourTicks([bars ? 0 : mean, ...points.map(({ value }) => value)]);
    const days = range(today - dayCount + 1, today + 1);
    const week = dayCount <= 7;

    return (
        <Chart label={label} height={116} margin={MARGIN}>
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
                            stroke={bars ? colors.stages.light : colors.stages.rem}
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
