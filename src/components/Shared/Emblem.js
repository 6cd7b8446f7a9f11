import { useId } from "react";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { colors } from "@/theme";

/** The sun coming up over the sill. */
const Emblem = ({ height }) => {
    const glow = useId().replace(/\W/g, "");
    return (
        <Svg width="100%" height={height} viewBox="0 0 240 128" aria-hidden>
            <Defs>
                <RadialGradient
                    id={glow}
                    cx={120}
                    cy={116}
                    r={116}
                    gradientUnits="userSpaceOnUse"
                >
                    <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.45} />
                    <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Path d="M4 116a116 116 0 0 1 232 0z" fill={`url(#${glow})`} />
            <Path d="M72 116a48 48 0 0 1 96 0z" fill={colors.accent} />
            <Path
                d="M16 119h208"
                stroke={colors.text}
                strokeWidth={6}
                strokeLinecap="round"
            />
        </Svg>
    );
};

export default Emblem;
