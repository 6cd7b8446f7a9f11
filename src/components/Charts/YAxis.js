import { Path } from "react-native-svg";

import { colors } from "@/theme";

import ChartLabel from "./ChartLabel";

/** Rules a line across the plot at each of the `values`, worded in the left margin. */
const YAxis = ({ plot, scale, values, word }) => (
    <>
        <Path
            d={values
                .map((value) => `M${plot.left} ${scale(value)}H${plot.right}`)
                .join("")}
            stroke={colors.line}
        />
        {values.map((value) => (
            <ChartLabel key={value} anchor="end" x={plot.left - 6} y={scale(value) + 4}>
                {word(value)}
            </ChartLabel>
        ))}
    </>
);

export default YAxis;
