import { area, line } from "d3-shape";
import { G, Path } from "react-native-svg";

import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { NOON_MIN } from "@/utils/energy/yearInLight";
import { clamp, linearScale } from "@/utils/numbers";
import { DAY_MIN } from "@/utils/time/units";

const RULES = [-12, -6, 0, 6, 12].map((hour) => hour * 60);
// Far from the device's zone, a place's darkness runs off one edge and in at the other.
const WRAPS = [-DAY_MIN, 0, DAY_MIN];

/** Dates run across and the night runs down, from noon to noon. */
const YearPlot = ({ plot, months, bars, darkness }) => {
    const format = useFormat();
    const x = linearScale([months[0], months.at(-1) - 1], [plot.left, plot.right]);
    const down = linearScale([-NOON_MIN, NOON_MIN], [plot.top, plot.bottom]);
    const y = (minute) => down(clamp(minute, -NOON_MIN, NOON_MIN));
    const across = ({ day }) => x(day);

    const wraps = WRAPS.filter((by) =>
        darkness.some(({ from, to }) => to + by > -NOON_MIN && from + by < NOON_MIN)
    );
    const trace = (shapeAt) =>
        wraps.map((by) => shapeAt(by).digits(1)(darkness)).join("");
    const dark = trace((by) =>
        area(
            across,
            ({ from }) => y(from + by),
            ({ to }) => y(to + by)
        )
    );
    const curve = (edge) =>
        trace((by) =>
            line(across, (night) => y(night[edge] + by)).defined(
                (night) => !night.polar && Math.abs(night[edge] + by) < NOON_MIN
            )
        );
    const [sunsets, sunrises] = [curve("from"), curve("to")];
    const bar = ({ day, from, to }) =>
        `M${x(day).toFixed(2)} ${y(from).toFixed(1)}V${y(to).toFixed(1)}`;

    return (
        <G fill="none" strokeLinejoin="round">
            {darkness.length > 0 && (
                <>
                    <Path
                        d={`M${plot.left} ${plot.top}H${plot.right}V${plot.bottom}H${plot.left}Z`}
                        fill={colors.daylight}
                    />
                    <Path d={dark} fill={colors.night} />
                </>
            )}
            <YAxis plot={plot} scale={y} values={RULES} word={format.tick} />
            <XAxis
                plot={plot}
                scale={x}
                values={months.slice(0, -1)}
                word={(day) => format.date(day, "month")}
            />
            <Path
                d={bars.map(bar).join("")}
                stroke={colors.sleep}
                strokeWidth={Math.max(1, x(1) - x(0))}
            />
            <Path d={sunsets + sunrises} stroke={colors.night} strokeWidth={4.5} />
            <Path d={sunsets} stroke={colors.sunset} strokeWidth={2} />
            <Path d={sunrises} stroke={colors.accent} strokeWidth={2} />
        </G>
    );
};

export default YearPlot;
