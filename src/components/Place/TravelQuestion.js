import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Notice from "@/components/Shared/Notice";
import { useFormat } from "@/hooks/useFormat";
import { chooseCity, keepPlace } from "@/state/actions/placeActions";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectHasTravelled } from "@/state/selectors/placeSelectors";
import { selectSunrises } from "@/state/selectors/sunriseSelectors";
import { citiesInZone } from "@/utils/place/nearbyCities";

const OFFERED = 3;

const TravelQuestion = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const format = useFormat();
    const zone = useSelector(selectZone);
    const now = useSelector(selectNow);
    const sunrises = useSelector(
        (state) => selectHasTravelled(state) && selectSunrises(state)
    );
    if (!sunrises) return null;

    const cities = citiesInZone(zone, now)
        .slice(0, OFFERED)
        .map((city) => ({ title: city.name, onPress: () => dispatch(chooseCity(city)) }));

    return (
        <Notice
            warning
            icon="airplane-outline"
            title={t("place.travel.title")}
            body={t("place.travel.body", {
                time: format.clock(sunrises.tomorrow.minute)
            })}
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
