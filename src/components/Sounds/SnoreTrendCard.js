import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/Shared/Card";
import Choice from "@/components/Shared/Choice";
import Stat from "@/components/Shared/Stat";
import Text from "@/components/Shared/Text";
import { useSoundFormat } from "@/hooks/useSoundFormat";
import { selectSnoreTrend } from "@/state/selectors/clipSelectors";

import SnoreChart from "./SnoreChart";
import TagComparisons from "./TagComparisons";

const MEASURES = ["minutes", "db"];

const SnoreTrendCard = () => {
    const { t } = useTranslation();
    const word = useSoundFormat();
    const { nights, averages, comparisons } = useSelector(selectSnoreTrend);
    const [chosen, choose] = useState("minutes");

    const measure = averages.db === null ? "minutes" : chosen;
    const points = nights
        .map((night) => ({ day: night.day, value: night[measure] }))
        .filter(({ value }) => value !== null);

    const trend = averages.minutes > 0 && (
        <>
            {averages.db !== null && (
                <Choice
                    label={t("sounds.trend.measure")}
                    options={MEASURES.map((value) => ({
                        value,
                        title: t(`sounds.trend.${value}`)
                    }))}
                    value={measure}
                    onChange={choose}
                />
            )}
            <Stat
                label={t("sounds.trend.average", { count: points.length })}
                value={word[measure](averages[measure])}
                tone="accent"
            />
            <SnoreChart points={points} measure={measure} average={averages[measure]} />
            {measure === "db" && (
                <Text variant="caption">{t("sounds.loudness.note")}</Text>
            )}
        </>
    );

    return (
        <>
            <Card testID="snore-trend">
                {trend || <Text tone="muted">{t("sounds.trend.silent")}</Text>}
            </Card>
            <TagComparisons comparisons={comparisons} />
        </>
    );
};

export default SnoreTrendCard;
