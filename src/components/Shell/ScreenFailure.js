import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import { useGoBack } from "@/hooks/useGoBack";

import Failure from "./Failure";

const ScreenFailure = ({ onRetry }) => {
    const { t } = useTranslation();
    const goBack = useGoBack();
    return (
        <Failure onRetry={onRetry}>
            <Button title={t("common.actions.back")} onPress={goBack} />
        </Failure>
    );
};

export default ScreenFailure;
