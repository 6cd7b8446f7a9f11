import { line } from "d3-shape";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { useSelector } from "react-redux";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import XAxis from "@/components/Charts/XAxis";
import YAxis from "@/components/Charts/YAxis";
import Group from "@/components/Shared/Group";
import { useFormat } from "@/hooks/useFormat";
import { selectToday, selectZone } from "@/state/selectors/deviceSelectors";
import { colors } from "@/theme";
import { linearScale } from "@/utils/numbers";
import { wakeDays, wakeExtremes } from "@/utils/sun/wakeOutlook";
import { hoursAround } from "@/utils/ticks";
import { dayToDate } from "@/utils/time/calendar";

const YEAR_DAYS = 365;
const MAX_RULES = 5;

const YearCurve = ({ settings }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useSelector(selectToday);
    const days = wakeDays(settings, today, YEAR_DAYS, useSelector(selectZone));
    const hours = hoursAround(
        days.flatMap(({ wakeMin, sunriseMin }) => [wakeMin, sunriseMin ?? wakeMin]),
        MAX_RULES
    );
    const months = days
        .map(({ day }) => day)
        .filter((day) => dayToDate(day).endsWith("-01"));
    const { earliest, latest } = wakeExtremes(days);
    const span = {
        earliest: format.clock(earliest.wakeMin),
        latest: format.clock(latest.wakeMin)
    };

    const draw = (plot) => {
        const x = linearScale([today, today + YEAR_DAYS - 1], [plot.left, plot.right]);
        const y = linearScale([hours[0], hours.at(-1)], [plot.bottom, plot.top]);
        const curveOf = (field) =>
            line()
                .defined((point) => point[field] !== null)
                .x(({ day }) => x(day))
                .y((point) => y(point[field]))
                .digits(1)(days);
        return (
            <>
                <YAxis plot={plot} scale={y} values={hours} word={format.tick} />
                <XAxis
                    plot={plot}
                    scale={x}
                    values={months}
                    word={(day) => format.date(day, "month")}
                />
                <Path
                    d={curveOf("sunriseMin")}
                    fill="none"
                    stroke={colors.hint}
                    strokeDasharray="3 4"
                    strokeWidth={1.5}
                />
                <Path
                    d={curveOf("wakeMin")}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
            </>
        );
    };

    return (
        <Group>
            <Chart
                label={t("alarm.year.description", span)}
                height={150}
                margin={{ left: 48, right: 2 }}
            >
                {draw}
            </Chart>
            <Legend
                items={[
                    { color: colors.accent, label: t("alarm.year.wake", span) },
                    { color: colors.hint, label: t("alarm.year.sunrise") }
                ]}
            />
        </Group>
    );
};

export default memo(YearCurve);
