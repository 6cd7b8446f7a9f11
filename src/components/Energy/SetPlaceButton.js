import { router } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Shared/Button";
import { selectPlace } from "@/state/selectors/settingsSelectors";

/** Leads to the place picker, for as long as there is no place. */
const SetPlaceButton = ({ title }) =>
    useSelector(selectPlace) ? null : (
        <Button
            icon="location-outline"
            title={title}
            onPress={() => router.push("/place")}
        />
    );

export default SetPlaceButton;
