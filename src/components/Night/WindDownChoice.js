import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { settingsChanged } from "@/state/actions/settingsActions";
import { selectSettings } from "@/state/selectors/settingsSelectors";
import { WIND_DOWN_CHOICES } from "@/utils/model/settings";

import MinutesChoice from "./MinutesChoice";

const WindDownChoice = ({ dim }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    return (
        <MinutesChoice
            dim={dim}
            label={t("night.options.windDown.title")}
            choices={WIND_DOWN_CHOICES}
            value={useSelector(selectSettings).windDownMin}
            onChange={(windDownMin) => dispatch(settingsChanged({ windDownMin }))}
        />
    );
};

export default WindDownChoice;
