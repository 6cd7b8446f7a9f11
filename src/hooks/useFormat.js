import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectRegion } from "@/state/selectors/settingsSelectors";
import { createFormat } from "@/utils/language/format";

/** Times, dates and amounts in the user's language and the device's style. */
export const useFormat = () => {
    const { t } = useTranslation();
    const region = useSelector(selectRegion);
    return useMemo(() => createFormat(t, region), [t, region]);
};
