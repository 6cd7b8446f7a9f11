import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Slider from "@/components/Shared/Slider";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSleepNeedMin } from "@/state/selectors/energySelectors";
import { SLEEP_NEED_RANGE_MIN } from "@/utils/model/settings";

/** Pass `named` where no title above it says what it sets. */
const SleepNeed = ({ named }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const dispatch = useDispatch();
    const needMin = useSelector(selectSleepNeedMin);
    const [min, max] = SLEEP_NEED_RANGE_MIN;

    return (
        <Group gap="xs">
            {named ? (
                <Group row wrap spread>
                    <Text variant="label">{t("energy.bedtime.need")}</Text>
                    <Text variant="label" tone="accent">
                        {format.duration(needMin)}
                    </Text>
                </Group>
            ) : (
                <Text variant="title" tone="accent" center>
                    {format.duration(needMin)}
                </Text>
            )}
            <Slider
                label={t("energy.bedtime.need")}
                value={needMin}
                valueText={format.duration(needMin)}
                min={min}
                max={max}
                step={15}
                onChange={(sleepNeedMin) => dispatch(settingsChanged({ sleepNeedMin }))}
            />
        </Group>
    );
};

export default SleepNeed;
