import { EVERY_DAY } from "./calendar";

/** The seven weekdays in the order of a week that starts on `first`. */
export const weekFrom = (first) => EVERY_DAY.map((step) => (first + step) % 7);

/** `[first, last]` when the weekdays are one unbroken run of three to six, else null. */
export const weekdayRun = (days) => {
    const starts = days.filter((day) => !days.includes((day + 6) % 7));
    if (starts.length !== 1 || days.length < 3) return null;
    return [starts[0], (starts[0] + days.length - 1) % 7];
};
