import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";
import { range } from "@/utils/numbers";

const BARS = range(0, 49).map((n) => {
    const half = 1 + 26 * Math.sin((n * Math.PI) / 12) ** 4;
    return `M${6 + n * 6} ${36 - half}v${2 * half}`;
});

/** A picture, with no figures, of a clip of four snores. */
const SoundSketch = () => (
    <Svg width="100%" height={72} viewBox="0 0 300 72" aria-hidden>
        <Path
            d={BARS.join("")}
            stroke={colors.sounds.snore}
            strokeWidth={3}
            strokeLinecap="round"
        />
    </Svg>
);

export default SoundSketch;
