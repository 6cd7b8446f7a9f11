import { Path } from "react-native-svg";

import { colors } from "@/theme";
import { clamp } from "@/utils/numbers";

import ChartLabel from "./ChartLabel";
import { labelWidth } from "./labelWidth";

const GAP = 6;

const collide = (labels) =>
    labels.some(
        (label, n) =>
            n && label.x - labels[n - 1].x < label.half + labels[n - 1].half + GAP
    );

/** Words `values` under the plot, thinning them out evenly until they fit. */
const XAxis = ({ plot, scale, values, word, grid }) => {
    const all = values.map((value) => {
        const [at, label] = [scale(value), word(value)];
        const half = labelWidth(label) / 2;
        return { at, label, half, x: clamp(at, half, plot.width - half) };
    });
    let shown = all;
    for (let step = 2; collide(shown); step++)
        shown = all.filter((_, n) => n % step === 0);

    const marks = shown.map(
        ({ at }) => `M${at} ${grid ? plot.top : plot.bottom}V${plot.bottom + 4}`
    );
    return (
        <>
            <Path
                d={`M${plot.left} ${plot.bottom}H${plot.right}${marks.join("")}`}
                stroke={colors.line}
            />
            {shown.map(({ at, x, label }) => (
                <ChartLabel key={at} x={x} y={plot.bottom + 18}>
                    {label}
                </ChartLabel>
            ))}
        </>
    );
};

export default XAxis;
