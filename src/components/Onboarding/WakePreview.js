import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import SunArc from "@/components/Alarm/SunArc";
import Text from "@/components/Shared/Text";
import Time from "@/components/Shared/Time";
import { useRoom } from "@/hooks/useRoom";
import { selectToday, selectZone } from "@/state/selectors/deviceSelectors";
import { sunriseWake } from "@/utils/alarms/sunriseWake";
import { localMinute } from "@/utils/time/zone";

const WakePreview = ({ settings }) => {
    const { t } = useTranslation();
    const { short } = useRoom();
    const zone = useSelector(selectZone);
    const { at } = sunriseWake(settings, useSelector(selectToday) + 1, zone);

    return (
        <View testID="wake-preview">
            <Text variant="caption" center>
                {t("onboarding.sunrise.tomorrow")}
            </Text>
            <Time variant="hero" center minute={localMinute(at, zone)} />
            {!short && <SunArc wakeAt={at} armed={settings.sunriseEnabled} />}
        </View>
    );
};

export default WakePreview;
