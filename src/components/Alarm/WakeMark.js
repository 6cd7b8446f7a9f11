import { Circle, Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { colors } from "@/theme";

const LABEL_ROOM = 64;
const STEM = 36;

const WakeMark = ({ cx, cy, label, armed }) => {
    const color = armed ? colors.text : colors.hint;
    const top = Math.max(2, cy - STEM);
    // The morning sun climbs to the right, so the label is clear of it on the left.
    const onLeft = cx >= LABEL_ROOM;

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
                anchor={onLeft ? "end" : "start"}
                x={cx + (onLeft ? -5 : 5)}
                y={top + 8}
            >
                {label}
            </ChartLabel>
        </>
    );
};

export default WakeMark;
