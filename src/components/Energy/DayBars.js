import { Path } from "react-native-svg";

import Chart from "@/components/Charts/Chart";
import ChartLabel from "@/components/Charts/ChartLabel";
import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale, range } from "@/utils/numbers";
import { weekdayOf } from "@/utils/time/calendar";

const WEEK = 7;

/**
 * A bar for each `{ day, value }` among the `dayCount` dates up to today. An untracked date
 * stays empty. `rules` are the values to label, the last at the top; `goal` is dashed.
 */
const DayBars = ({ describe, points, today, dayCount, rules, goal, word }) => {
    const format = useFormat();
    const days = range(today - dayCount + 1, today + 1);
    const values = points.map(({ day, value }) => `${format.date(day)}: ${word(value)}`);
    const nameOf = (day) =>
        dayCount > WEEK
            ? format.date(day, "short")
            : format.weekday(weekdayOf(day), "min");

    const draw = (plot) => {
        const x = linearScale([days[0] - 0.5, today + 0.5], [plot.left, plot.right]);
        const y = linearScale([0, rules.at(-1)], [plot.bottom, plot.top]);
        // A zero keeps a sliver, to tell it from an untracked date.
        const bar = ({ day, value }) =>
            `M${x(day)} ${plot.bottom}V${Math.min(y(value), plot.bottom - 2)}`;
        return (
            <>
                <YAxis
                    plot={plot}
                    ticks={rules.map((value) => ({ at: y(value), label: word(value) }))}
                />
                <XAxis
                    plot={plot}
                    ticks={days.map((day) => ({ at: x(day), label: nameOf(day) }))}
                />
                <Path
                    d={points.map(bar).join("")}
                    stroke={colors.sleep}
                    strokeWidth={(x(1) - x(0)) * 0.55}
                />
                {goal && (
                    <Path
                        d={`M${plot.left} ${y(goal)}H${plot.right}`}
                        stroke={colors.accent}
                        strokeWidth={1.5}
                        strokeDasharray="4 4"
                    />
                )}
                {dayCount <= WEEK &&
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
        <Chart
            label={describe(values.join("; "))}
            height={124}
            margin={{ left: 40, top: 18 }}
        >
            {draw}
        </Chart>
    );
};

export default DayBars;
