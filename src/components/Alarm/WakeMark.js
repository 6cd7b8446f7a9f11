import { Circle, Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { colors } from "@/theme";

const LABEL_ROOM = 64;
const STEM = 36;
const CEILING = 2;

const WakeMark = ({ cx, cy, label, armed }) => {
    const color = armed ? colors.text : colors.hint;
    // The morning sun climbs to the right, so a label there has to fly above its arc.
    const onLeft = cx >= LABEL_ROOM;
    const top = onLeft ? Math.max(CEILING, cy - STEM) : CEILING;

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
