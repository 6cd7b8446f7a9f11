import { Path } from "react-native-svg";

import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

/** Rules a line across the plot at each `{ at, label }` tick, labelled in the left margin. */
const YAxis = ({ plot, ticks }) => (
    <>
        <Path
            d={ticks.map(({ at }) => `M${plot.left} ${at}H${plot.right}`).join("")}
            stroke={colors.line}
        />
        {ticks.map(({ at, label }) => (
            <ChartLabel key={at} anchor="end" x={plot.left - 6} y={at + 4}>
                {label}
            </ChartLabel>
        ))}
    </>
);

export default YAxis;
