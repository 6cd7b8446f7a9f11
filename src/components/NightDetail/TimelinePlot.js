import { line } from "d3-shape";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";

import ChartLabel from "@/components/Charts/ChartLabel";
import TimeAxis from "@/components/Charts/TimeAxis";
import YAxis from "@/components/Charts/YAxis";
import Later from "@/components/Shared/Later";
import SoundMarks from "@/components/Sounds/SoundMarks";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale } from "@/utils/numbers";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { timeTicks } from "@/utils/sleep/timeline";

const LANES = ["awake", "rem", "light", "deep"];
const LANE = 20;
const CURVE = 72;

export const plotHeight = (staged) => CURVE + (staged ? 14 + LANES.length * LANE : 0);

/** The movement curve above the stage bar, on one time axis. */
const TimelinePlot = ({ night, timeline: { gaps, stages, curves }, ...plot }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const span = sleepWindowOf(night);
    const x = linearScale([span.start, span.end], [plot.left, plot.right]);
    const y = linearScale([0, 1], [plot.top + CURVE, plot.top]);
    const laneTop = (stage) => plot.bottom - (LANES.length - LANES.indexOf(stage)) * LANE;
    const boxes = (spans, top, bottom) =>
        spans
            .map(({ from, to }) => `M${x(from)} ${top}H${x(to)}V${bottom}H${x(from)}Z`)
            .join("");

    const through = line(
        ({ at }) => x(at),
        ({ motion }) => y(motion)
    ).digits(1);
    // From the floor and back to it, so that one path is both the line and its shading.
    const hill = (points) =>
        through([
            { ...points[0], motion: 0 },
            ...points,
            { ...points.at(-1), motion: 0 }
        ]);

    return (
        <>
            <Path d={boxes(gaps, plot.top, plot.bottom)} fill={colors.gap} />
            <YAxis plot={plot} scale={y} values={[0, 0.5, 1]} word={format.percent} />
            <TimeAxis
                grid
                plot={plot}
                scale={x}
                values={timeTicks(span, night.zone)}
                zone={night.zone}
            />
            <Path
                d={curves.map(hill).join("")}
                stroke={colors.text}
                strokeWidth={1.2}
                strokeLinejoin="round"
                fill={colors.text}
                fillOpacity={0.2}
            />
            <Later>{night.sounds && <SoundMarks night={night} x={x} y={0} />}</Later>
            {stages.length > 0 &&
                LANES.flatMap((stage) => [
                    <Path
                        key={stage}
                        fill={colors.stages[stage]}
                        d={boxes(
                            stages.filter((each) => each.stage === stage),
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
