import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Stat from "@/components/Shared/Stat";
import NightBadges from "@/components/Sleep/NightBadges";
import { useFormat } from "@/hooks/useFormat";
import { measuresSleep, nightTimes } from "@/utils/sleep/nightTimes";
import { sleptMin } from "@/utils/sleep/sleepDays";

const SummaryCard = ({ night }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { bedMinute, wakeMinute } = nightTimes(night);
    const { durationMin, awakenings } = night.summary;
    const measured = measuresSleep(night);

    const figures = [
        [t("sleep.bedtime"), format.clock(bedMinute)],
        [t("sleep.wakeTime"), format.clock(wakeMinute)],
        measured && [t("sleep.inBed"), format.duration(durationMin)],
        awakenings !== null && [t("sleep.detail.awakenings"), format.number(awakenings)]
    ].filter(Boolean);

    return (
        <Card testID="night-summary">
            <Stat
                variant="display"
                label={measured ? t("sleep.asleep") : t("sleep.inBed")}
                value={format.duration(sleptMin(night))}
            />
            <Group row wrap gap="m" style={styles.figures}>
                {figures.map(([label, value]) => (
                    <Stat key={label} label={label} value={value} style={styles.figure} />
                ))}
            </Group>
            <NightBadges night={night} />
        </Card>
    );
};

const styles = StyleSheet.create({
    figures: { alignItems: "flex-start" },
    // Two columns, unless a figure needs more than its half.
    figure: { minWidth: "47%", maxWidth: "100%" }
});

export default memo(SummaryCard);
