import { useTranslation } from "react-i18next";
import { Rect } from "react-native-svg";

import Chart from "@/components/Charts/Chart";
import ChartLabel from "@/components/Charts/ChartLabel";
import Legend from "@/components/Charts/Legend";
import XAxis from "@/components/Charts/XAxis";
import Group from "@/components/Shared/Group";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { LARK_BEFORE_MIN, OWL_AFTER_MIN, latenessOf } from "@/utils/energy/chronotype";
import { linearScale } from "@/utils/numbers";
import { hoursAround } from "@/utils/ticks";

import MidpointLane from "./MidpointLane";

const MIDDLE = (LARK_BEFORE_MIN + OWL_AFTER_MIN) / 2;
const LEAST_REACH = 135;

/** Nights' midpoints on a clock axis from lark to owl, with the chronotype's if known. */
const LarkOwlScale = ({ midpoints, chronotype }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const nights = midpoints.map(latenessOf);
    const usual = chronotype && latenessOf(chronotype.midpointMin);
    const hours = hoursAround([
        ...nights,
        usual ?? MIDDLE,
        MIDDLE - LEAST_REACH,
        MIDDLE + LEAST_REACH
    ]);
    const label = t("energy.chronotype.chart", {
        from: format.clock(Math.min(...nights)),
        to: format.clock(Math.max(...nights))
    });

    const draw = (plot) => {
        const x = linearScale([hours[0], hours.at(-1)], [plot.left, plot.right]);
        const band = (from, to, fill) => (
            <Rect
                x={x(from) + 1}
                width={x(to) - x(from) - 2}
                y={plot.bottom - 8}
                height={8}
                rx={4}
                fill={fill}
            />
        );
        return (
            <>
                <ChartLabel anchor="start" x={plot.left + 2} y={plot.top + 10}>
                    {t("energy.chronotype.types.lark")}
                </ChartLabel>
                <ChartLabel anchor="end" x={plot.right - 2} y={plot.top + 10}>
                    {t("energy.chronotype.types.owl")}
                </ChartLabel>
                {band(hours[0], LARK_BEFORE_MIN, colors.accent)}
                {band(LARK_BEFORE_MIN, OWL_AFTER_MIN, colors.sunset)}
                {band(OWL_AFTER_MIN, hours.at(-1), colors.solarNight)}
                <MidpointLane
                    dots={nights.map(x)}
                    usual={chronotype && x(usual)}
                    y={plot.bottom - 28}
                    color={colors.sleep}
                    usualColor={colors.text}
                />
                <XAxis plot={plot} scale={x} values={hours} word={format.tick} />
            </>
        );
    };

    const count = chronotype?.nightsUsed;
    const items = [
        { color: colors.sleep, label: t("energy.chronotype.recent") },
        chronotype && {
            color: colors.text,
            label: t("energy.chronotype.median", { count, nights: format.number(count) })
        }
    ];

    return (
        <Group>
            <Chart label={label} height={86} margin={{ top: 0, left: 14, right: 14 }}>
                {draw}
            </Chart>
            <Legend items={items.filter(Boolean)} />
        </Group>
    );
};

export default LarkOwlScale;
