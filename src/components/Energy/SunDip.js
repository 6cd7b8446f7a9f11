import { curveMonotoneX, line } from "d3-shape";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { colors } from "@/theme";
import { linearScale, range } from "@/utils/numbers";
import { AFTER_SUNSET } from "@/utils/sun/solarNight";
import { sunAltitude } from "@/utils/sun/sunAltitude";

const STEPS = 32;

/** The sun's height from `span.start` to `span.end`, above and below a dotted horizon. */
const SunDip = ({ night, solar, span, x, top, bottom }) => {
    const { t } = useTranslation();
    const times = range(0, STEPS + 1).map(
        linearScale([0, STEPS], [span.start, span.end])
    );
    const heights = times.map((at) => sunAltitude(night, at));
    const y = linearScale(
        [Math.min(-6, ...heights), Math.max(6, ...heights)],
        [bottom, top]
    );
    const curve = line(x, (_, step) => y(heights[step]))
        .curve(curveMonotoneX)
        .digits(1);
    const staysUp = Math.min(...heights) > 0;

    return (
        <>
            <Path
                d={`M${x(span.start)} ${y(0)}H${x(span.end)}`}
                stroke={colors.outline}
                strokeDasharray="2 4"
            />
            <ChartLabel
                x={x((solar.start + solar.end) / 2)}
                y={y(0) + (staysUp ? 13 : -5)}
            >
                {t("energy.alignment.horizon")}
            </ChartLabel>
            <Path d={curve(times)} fill="none" stroke={colors.accent} strokeWidth={2} />
            {!night.solarNightFallback && (
                <>
                    <Circle
                        cx={x(solar.start - AFTER_SUNSET)}
                        cy={y(0)}
                        r={5}
                        fill={colors.accent}
                    />
                    <Circle cx={x(solar.end)} cy={y(0)} r={5} fill={colors.accent} />
                </>
            )}
        </>
    );
};

export default SunDip;
