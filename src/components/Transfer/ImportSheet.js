import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Notice from "@/components/Shared/Notice";
import Sheet from "@/components/Shared/Sheet";

import CountRow from "./CountRow";
import NightsRow from "./NightsRow";
import RefusedList from "./RefusedList";

const ImportSheet = ({
    source,
    nights,
    duplicates,
    refused,
    shortened,
    stripped,
    onClose
}) => {
    const { t } = useTranslation();
    const title = nights.length
        ? t("transfer.result.title", { source })
        : t("transfer.result.nothingNew", { source });
    const seeNights = () => {
        onClose();
        router.dismissTo("/sleep");
    };

    return (
        <Sheet visible title={title} onClose={onClose}>
            <NightsRow stressed title={t("transfer.result.added")} nights={nights} />
            <CountRow
                icon="checkmark-done-outline"
                title={t("transfer.result.duplicates")}
                count={duplicates}
            />
            <CountRow
                icon="close-circle-outline"
                title={t("transfer.result.refused")}
                count={refused.length}
            />
            {refused.length > 0 && <RefusedList refused={refused} />}
            {shortened > 0 && (
                <Notice body={t("transfer.result.shortened", { count: shortened })} />
            )}
            {stripped > 0 && (
                <Notice body={t("transfer.result.stripped", { amount: stripped })} />
            )}
            {nights.length > 0 && (
                <Button
                    variant="primary"
                    title={t("transfer.result.see")}
                    onPress={seeNights}
                />
            )}
            <Button title={t("common.actions.done")} onPress={onClose} />
        </Sheet>
    );
};

export default ImportSheet;
