import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import CountRow from "./CountRow";

const outerDays = (nights) =>
    [
        nights.reduce((first, night) => (night.end < first.end ? night : first)),
        nights.reduce((last, night) => (night.end > last.end ? night : last))
    ].map(({ end, zone }) => localDay(toMs(end), zone));

/** How many nights there are, and the dates that they run between. */
const NightsRow = ({ nights, ...rest }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const days = nights.length ? outerDays(nights) : [];
    const [from, to] = days.map((day) => format.date(day, "full"));
    const dates = from === to ? from : t("transfer.result.span", { from, to });

    return (
        <CountRow icon="moon-outline" count={nights.length} detail={dates} {...rest} />
    );
};

export default NightsRow;
