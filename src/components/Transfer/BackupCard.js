import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Text from "@/components/Shared/Text";

const BackupCard = ({ disabled, onBackUp, onRestore }) => {
    const { t } = useTranslation();
    return (
        <Card icon="archive" title={t("transfer.backup.title")}>
            <Text tone="muted">{t("transfer.backup.body")}</Text>
            <Text variant="caption">{t("transfer.backup.noAudio")}</Text>
            <Button
                variant="primary"
                icon="share-outline"
                title={t("transfer.backup.make")}
                disabled={disabled}
                onPress={onBackUp}
            />
            <Button
                icon="refresh-outline"
                title={t("transfer.backup.restore")}
                disabled={disabled}
                onPress={onRestore}
            />
        </Card>
    );
};

export default BackupCard;
