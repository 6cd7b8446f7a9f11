import { curveMonotoneX, line } from "d3-shape";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import { colors } from "@/theme";
import { clamp, linearScale, range } from "@/utils/numbers";
import { sunAltitude } from "@/utils/sun/sunAltitude";

const STEPS = 32;

/** The sun's height from `span.start` to `span.end`, above and below a dotted horizon. */
const SunDip = ({ place, span, x, top, bottom }) => {
    const { t } = useTranslation();
    const times = range(0, STEPS + 1).map(
        linearScale([0, STEPS], [span.start, span.end])
    );
    const heights = times.map((at) => sunAltitude(place, at));
    const y = linearScale(
        [Math.min(-6, ...heights), Math.max(6, ...heights)],
        [bottom, top]
    );
    const curve = line(x, (_, step) => y(heights[step]))
        .curve(curveMonotoneX)
        .digits(1);
    const lowest = Math.min(...heights);

    return (
        <>
            <Path
                d={`M${x(span.start)} ${y(0)}H${x(span.end)}`}
                stroke={colors.outline}
                strokeDasharray="2 4"
            />
            <ChartLabel
                x={clamp(
                    x(times[heights.indexOf(lowest)]),
                    x(span.start) + 32,
                    x(span.end) - 32
                )}
                y={y(0) + (lowest > 0 ? 13 : -5)}
            >
                {t("energy.alignment.horizon")}
            </ChartLabel>
            <Path d={curve(times)} fill="none" stroke={colors.accent} strokeWidth={2} />
        </>
    );
};

export default SunDip;
