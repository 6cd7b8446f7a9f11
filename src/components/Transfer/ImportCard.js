import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import Notice from "@/components/Shared/Notice";
import Text from "@/components/Shared/Text";
import { selectPlace } from "@/state/selectors/settingsSelectors";

import FreeNightsNote from "./FreeNightsNote";

const ImportCard = ({ disabled, onChoose }) => {
    const { t } = useTranslation();
    const place = useSelector(selectPlace);
    const setPlace = {
        title: t("transfer.import.setPlace"),
        disabled,
        onPress: () => router.push("/place")
    };

    return (
        <Card icon="download" title={t("transfer.import.title")}>
            <Text tone="muted">{t("transfer.import.body")}</Text>
            <FreeNightsNote />
            {!place && (
                <Notice body={t("transfer.import.noPlace")} actions={[setPlace]} />
            )}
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
