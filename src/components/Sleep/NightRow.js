import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/Shared/Card";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { useNightDate } from "@/hooks/useNightDate";
import { useRoom } from "@/hooks/useRoom";
import { useReadAhead } from "@/hooks/useStored";
import { epochsKey } from "@/state/storage/keys";
import { PackedEpochs } from "@/utils/sleep/epochCodec";
import { measuresSleep, nightTimes } from "@/utils/sleep/nightTimes";
import { sleptMin } from "@/utils/sleep/sleepDays";

import NightBadges from "./NightBadges";
import StageShares from "./StageShares";

const NightRow = ({ night, withStages }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { narrow } = useRoom();
    const dateOf = useNightDate();
    const { bedMinute, wakeMinute } = nightTimes(night);
    const { stageMinutes } = night.summary;
    const hasTimeline = withStages && night.origin === "tracked";
    useReadAhead(hasTimeline && epochsKey(night.id), PackedEpochs, night);

    return (
        <Touchable testID="night-row" onPress={() => router.push(`/sleep/${night.id}`)}>
            <Card gap="s">
                <Group row={!narrow} wrap={!narrow}>
                    <View>
                        <Text variant="label">{dateOf(night)}</Text>
                        <Text variant="caption">
                            {format.clock(bedMinute)} – {format.clock(wakeMinute)}
                        </Text>
                    </View>
                    <View style={!narrow && styles.length}>
                        <Text variant="heading">{format.duration(sleptMin(night))}</Text>
                        <Text variant="caption">
                            {measuresSleep(night) ? t("sleep.asleep") : t("sleep.inBed")}
                        </Text>
                    </View>
                </Group>
                {withStages && stageMinutes && <StageShares minutes={stageMinutes} />}
                <NightBadges night={night} />
            </Card>
        </Touchable>
    );
};

const styles = StyleSheet.create({ length: { flexGrow: 1, alignItems: "flex-end" } });

export default memo(NightRow);
