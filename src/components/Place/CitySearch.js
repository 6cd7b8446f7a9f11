import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Field from "@/components/Shared/Field";
import Text from "@/components/Shared/Text";
import { selectNow, selectZone } from "@/state/selectors/deviceSelectors";
import { selectLanguage } from "@/state/selectors/settingsSelectors";
import { citiesInZone } from "@/utils/place/nearbyCities";
import { searchCities } from "@/utils/place/searchCities";

import CityList from "./CityList";

const MAX_RESULTS = 30;
const MAX_SUGGESTIONS = 5;

const CitySearch = ({ query, onChange, onChoose }) => {
    const { t } = useTranslation();
    const language = useSelector(selectLanguage);
    const zone = useSelector(selectZone);
    const now = useSelector(selectNow);
    const searching = query.trim() !== "";
    const cities = searching
        ? searchCities(query, language, MAX_RESULTS)
        : citiesInZone(zone, now).slice(0, MAX_SUGGESTIONS);

    return (
        <>
            <Field
                label={t("place.search.label")}
                value={query}
                onChangeText={onChange}
                maxLength={80}
                autoCorrect={false}
                enterKeyHint="search"
                clearButtonMode="while-editing"
            />
            {!searching && cities.length > 0 && (
                <Text variant="caption">{t("place.search.suggested")}</Text>
            )}
            {searching && !cities.length ? (
                <Text tone="muted" role="status">
                    {t("place.search.none")}
                </Text>
            ) : (
                <CityList cities={cities} onChoose={onChoose} />
            )}
        </>
    );
};

export default CitySearch;
