import { area, curveMonotoneX } from "d3-shape";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import SoundMarks from "@/components/Sounds/SoundMarks";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale } from "@/utils/numbers";
import { curvePieces, gapSpans, stageSpans, timeTicks } from "@/utils/sleep/timeline";
import { toMs } from "@/utils/time/units";

const LANES = ["awake", "rem", "light", "deep"];
const LANE = 20;
const CURVE = 72;

export const plotHeight = (staged) => CURVE + (staged ? 14 + LANES.length * LANE : 0);

export const timeScale = (night, { left, right }) =>
    linearScale([toMs(night.start), toMs(night.end)], [left, right]);

/** The movement curve above the stage bar, on one time axis. */
const TimelinePlot = ({ night, minutes, ...plot }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const x = timeScale(night, plot);
    const y = linearScale([0, 1], [plot.top + CURVE, plot.top]);
    const laneTop = (stage) => plot.bottom - (LANES.length - LANES.indexOf(stage)) * LANE;
    const boxes = (spans, top, bottom) =>
        spans
            .map(({ from, to }) => `M${x(from)} ${top}H${x(to)}V${bottom}H${x(from)}Z`)
            .join("");

    const shape = area(
        ({ at }) => x(at),
        y(0),
        ({ motion }) => y(motion)
    ).curve(curveMonotoneX);
    const pieces = curvePieces(minutes);
    const spans = stageSpans(minutes);

    return (
        <>
            <Path
                d={boxes(gapSpans(night, minutes), plot.top, plot.bottom)}
                fill={colors.gap}
            />
            <YAxis
                plot={plot}
                ticks={[0, 0.5, 1].map((share) => ({
                    at: y(share),
                    label: format.percent(share)
                }))}
            />
            <XAxis
                grid
                plot={plot}
                ticks={timeTicks(night).map(({ at, minute }) => ({
                    at: x(at),
                    label: format.tick(minute)
                }))}
            />
            <Path d={pieces.map(shape).join("")} fill={colors.text} opacity={0.2} />
            <Path
                d={pieces.map(shape.lineY1()).join("")}
                stroke={colors.text}
                strokeWidth={1.2}
                fill="none"
            />
            {night.sounds && <SoundMarks night={night} x={x} y={0} />}
            {spans.length > 0 &&
                LANES.flatMap((stage) => [
                    <Path
                        key={stage}
                        fill={colors.stages[stage]}
                        d={boxes(
                            spans.filter((span) => span.stage === stage),
                            laneTop(stage),
                            laneTop(stage) + LANE - 2
                        )}
                    />,
                    <ChartLabel
                        key={`${stage} name`}
                        anchor="end"
                        x={plot.left - 6}
                        y={laneTop(stage) + 13}
                    >
                        {t(`sleep.stages.${stage}`)}
                    </ChartLabel>
                ])}
        </>
    );
};

export default memo(TimelinePlot);
