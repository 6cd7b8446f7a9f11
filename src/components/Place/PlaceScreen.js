import { useTranslation } from "react-i18next";

import ListCard from "@/components/Shared/ListCard";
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
                <ListCard>
                    <Row
                        icon="location"
                        tone="accent"
                        title={current.name}
                        detail={current.source}
                    />
                </ListCard>
            )}
            <PlacePicker onDone={goBack} />
        </Screen>
    );
};

export default PlaceScreen;
