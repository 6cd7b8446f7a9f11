import moment from "moment";

import "moment/locale/de";
import "moment/locale/en-gb";
import "moment/locale/es";
import "moment/locale/fr";
import "moment/locale/it";
import "moment/locale/ja";
import "moment/locale/ko";
import "moment/locale/nl";
import "moment/locale/pl";
import "moment/locale/pt-br";
import "moment/locale/zh-cn";

import { wrapMinute } from "@/utils/time/calendar";
import { DAY } from "@/utils/time/units";
import { localMinute } from "@/utils/time/zone";

import { LANGUAGES } from "./languages";

const MONTH_FIRST = { short: "MMM D", weekday: "ddd, MMM D" };
const BYTE_UNITS = ["kilo", "mega", "giga"];

const twoDigits = (value) => String(value).padStart(2, "0");

/** Words times, dates and amounts for a language and the device's region. */
export const createFormat = (t, { language, deviceTag = "", hour12, zone }) => {
    const american = language === "en" && /^en$|-(US|CA|PH)\b/.test(deviceTag);
    const eastAsian = /^(ja|ko|zh)/.test(language);
    const locale = language === "en" && !american ? "en-gb" : language.toLowerCase();
    const names = moment.localeData(locale);
    const patterns = {
        ...(american ? MONTH_FIRST : LANGUAGES[language]),
        full: "ll",
        month: "MMM",
        year: "YYYY"
    };

    const number = (value, digits = 0) => {
        const [whole, fraction] = Math.abs(value).toFixed(digits).split(".");
        const grouped = whole.replace(/\B(?=(\d{3})+$)/g, () => t("common.number.group"));
        const sign = Number(value.toFixed(digits)) < 0 ? "−" : "";
        return sign + grouped + (fraction ? t("common.number.decimal") + fraction : "");
    };

    const clockParts = (minuteOfDay) => {
        const wrapped = wrapMinute(Math.round(minuteOfDay));
        const [hour, minute] = [Math.floor(wrapped / 60), wrapped % 60];
        return {
            digits: `${hour12 ? hour % 12 || 12 : twoDigits(hour)}:${twoDigits(minute)}`,
            meridiem: hour12 ? names.meridiem(hour, minute, false) : "",
            meridiemFirst: eastAsian
        };
    };

    const withMeridiem = (digits, meridiem) =>
        (eastAsian ? [meridiem, digits] : [digits, meridiem])
            .filter(Boolean)
            .join("\u00a0");

    const clock = (minuteOfDay) => {
        const { digits, meridiem } = clockParts(minuteOfDay);
        return withMeridiem(digits, meridiem);
    };

    return {
        number,
        clockParts,
        /** Minutes after midnight: "07:05" or "7:05 AM". */
        clock,
        /** The same, as short as an axis needs it: "07:00" or "7 AM". */
        tick: (minuteOfDay) =>
            hour12 ? clock(minuteOfDay).replace(":00", "") : clock(minuteOfDay),
        /** An instant, in the device's zone unless another is given. */
        time: (ms, inZone = zone) => clock(localMinute(ms, inZone)),
        /** A day, as "weekday" (Mon 21 Jun), "short", "full", "month" or "year". */
        date: (day, style = "weekday") =>
            moment
                .utc(day * DAY)
                .locale(locale)
                .format(patterns[style]),
        /** A weekday from 0 for Sunday, as "short" (Mon), "min" (Mo) or "long". */
        weekday: (weekday, style = "short") => {
            const pattern = { min: "dd", short: "ddd", long: "dddd" }[style];
            return moment
                .utc((weekday + 3) * DAY)
                .locale(locale)
                .format(pattern);
        },
        /** "7 h 12 min", which never breaks between a number and its unit. */
        duration: (totalMinutes) => {
            const rounded = Math.round(totalMinutes);
            const [hours, minutes] = [Math.floor(rounded / 60), rounded % 60];
            const parts = !hours ? "minutes" : minutes ? "hoursMinutes" : "hours";
            return t(`common.duration.${parts}`, { hours, minutes }).replace(
                /(\d) /g,
                "$1\u00a0"
            );
        },
        seconds: (seconds) =>
            t("common.duration.seconds", { seconds: Math.round(seconds) }),
        /** A share from 0 to 1. */
        percent: (share) => t("common.number.percent", { value: number(share * 100) }),
        bytes: (bytes) => {
            const power = bytes >= 1e9 ? 3 : bytes >= 1e6 ? 2 : 1;
            const amount = bytes / 1000 ** power;
            const value = number(amount, power > 1 && amount < 100 ? 1 : 0);
            return t(`common.bytes.${BYTE_UNITS[power - 1]}`, { value });
        }
    };
};
