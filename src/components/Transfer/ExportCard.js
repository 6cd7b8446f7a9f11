import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import HistoryGate from "@/components/Shared/HistoryGate";
import Text from "@/components/Shared/Text";
import { useFormat } from "@/hooks/useFormat";
import { selectNights } from "@/state/selectors/nightSelectors";

const ExportCard = ({ disabled, onExport }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const count = useSelector((state) => selectNights(state).length);

    return (
        <Card icon="grid" title={t("transfer.export.title")}>
            <Text tone="muted">{t("transfer.export.body")}</Text>
            <HistoryGate>
                {count ? (
                    <Button
                        icon="share-outline"
                        title={t("transfer.export.make", {
                            count,
                            amount: format.number(count)
                        })}
                        disabled={disabled}
                        onPress={onExport}
                    />
                ) : (
                    <Text variant="caption">{t("transfer.export.empty")}</Text>
                )}
            </HistoryGate>
        </Card>
    );
};

export default ExportCard;
