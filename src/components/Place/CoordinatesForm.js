import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Shared/Button";
import Field from "@/components/Shared/Field";
import { parseCoordinates } from "@/utils/place/parseCoordinates";

const CoordinatesForm = ({ typed, onChange, onChoose }) => {
    const { t } = useTranslation();
    const longitude = useRef(null);
    const [errors, setErrors] = useState({});

    const submit = () => {
        const result = parseCoordinates(typed);
        setErrors(result.errors ?? {});
        if (result.place) onChoose(result.place);
    };

    const propsOf = (axis) => ({
        label: t(`place.coordinates.labels.${axis}`),
        hint: t(`place.coordinates.hints.${axis}`),
        error: errors[axis] && t(`place.coordinates.errors.${errors[axis]}`),
        value: typed[axis],
        onChangeText: (text) => {
            onChange({ ...typed, [axis]: text });
            setErrors({ ...errors, [axis]: null });
        },
        // The decimal keypad has no minus sign.
        keyboardType: "numbers-and-punctuation",
        autoCapitalize: "characters",
        autoCorrect: false
    });

    return (
        <>
            <Field
                {...propsOf("lat")}
                enterKeyHint="next"
                onSubmitEditing={() => longitude.current.focus()}
            />
            <Field
                {...propsOf("lon")}
                ref={longitude}
                enterKeyHint="done"
                onSubmitEditing={submit}
            />
            <Button title={t("place.coordinates.use")} onPress={submit} />
        </>
    );
};

export default CoordinatesForm;
