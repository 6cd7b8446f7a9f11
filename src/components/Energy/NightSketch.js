import { Circle, Path, Rect, Svg } from "react-native-svg";

import { colors } from "@/theme";

/** A picture, with no figures, of a sleep between sunset and sunrise. */
const NightSketch = () => (
    <Svg width="100%" height={120} viewBox="0 0 300 120" fill="none" aria-hidden>
        <Rect
            x={76}
            y={4}
            width={174}
            height={112}
            rx={12}
            fill={colors.solarNight}
            opacity={0.55}
        />
        <Path d="M4 40H296" stroke={colors.outline} strokeDasharray="2 4" />
        <Path
            d="M6 12Q28 24 50 40Q150 112 250 40Q272 24 294 12"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
        />
        <Circle cx={50} cy={40} r={8} fill={colors.sunset} />
        <Circle cx={250} cy={40} r={16} fill={colors.accentSoft} />
        <Circle cx={250} cy={40} r={9} fill={colors.accent} />
        <Path
            d="M104 22h.1M136 15h.1M162 27h.1M196 17h.1M220 26h.1"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinecap="round"
        />
        <Rect x={104} y={90} width={138} height={16} rx={8} fill={colors.sleep} />
    </Svg>
);

export default NightSketch;
