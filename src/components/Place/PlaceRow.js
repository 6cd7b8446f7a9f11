import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import Row from "@/components/Shared/Row";
import { usePlaceLabel } from "@/hooks/usePlaceLabel";

/** The place and how it was set. It leads to the picker. */
const PlaceRow = () => {
    const { t } = useTranslation();
    const label = usePlaceLabel();

    return (
        <Row
            icon="location-outline"
            title={label?.name ?? t("place.choose")}
            detail={label?.source}
            onPress={() => router.push("/place")}
        />
    );
};

export default memo(PlaceRow);
