import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import Text from "@/components/Shared/Text";
import Touchable from "@/components/Shared/Touchable";
import Sky from "@/components/Sky/Sky";
import { stopRing } from "@/state/actions/ringActions";
import { colors, column, radius, space } from "@/theme";

import RingHeading from "./RingHeading";
import SleepOnButton from "./SleepOnButton";
import SnoozeSun from "./SnoozeSun";

const RingFace = ({ occurrence }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { top, bottom } = useSafeAreaInsets();

    // A keyboard would cover Stop, and Back would act on the page that lies hidden below.
    useEffect(() => {
        Keyboard.dismiss();
        if (Platform.OS !== "android") return;
        const back = BackHandler.addEventListener("hardwareBackPress", () => true);
        return () => back.remove();
    }, []);

    return (
        <Sky
            role="alertdialog"
            aria-modal
            aria-label={t("ring.screen")}
            style={[
                StyleSheet.absoluteFill,
                styles.sky,
                { paddingTop: top, paddingBottom: bottom }
            ]}
        >
            <View style={styles.content}>
                <RingHeading occurrence={occurrence} />
                <SnoozeSun occurrence={occurrence} />
                <SleepOnButton />
                <Touchable style={styles.stop} onPress={() => dispatch(stopRing())}>
                    <Text variant="title" center>
                        {t("ring.stop")}
                    </Text>
                </Touchable>
            </View>
        </Sky>
    );
};

const styles = StyleSheet.create({
    sky: { overflow: "hidden" },
    content: { ...column, flex: 1, padding: space.xl, paddingTop: space.s },
    stop: {
        minHeight: 80,
        paddingHorizontal: space.xl,
        borderRadius: radius.round,
        borderWidth: 2,
        borderColor: colors.text,
        backgroundColor: colors.pane
    }
});

export default RingFace;
