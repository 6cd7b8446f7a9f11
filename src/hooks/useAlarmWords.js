import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectFirstWeekday } from "@/state/selectors/deviceSelectors";
import { weekFrom, weekdayRun } from "@/utils/time/week";

import { useFormat } from "./useFormat";

/** An alarm's settings in words. */
export const useAlarmWords = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const firstWeekday = useSelector(selectFirstWeekday);

    return {
        /** "Once", "Every day", "Mon–Fri" or "Mon, Thu". */
        days: (repeatDays) => {
            const days = weekFrom(firstWeekday).filter((day) => repeatDays.includes(day));
            if (days.length === 0) return t("alarm.days.once");
            if (days.length === 7) return t("alarm.days.daily");
            const run = weekdayRun(days);
            const names = (run ?? days).map((day) => format.weekday(day));
            return run
                ? t("alarm.days.run", { first: names[0], last: names[1] })
                : names.join(t("alarm.days.separator"));
        },
        /** "15 min before sunrise" */
        offset: (minutes) => {
            if (minutes === 0) return t("alarm.offset.none");
            const duration = format.duration(Math.abs(minutes));
            return minutes < 0
                ? t("alarm.offset.before", { duration })
                : t("alarm.offset.after", { duration });
        }
    };
};
