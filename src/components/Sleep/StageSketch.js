import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

const LANES = {
    awake: "M8 8h8M286 8h6",
    rem: "M112 27h14M228 27h26",
    light: "M24 46h12M88 46h16M134 46h20M194 46h26M262 46h16",
    deep: "M44 65h36M162 65h24"
};

/** A picture, with no figures, of a night's stages. */
const StageSketch = () => (
    <Svg width="100%" height={73} viewBox="0 0 300 73" aria-hidden>
        {Object.entries(LANES).map(([stage, spans]) => (
            <Path
                key={stage}
                d={spans}
                stroke={colors.stages[stage]}
                strokeWidth={13}
                strokeLinecap="round"
            />
        ))}
    </Svg>
);

export default StageSketch;
