import { useTranslation } from "react-i18next";

import Card from "@/components/Shared/Card";
import Row from "@/components/Shared/Row";
import Screen from "@/components/Shared/Screen";
import { useGoBack } from "@/hooks/useGoBack";
import { usePlaceLabel } from "@/hooks/usePlaceLabel";

import PlacePicker from "./PlacePicker";

const PlaceScreen = () => {
    const { t } = useTranslation();
    const current = usePlaceLabel();
    const goBack = useGoBack();

    return (
        <Screen title={t("place.title")} back="/">
            {current && (
                <Card>
                    <Row
                        icon="location"
                        tone="accent"
                        title={current.name}
                        detail={current.source}
                    />
                </Card>
            )}
            <PlacePicker onDone={goBack} />
        </Screen>
    );
};

export default PlaceScreen;
