import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import IconButton from "@/components/Shared/IconButton";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectZone } from "@/state/selectors/deviceSelectors";
import { selectPlace } from "@/state/selectors/settingsSelectors";
import { colors } from "@/theme";
import { monthsOfYear, yearInLight } from "@/utils/energy/yearInLight";

import SetPlaceButton from "./SetPlaceButton";
import YearPlot from "./YearPlot";

const YearInLightCard = ({ sleepDays, today }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const place = useSelector(selectPlace);
    const zone = useSelector(selectZone);
    const [yearsBack, setYearsBack] = useState(0);

    const months = monthsOfYear(today, yearsBack);
    const [firstDay, lastDay] = [months[0], months.at(-1) - 1];
    const {
        nights: count,
        bars,
        darkness
    } = yearInLight(sleepDays, { firstDay, lastDay, home: { place, zone } });
    const span = t("energy.year.span", {
        from: format.date(firstDay, "full"),
        to: format.date(lastDay, "full")
    });
    const hasEarlier = sleepDays[0].day < firstDay;
    const paged = hasEarlier || yearsBack > 0;
    const sun = [
        { color: colors.sunset, label: t("energy.year.sunset") },
        { color: colors.accent, label: t("energy.year.sunrise") }
    ];

    return (
        <Card
            icon="calendar"
            title={t("energy.year.title")}
            gap="s"
            testID="year-in-light"
        >
            <Group row spread>
                {paged && (
                    <IconButton
                        icon="chevron-back"
                        size={22}
                        label={t("energy.year.earlier")}
                        disabled={!hasEarlier}
                        onPress={() => setYearsBack(yearsBack + 1)}
                    />
                )}
                <Text variant="caption" center={paged} aria-live="polite">
                    {span}
                </Text>
                {paged && (
                    <IconButton
                        icon="chevron-forward"
                        size={22}
                        label={t("energy.year.later")}
                        disabled={yearsBack === 0}
                        onPress={() => setYearsBack(yearsBack - 1)}
                    />
                )}
            </Group>
            <Chart
                label={t("energy.year.chart", { count, span })}
                height={260}
                margin={{ left: 48 }}
            >
                {(plot) => (
                    <YearPlot
                        plot={plot}
                        months={months}
                        bars={bars}
                        darkness={darkness}
                    />
                )}
            </Chart>
            <Legend
                items={[
                    { color: colors.sleep, label: t("energy.year.nights", { count }) },
                    ...(darkness.length ? sun : [])
                ]}
            />
            {!darkness.length && <SetPlaceButton title={t("energy.year.noPlace")} />}
        </Card>
    );
};

export default YearInLightCard;
