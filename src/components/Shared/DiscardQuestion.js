import { useTranslation } from "react-i18next";

import Confirm from "./Confirm";

const DiscardQuestion = (question) => {
    const { t } = useTranslation();
    return (
        <Confirm
            destructive
            title={t("common.discard.title")}
            confirmTitle={t("common.discard.confirm")}
            cancelTitle={t("common.discard.cancel")}
            {...question}
        />
    );
};

export default DiscardQuestion;
