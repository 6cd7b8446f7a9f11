import { curveNatural, line } from "d3-shape";
import { useId } from "react";
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors } from "@/theme";

/** The sun's path: lit above the horizon, dotted below it. */
const SunCurve = ({ plot, horizon, points }) => {
    const id = useId();
    const curve = line().curve(curveNatural).digits(1)(points);

    return (
        <>
            <Defs>
                <ClipPath id={`sky${id}`}>
                    <Rect width={plot.width} height={horizon} />
                </ClipPath>
                <LinearGradient
                    id={`light${id}`}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    x2={0}
                    y1={plot.top}
                    y2={horizon}
                >
                    <Stop offset={0} stopColor={colors.accent} stopOpacity={0.38} />
                    <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
                </LinearGradient>
            </Defs>
            <Path
                d={curve}
                fill="none"
                stroke={colors.outline}
                strokeWidth={1.5}
                strokeDasharray="1 5"
                strokeLinecap="round"
            />
            <G clipPath={`url(#sky${id})`}>
                <Path
                    d={`${curve}V${plot.bottom}H${plot.left}Z`}
                    fill={`url(#light${id})`}
                />
                <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={2} />
            </G>
            <Path d={`M${plot.left} ${horizon}H${plot.right}`} stroke={colors.outline} />
        </>
    );
};

export default SunCurve;
