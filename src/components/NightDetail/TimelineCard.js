import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chart from "@/components/Charts/Chart";
import Legend from "@/components/Charts/Legend";
import Card from "@/components/Shared/Card";
import Notice from "@/components/Shared/Notice";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { useStored } from "@/hooks/useStored";
import { epochsKey } from "@/state/storage/keys";
import { colors } from "@/theme";
import { SOUND_TYPES } from "@/utils/model/night";
import { linearScale } from "@/utils/numbers";
import { PackedEpochs, unpackEpochs } from "@/utils/sleep/epochCodec";
import { gapSpans, sensedMinutes } from "@/utils/sleep/timeline";
import { toMs } from "@/utils/time/units";

import Scrubber from "./Scrubber";
import TimelinePlot, { plotHeight } from "./TimelinePlot";

const MARGIN = { left: 56, right: 4, top: 26, bottom: 24 };

const TimelineCard = ({ night }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [share, setShare] = useState(null);
    const { status, value: packed } = useStored(epochsKey(night.id), PackedEpochs, night);
    const minutes = useMemo(
        () => (packed ? sensedMinutes(night, unpackEpochs(packed, night.id)) : []),
        [night, packed]
    );

    if (status === "failed") return <Notice warning body={t("sleep.timeline.failed")} />;
    if (!minutes.length) return null;

    const [start, end] = [toMs(night.start), toMs(night.end)];
    const describe = (at) => {
        const time = format.time(at, night.zone);
        const minute = minutes.find(({ from, to }) => from <= at && at < to);
        if (!minute) return t("sleep.timeline.gapReading", { time });
        const movement = format.percent(minute.motion);
        if (!minute.stage) return t("sleep.timeline.reading", { time, movement });
        const stage = t(`sleep.stages.${minute.stage}`);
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
                        MARGIN.top +
                        plotHeight(night.summary.stageMinutes) +
                        MARGIN.bottom
                    }
                    margin={MARGIN}
                >
                    {(plot) => <TimelinePlot night={night} minutes={minutes} {...plot} />}
                </Chart>
                <Scrubber
                    share={share}
                    onChange={setShare}
                    label={t("sleep.timeline.title")}
                    valueText={reading}
                    inset={MARGIN}
                />
            </View>
            <Legend
                items={[
                    { color: colors.text, label: t("sleep.timeline.movement") },
                    ...SOUND_TYPES.filter((type) => night.sounds?.[`${type}Sec`]).map(
                        (type) => ({
                            color: colors.sounds[type],
                            label: t(`sounds.types.${type}`)
                        })
                    ),
                    gapSpans(night, minutes).length && {
                        color: colors.line,
                        label: t("sleep.timeline.gap")
                    }
                ].filter(Boolean)}
            />
        </Card>
    );
};

export default TimelineCard;
