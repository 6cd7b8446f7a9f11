import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Card from "@/components/Shared/Card";
import EmptyState from "@/components/Shared/EmptyState";

const NoPlaceCard = () => {
    const { t } = useTranslation();

    return (
        <Card>
            <EmptyState
                icon="sunny"
                title={t("alarm.sunrise.noPlace.title")}
                body={t("alarm.sunrise.noPlace.body")}
            >
                <Button
                    icon="location-outline"
                    title={t("place.choose")}
                    onPress={() => router.push("/place")}
                />
            </EmptyState>
        </Card>
    );
};

export default NoPlaceCard;
