import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import { useFormat } from "@/hooks/useFormat";
import { selectZone } from "@/state/selectors/deviceSelectors";
import {
    selectBedtimeLeadMin,
    selectSleepNeedMin,
    selectUsualLatencyMin
} from "@/state/selectors/energySelectors";
import { localMinute } from "@/utils/time/zone";

/** A bedtime, and the sum that led to it. */
const BedtimeReason = ({ bedtime }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = useSelector(selectZone);
    const needMin = useSelector(selectSleepNeedMin);
    const leadMin = useSelector(selectBedtimeLeadMin);
    const measured = useSelector(selectUsualLatencyMin) !== null;
    const figures = {
        need: format.duration(needMin),
        latency: format.duration(leadMin - needMin),
        wake: format.time(bedtime.wakeAt)
    };

    return (
        <Group gap="xs">
            <Time minute={localMinute(bedtime.at, zone)} />
            <Text tone="muted">
                {measured
                    ? t("energy.bedtime.measured", figures)
                    : t("energy.bedtime.assumed", figures)}
            </Text>
        </Group>
    );
};

export default BedtimeReason;
