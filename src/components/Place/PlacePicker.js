import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import Card from "@/components/Shared/Card";
import Choice from "@/components/Shared/Choice";
import Group from "@/components/Shared/Group";
import Text from "@/components/Shared/Text";
import { chooseCity, chooseCoordinates } from "@/state/actions/placeActions";

import CitySearch from "./CitySearch";
import CoordinatesForm from "./CoordinatesForm";
import LocateButton from "./LocateButton";

const WAYS = ["city", "coordinates"];

const PlacePicker = ({ onDone }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [way, setWay] = useState("city");
    // Kept here so that a look at the other way loses nothing.
    const [query, setQuery] = useState("");
    const [typed, setTyped] = useState({ lat: "", lon: "" });

    const choose = (action) => (place) => {
        dispatch(action(place));
        onDone();
    };

    return (
        <Group gap="m">
            <LocateButton onFound={onDone} />
            <Card>
                <Choice
                    label={t("place.ways.label")}
                    options={WAYS.map((value) => ({
                        value,
                        title: t(`place.ways.${value}`)
                    }))}
                    value={way}
                    onChange={setWay}
                />
                {way === "city" ? (
                    <CitySearch
                        query={query}
                        onChange={setQuery}
                        onChoose={choose(chooseCity)}
                    />
                ) : (
                    <CoordinatesForm
                        typed={typed}
                        onChange={setTyped}
                        onChoose={choose(chooseCoordinates)}
                    />
                )}
            </Card>
            <Text variant="caption" center>
                {t("place.privacy")}
            </Text>
            <Text variant="caption" center>
                {t("place.credit")}
            </Text>
        </Group>
    );
};

export default PlacePicker;
