import { Circle, Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { colors } from "@/theme";
import { clamp } from "@/utils/numbers";

const HALF_LABEL = 28;
const STEM = 30;

const WakeMark = ({ cx, cy, plot, label, armed }) => {
    const color = armed ? colors.text : colors.hint;
    const top = Math.max(plot.top - 6, cy - STEM);

    return (
        <>
            <Path d={`M${cx} ${top}V${cy}`} stroke={color} />
            <Circle
                cx={cx}
                cy={cy}
                r={4}
                fill={armed ? color : colors.night}
                stroke={color}
                strokeWidth={1.5}
            />
            <ChartLabel
                x={clamp(cx, HALF_LABEL, plot.width - HALF_LABEL)}
                y={top - 4}
                fill={armed ? colors.text : colors.muted}
            >
                {label}
            </ChartLabel>
        </>
    );
};

export default WakeMark;
