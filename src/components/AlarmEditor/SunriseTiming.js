import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import OffsetSlider from "@/components/Alarm/OffsetSlider";
import WakeLimits from "@/components/Alarm/WakeLimits";
import YearCurve from "@/components/Alarm/YearCurve";
import Card from "@/components/Shared/Card";
import Later from "@/components/Shared/Later";
import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import { useFormat } from "@/hooks/useFormat";
import { selectZone } from "@/state/selectors/deviceSelectors";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { selectDraftRingAt } from "@/state/selectors/sunriseSelectors";
import { localDay, localMinute } from "@/utils/time/zone";

/** The offset and the limits, with the wake times that they would give. */
const SunriseTiming = ({ draft, onChange }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = useSelector(selectZone);
    const saved = useSelector(selectSettings);
    const settings = useMemo(() => ({ ...saved, ...draft }), [saved, draft]);
    // The year may trail a fast drag, so that the slider never does.
    const drawn = useDeferredValue(settings);
    const at = useSelector((state) => selectDraftRingAt(state, draft));

    return (
        <>
            <Card gap="xs">
                <View accessible>
                    <Text variant="caption" center>
                        {t("alarm.editor.wakeOn", {
                            date: format.date(localDay(at, zone))
                        })}
                    </Text>
                    <Time
                        variant="hero"
                        center
                        minute={localMinute(at, zone)}
                        testID="draft-wake-time"
                    />
                </View>
                <OffsetSlider
                    value={draft.sunriseOffsetMin}
                    onChange={(sunriseOffsetMin) => onChange({ sunriseOffsetMin })}
                />
            </Card>
            <Card title={t("alarm.year.title")}>
                <YearCurve settings={drawn} />
                <Later>
                    <WakeLimits value={draft} onChange={onChange} />
                </Later>
            </Card>
        </>
    );
};

export default SunriseTiming;
