import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Sheet from "@/components/Shared/Sheet";
import Text from "@/components/Shared/Text";
import { Refusal, wordRefusal } from "@/utils/transfer/refusal";

const FailureSheet = ({ step, error, onClose }) => {
    const { t } = useTranslation();
    return (
        <Sheet visible title={t("transfer.failed.title")} onClose={onClose}>
            <Text role="alert">
                {error instanceof Refusal
                    ? wordRefusal(t, error)
                    : t(`transfer.failed.${step}`)}
            </Text>
            <Button variant="primary" title={t("common.actions.ok")} onPress={onClose} />
        </Sheet>
    );
};

export default FailureSheet;
