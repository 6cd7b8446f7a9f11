import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectSettings } from "@/state/selectors/settingsSelectors";
import { hasPlace } from "@/utils/place/coordinates";

import { useFormat } from "./useFormat";

/** The place in words, as `{ name, source }`, or null before one is chosen. */
export const usePlaceLabel = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const { lat, lon, placeName, locationSource } = useSelector(selectSettings);
    if (!hasPlace({ lat, lon })) return null;

    const source = t(`place.sources.${locationSource}`);
    if (!placeName) {
        const degrees = { lat: format.number(lat, 2), lon: format.number(lon, 2) };
        return { name: t("place.degrees", degrees), source };
    }
    const near = locationSource === "gps";
    return { name: near ? t("place.near", { city: placeName }) : placeName, source };
};
