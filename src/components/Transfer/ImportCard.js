import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";

import FreeNightsNote from "./FreeNightsNote";

const ImportCard = ({ disabled, onChoose }) => {
    const { t } = useTranslation();
    return (
        <Card icon="download-outline" title={t("transfer.import.title")}>
            <Text>{t("transfer.import.body")}</Text>
            <FreeNightsNote />
            <Button
                icon="folder-open-outline"
                title={t("transfer.import.choose")}
                disabled={disabled}
                onPress={onChoose}
            />
        </Card>
    );
};

export default ImportCard;
