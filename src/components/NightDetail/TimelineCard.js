import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import { labelWidth } from "@/components/Charts/labelWidth";
import Card from "@/components/Shared/Card";
import Later from "@/components/Shared/Later";
import Notice from "@/components/Shared/Notice";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { colors } from "@/theme";
import { SOUND_TYPES, STAGES } from "@/utils/model/night";
import { linearScale } from "@/utils/numbers";
import { epochAt } from "@/utils/sleep/epochCodec";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { nightTimeline } from "@/utils/sleep/timeline";

import Scrubber from "./Scrubber";
import TimelinePlot, { plotHeight } from "./TimelinePlot";

/** Room for the longest name of a lane, and for the lane of sounds if there is one. */
const marginFor = (t, night) => {
    const names = [
        t("sounds.lane"),
        ...STAGES.map((stage) => t(`sleep.stages.${stage}`))
    ];
    return {
        left: Math.max(34, ...names.map(labelWidth)) + 10,
        right: 4,
        top: night.sounds ? 28 : 8,
        bottom: 24
    };
};

const TimelineCard = ({ night, epochs: { status, value: packed } }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [share, setShare] = useState(null);
    const timeline = useMemo(
        () => packed && nightTimeline(night, packed),
        [night, packed]
    );

    if (status === "failed") return <Notice warning body={t("sleep.timeline.failed")} />;
    if (!timeline?.curves.length) return null;

    const { start, end } = sleepWindowOf(night);
    const margin = marginFor(t, night);
    const describe = (at) => {
        const time = format.time(at, night.zone);
        const epoch = epochAt(packed, night.id, at);
        if (epoch.motion === null) return t("sleep.timeline.gapReading", { time });
        const movement = format.percent(epoch.motion);
        if (!epoch.stage) return t("sleep.timeline.reading", { time, movement });
        const stage = t(`sleep.stages.${epoch.stage}`);
        return t("sleep.timeline.stagedReading", { time, stage, movement });
    };
    const reading =
        share === null
            ? t("sleep.timeline.hint")
            : describe(linearScale([0, 1], [start, end - 1])(share));
    const [from, to] = [start, end].map((at) => format.time(at, night.zone));

    return (
        <Card
            icon="pulse"
            title={t("sleep.timeline.title")}
            gap="s"
            testID="night-timeline"
        >
            <Text variant="caption" tone={share === null ? "muted" : "accent"}>
                {reading}
            </Text>
            <View>
                <Chart
                    label={t("sleep.timeline.label", { from, to })}
                    height={
                        margin.top +
                        plotHeight(night.summary.stageMinutes) +
                        margin.bottom
                    }
                    margin={margin}
                >
                    {(plot) => (
                        <TimelinePlot night={night} timeline={timeline} {...plot} />
                    )}
                </Chart>
                <Later>
                    <Scrubber
                        share={share}
                        onChange={setShare}
                        label={t("sleep.timeline.title")}
                        valueText={reading}
                        inset={margin}
                    />
                </Later>
            </View>
            <Later>
                <Legend
                    items={[
                        { color: colors.text, label: t("sleep.timeline.movement") },
                        ...SOUND_TYPES.filter((type) => night.sounds?.[`${type}Sec`]).map(
                            (type) => ({
                                color: colors.sounds[type],
                                label: t(`sounds.types.${type}`)
                            })
                        ),
                        timeline.gaps.length && {
                            color: colors.gap,
                            label: t("sleep.timeline.gap")
                        }
                    ].filter(Boolean)}
                />
            </Later>
        </Card>
    );
};

export default TimelineCard;
