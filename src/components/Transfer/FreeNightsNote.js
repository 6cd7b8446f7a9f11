import { useTranslation } from "react-i18next";

import Notice from "@/components/Shared/Notice";
import { useFeature } from "@/hooks/useFeature";

const FreeNightsNote = () => {
    const { t } = useTranslation();
    const { allowed } = useFeature("history");
    return allowed ? null : <Notice body={t("transfer.import.free")} />;
};

export default FreeNightsNote;
