import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import PlaceRow from "@/components/Place/PlaceRow";
import Card from "@/components/Shared/Card";
import Toggle from "@/components/Shared/Toggle";
import { useSunriseSwitch } from "@/hooks/useSunriseSwitch";
import { setAlarmEnabled } from "@/state/actions/alarmActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { selectSunriseWake } from "@/state/selectors/sunriseSelectors";
import { colors, space } from "@/theme";

import LimitsOffer from "./LimitsOffer";
import NextRing from "./NextRing";
import NoSunriseNote from "./NoSunriseNote";
import PolarQuestion from "./PolarQuestion";
import SunArc from "./SunArc";
import SunriseTimes from "./SunriseTimes";
import WakeTime from "./WakeTime";

const SunriseCard = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { sunriseEnabled } = useSelector(selectSettings);
    const wake = useSelector(selectSunriseWake);
    const { switchOn, question } = useSunriseSwitch((changes) =>
        dispatch(settingsChanged(changes))
    );

    const toggle = (
        <Toggle
            label={t("alarm.sunrise.title")}
            value={sunriseEnabled}
            onChange={(on) =>
                on ? switchOn() : dispatch(setAlarmEnabled("sunrise", false))
            }
        />
    );

    return (
        <Card
            icon="sunny"
            title={t("alarm.sunrise.title")}
            right={toggle}
            gap="xs"
            style={styles.card}
            testID="sunrise-card"
        >
            <WakeTime wake={wake} />
            <NextRing source="sunrise" name={t("alarm.sunrise.title")} repeats />
            <NoSunriseNote />
            <SunArc wakeAt={wake.at} armed={sunriseEnabled} />
            <SunriseTimes />
            <View style={styles.place}>
                <PlaceRow />
            </View>
            <LimitsOffer />
            <PolarQuestion {...question} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: space.s, paddingBottom: space.m },
    place: {
        paddingTop: space.s,
        paddingBottom: space.xs,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.line
    }
});

export default SunriseCard;
