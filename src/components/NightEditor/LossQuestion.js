import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Confirm from "@/components/Shared/Confirm";
import Text from "@/components/Shared/Text";

const NAMES = {
    asleep: "sleep.editor.loss.asleep",
    stages: "sleep.detail.stages",
    awakenings: "sleep.detail.awakenings",
    latency: "sleep.editor.loss.latency",
    snoring: "sounds.types.snore",
    alignment: "energy.alignment.title"
};

const LossQuestion = ({ lost, onConfirm, onCancel }) => {
    const { t } = useTranslation();
    return (
        <Confirm
            visible
            destructive
            title={t("sleep.editor.loss.title")}
            body={t("sleep.editor.loss.body")}
            confirmTitle={t("sleep.editor.loss.confirm")}
            cancelTitle={t("common.discard.cancel")}
            onConfirm={onConfirm}
            onCancel={onCancel}
        >
            <Card gap="s">
                {lost.map((figure) => (
                    <Text key={figure} variant="label">
                        {t(NAMES[figure])}
                    </Text>
                ))}
            </Card>
        </Confirm>
    );
};

export default LossQuestion;
