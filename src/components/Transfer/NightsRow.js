import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import CountRow from "./CountRow";

/** How many nights there are, and the dates that they run between. */
const NightsRow = ({ nights, ...rest }) => {
    const { t } = useTranslation();
    const format = useFormat();

    const dates = useMemo(() => {
        if (!nights.length) return null;
        const [from, to] = [
            nights.reduce((first, night) => (night.end < first.end ? night : first)),
            nights.reduce((last, night) => (night.end > last.end ? night : last))
        ].map(({ end, zone }) => format.date(localDay(toMs(end), zone), "full"));
        return from === to ? from : t("transfer.result.span", { from, to });
    }, [nights, format, t]);

    return (
        <CountRow icon="moon-outline" count={nights.length} detail={dates} {...rest} />
    );
};

export default NightsRow;
