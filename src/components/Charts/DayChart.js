import { Path } from "react-native-svg";

import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale, range } from "@/utils/numbers";
import { weekdayOf } from "@/utils/time/calendar";

import Chart from "./Chart";
import ChartLabel from "./ChartLabel";
import XAxis from "./XAxis";
import YAxis from "./YAxis";

/**
 * `{ day, value }` points, as bars or dots, over the `dayCount` dates up to today. `rules` are
 * the values to label, lowest first, and `guide` is dashed. An untracked date stays empty.
 */
const DayChart = ({
    points,
    today,
    dayCount,
    rules,
    guide,
    word,
    color,
    bars,
    figures,
    ...chart
}) => {
    const format = useFormat();
    const days = range(today - dayCount + 1, today + 1);
    const week = dayCount <= 7;
    const nameOf = (day) =>
        week ? format.weekday(weekdayOf(day), "min") : format.date(day, "short");

    const draw = (plot) => {
        const x = linearScale([days[0] - 0.5, today + 0.5], [plot.left, plot.right]);
        const y = linearScale([rules[0], rules.at(-1)], [plot.bottom, plot.top]);
        const dot = ({ day, value }) => `M${x(day)} ${y(value)}h0.01`;
        // A zero keeps a sliver, to tell it from an untracked date.
        const bar = ({ day, value }) =>
            `M${x(day)} ${plot.bottom}V${Math.min(y(value), plot.bottom - 2)}`;

        return (
            <>
                <YAxis
                    plot={plot}
                    scale={y}
                    values={rules}
                    word={(value) => (bars && !value ? "0" : word(value))}
                />
                <XAxis
                    plot={plot}
                    scale={x}
                    values={days.filter((day) => week || (today - day) % 7 === 3)}
                    word={nameOf}
                />
                <Path
                    d={points.map(bars ? bar : dot).join("")}
                    stroke={color}
                    strokeWidth={bars ? (x(1) - x(0)) * 0.55 : week ? 10 : 6}
                    strokeLinecap={bars ? "butt" : "round"}
                />
                {guide !== undefined && (
                    <Path
                        d={`M${plot.left} ${y(guide)}H${plot.right}`}
                        stroke={colors.accent}
                        strokeWidth={1.5}
                        strokeDasharray="4 4"
                    />
                )}
                {figures &&
                    points.map(({ day, value }) => (
                        <ChartLabel
                            key={day}
                            x={x(day)}
                            y={y(value) - 5}
                            fill={colors.text}
                        >
                            {word(value)}
                        </ChartLabel>
                    ))}
            </>
        );
    };

    return (
        <Chart margin={{ left: 48, top: figures ? 18 : 8 }} {...chart}>
            {draw}
        </Chart>
    );
};

export default DayChart;
