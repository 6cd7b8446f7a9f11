import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Group from "@/components/Shared/Group";
import Row from "@/components/Shared/Row";
import { selectLanguage } from "@/state/selectors/settingsSelectors";
import { countryName } from "@/utils/place/cities";

const CityList = ({ cities, onChoose }) => {
    const { t } = useTranslation();
    const language = useSelector(selectLanguage);

    const areaOf = ({ region, country: code }) => {
        const country = countryName(code, language);
        return region ? t("place.search.area", { region, country }) : country;
    };

    return (
        <Group gap="xs">
            {cities.map((city) => (
                <Row
                    key={`${city.name} ${city.lat}`}
                    title={city.name}
                    detail={areaOf(city)}
                    onPress={() => onChoose(city)}
                />
            ))}
        </Group>
    );
};

export default CityList;
