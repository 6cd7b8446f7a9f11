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
import { linearScale, range } from "@/utils/numbers";
import { wakeDays, wakeExtremes } from "@/utils/sun/wakeOutlook";
import { dayToDate } from "@/utils/time/calendar";

const YEAR_DAYS = 365;
const MAX_RULES = 5;

/** Whole hours, in minutes, that enclose both curves. */
const hoursAround = (days) => {
    const minutes = days.flatMap((day) => [day.wakeMin, day.sunriseMin ?? day.wakeMin]);
    const [low, high] = [Math.min(...minutes), Math.max(...minutes) + 1];
    const step = 60 * Math.ceil((high - low) / 60 / MAX_RULES);
    return range(Math.floor(low / step), Math.ceil(high / step) + 1).map((n) => n * step);
};

const YearCurve = ({ settings }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useSelector(selectToday);
    const days = wakeDays(settings, today, YEAR_DAYS, useSelector(selectZone));
    const hours = hoursAround(days);
    const months = days.filter(({ day }) => dayToDate(day).endsWith("-01"));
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
                <YAxis
                    plot={plot}
                    ticks={hours.map((hour) => ({
                        at: y(hour),
                        label: format.tick(hour)
                    }))}
                />
                <XAxis
                    plot={plot}
                    ticks={months.map(({ day }) => ({
                        at: x(day),
                        label: format.date(day, "month")
                    }))}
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
