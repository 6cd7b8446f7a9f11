import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Sheet from "@/components/Shared/Sheet";
import Text from "@/components/Shared/Text";

/** Says what the microphone is for, before the system asks for it. */
const MicrophoneQuestion = ({ onAnswer, onClose }) => {
    const { t } = useTranslation();
    return (
        <Sheet visible title={t("night.microphone.title")} onClose={onClose}>
            <Text tone="muted">{t("night.microphone.body")}</Text>
            <Button
                variant="primary"
                title={t("common.actions.continue")}
                onPress={() => onAnswer(true)}
            />
            <Button
                title={t("night.microphone.decline")}
                onPress={() => onAnswer(false)}
            />
        </Sheet>
    );
};

export default MicrophoneQuestion;
