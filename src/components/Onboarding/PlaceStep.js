import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import PlacePicker from "@/components/Place/PlacePicker";
import Button from "@/components/Shared/Button";
import { usePlaceLabel } from "@/hooks/usePlaceLabel";

import Step from "./Step";

const PlaceStep = ({ frame, onNext }) => {
    const { t } = useTranslation();
    const place = usePlaceLabel();
    const city = useSelector((state) => state.settings.placeName);
    const skip = place
        ? t("onboarding.place.keep", { place: city || place.name })
        : t("onboarding.later");

    return (
        <Step
            frame={frame}
            title={t("onboarding.place.title")}
            body={t("onboarding.place.body")}
            footer={
                <Button
                    variant={place ? "secondary" : "plain"}
                    title={skip}
                    onPress={onNext}
                />
            }
        >
            <PlacePicker onDone={onNext} />
        </Step>
    );
};

export default PlaceStep;
