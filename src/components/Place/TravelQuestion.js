import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { chooseCity, keepPlace } from "@/state/actions/placeActions";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectHasTravelled } from "@/state/selectors/placeSelectors";
import { citiesInZone } from "@/utils/place/nearbyCities";

const OFFERED = 3;

const TravelQuestion = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const zone = useSelector(selectZone);
    const now = useSelector(selectNow);
    if (!useSelector(selectHasTravelled)) return null;

    const cities = citiesInZone(zone, now)
        .slice(0, OFFERED)
        .map((city) => ({ title: city.name, onPress: () => dispatch(chooseCity(city)) }));

    return (
        <Notice
            warning
            icon="airplane-outline"
            title={t("place.travel.title")}
            body={t("place.travel.body")}
            actions={[
                ...cities,
                {
                    title: t("place.travel.elsewhere"),
                    onPress: () => router.push("/place")
                },
                {
                    title: t("place.travel.keep"),
                    variant: "plain",
                    onPress: () => dispatch(keepPlace())
                }
            ]}
        />
    );
};

export default TravelQuestion;
