import { dateToDay } from "@/utils/time/calendar";

import { selectToday } from "./deviceSelectors";

/** The day on which repeating alarms ring again, or null when they are not paused. */
export const selectResumeDay = (state) => {
    const { pausedUntil } = state.settings;
    const day = pausedUntil && dateToDay(pausedUntil);
    return day > selectToday(state) ? day : null;
};

export const selectHasRepeatingAlarm = ({ alarms, settings }) =>
    settings.sunriseEnabled ||
    alarms.some(({ enabled, repeatDays }) => enabled && repeatDays.length > 0);
