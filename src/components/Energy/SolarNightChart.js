import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import TimeAxis from "@/components/Charts/TimeAxis";
import Group from "@/components/Shared/Group";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { solarWindowOf } from "@/utils/energy/scores";
import { linearScale } from "@/utils/numbers";
import { hasPlace } from "@/utils/place/coordinates";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { timeTicks } from "@/utils/sleep/timeline";
import { HOUR } from "@/utils/time/units";

import SunDip from "./SunDip";

const BAR = 16;

/** A night's time in bed, drawn over its solar night and under the sun's path. */
const SolarNightChart = ({ night }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { zone } = night;
    // A night from a spreadsheet keeps its solar night, but not its coordinates.
    const located = hasPlace(night);
    const sleep = sleepWindowOf(night);
    const solar = solarWindowOf(night);
    // From an hour before sunset to an hour after sunrise, at the least.
    const span = {
        start: Math.min(sleep.start - HOUR, solar.start - 3 * HOUR),
        end: Math.max(sleep.end, solar.end) + HOUR
    };

    const times = ({ start, end }) => ({
        from: format.time(start, zone),
        to: format.time(end, zone)
    });
    const names = {
        sleep: t("energy.alignment.sleepSpan", times(sleep)),
        solar: night.solarNightFallback
            ? t("energy.alignment.fallbackSpan", times(solar))
            : t("energy.alignment.solarSpan", times(solar))
    };

    const draw = (plot) => {
        const x = linearScale([span.start, span.end], [plot.left, plot.right]);
        const across = ({ start, end }) => ({ x: x(start), width: x(end) - x(start) });
        const barTop = plot.bottom - BAR - 14;
        return (
            <>
                <Rect
                    {...across(solar)}
                    y={0}
                    height={plot.bottom - 4}
                    rx={10}
                    fill={colors.solarNight}
                    opacity={0.55}
                />
                {located && (
                    <SunDip
                        night={night}
                        solar={solar}
                        span={span}
                        x={x}
                        top={plot.top + 10}
                        bottom={barTop - 10}
                    />
                )}
                <Rect
                    {...across(sleep)}
                    y={barTop}
                    height={BAR}
                    rx={BAR / 2}
                    fill={colors.sleep}
                />
                <TimeAxis
                    plot={plot}
                    scale={x}
                    values={timeTicks(span, zone)}
                    zone={zone}
                />
            </>
        );
    };

    return (
        <Group>
            <Chart label={t("energy.alignment.chart", names)} height={140}>
                {draw}
            </Chart>
            <Legend
                items={[
                    { color: colors.solarNight, label: names.solar },
                    { color: colors.sleep, label: names.sleep },
                    located && { color: colors.accent, label: t("energy.alignment.sun") }
                ].filter(Boolean)}
            />
        </Group>
    );
};

export default SolarNightChart;
