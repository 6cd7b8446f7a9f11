import { useTranslation } from "react-i18next";

import Choice from "@/components/Shared/Choice";
import { useFormat } from "@/hooks/useFormat";

/** A choice of lengths in minutes, where 0 reads "Off". */
const MinutesChoice = ({ choices, ...rest }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const options = choices.map((value) => ({
        value,
        title: value ? format.duration(value) : t("night.options.off")
    }));
    return <Choice options={options} {...rest} />;
};

export default MinutesChoice;
