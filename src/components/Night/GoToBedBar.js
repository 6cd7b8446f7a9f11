import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import TonightsBedtime from "@/components/Energy/TonightsBedtime";
import BedtimeCheck from "@/components/Ringing/BedtimeCheck";
import Button from "@/components/Shared/Button";
import Group from "@/components/Shared/Group";
import { useGoToBed } from "@/hooks/useGoToBed";

import MicrophoneQuestion from "./MicrophoneQuestion";
import NapChoice from "./NapChoice";

// Below this, large type would not leave both buttons on one line in every language.
const ROOMY = 375;

const GoToBedBar = () => {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const roomy = width / fontScale >= ROOMY;
    const { step, problems, cancel, ...flow } = useGoToBed();

    return (
        <Group gap="xs">
            <TonightsBedtime />
            <Group row>
                <Button
                    large={roomy}
                    variant="primary"
                    icon={roomy && "moon"}
                    title={t("night.goToBed")}
                    onPress={flow.beginNight}
                    style={styles.bed}
                />
                <Button
                    title={t("night.nap.button")}
                    onPress={flow.chooseNap}
                    style={styles.nap}
                />
            </Group>
            {step === "nap" && <NapChoice onChoose={flow.beginNap} onClose={cancel} />}
            {step === "microphone" && (
                <MicrophoneQuestion onAnswer={flow.answerMicrophone} onClose={cancel} />
            )}
            {step === "check" && (
                <BedtimeCheck
                    problems={problems}
                    onContinue={flow.carryOn}
                    onCancel={cancel}
                />
            )}
        </Group>
    );
};

const styles = StyleSheet.create({
    bed: { flex: 1, minHeight: 56 },
    nap: { minWidth: "24%", alignSelf: "stretch" }
});

export default GoToBedBar;
