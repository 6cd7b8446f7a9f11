import { useTranslation } from "react-i18next";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import XAxis from "@/components/Charts/XAxis";
import Group from "@/components/Shared/Group";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { linearScale } from "@/utils/numbers";
import { hoursAround } from "@/utils/ticks";
import { clockDifference } from "@/utils/time/circular";

import MidpointLane from "./MidpointLane";

/** Each night's midpoint on a clock axis: workdays in one lane, free days in another. */
const JetLagChart = ({ work, free, shiftMin }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const centre = work.meanMin + shiftMin / 2;
    const unwrap = (minute) => centre + clockDifference(centre, minute);
    const hours = hoursAround([...work.midpoints, ...free.midpoints].map(unwrap));

    const lanes = [
        {
            ...work,
            color: colors.sleep,
            label: t("energy.jetLag.work", { time: format.clock(work.meanMin) })
        },
        {
            ...free,
            color: colors.accent,
            label: t("energy.jetLag.free", { time: format.clock(free.meanMin) })
        }
    ];

    const draw = (plot) => {
        const x = linearScale([hours[0], hours.at(-1)], [plot.left, plot.right]);
        const place = (minute) => x(unwrap(minute));
        return (
            <>
                <XAxis grid plot={plot} scale={x} values={hours} word={format.tick} />
                {lanes.map(({ midpoints, meanMin, color }, lane) => (
                    <MidpointLane
                        key={color}
                        dots={midpoints.map(place)}
                        usual={place(meanMin)}
                        y={plot.top + 18 + lane * 38}
                        color={color}
                    />
                ))}
            </>
        );
    };

    return (
        <Group>
            <Chart
                label={t("energy.jetLag.chart", {
                    work: lanes[0].label,
                    free: lanes[1].label
                })}
                height={110}
                margin={{ left: 16, right: 16 }}
            >
                {draw}
            </Chart>
            <Legend items={lanes} />
        </Group>
    );
};

export default JetLagChart;
