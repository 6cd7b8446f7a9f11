import { useSelector } from "react-redux";

import { selectToday } from "@/state/selectors/deviceSelectors";
import { nightTimes } from "@/utils/sleep/nightTimes";

import { useFormat } from "./useFormat";

const DAYS_WITHOUT_YEAR = 180;

/** Words a night's date of waking, with its year once that is no longer obvious. */
export const useNightDate = () => {
    const format = useFormat();
    const today = useSelector(selectToday);
    return (night) => {
        const { day } = nightTimes(night);
        return format.date(day, today - day > DAYS_WITHOUT_YEAR ? "full" : "weekday");
    };
};
