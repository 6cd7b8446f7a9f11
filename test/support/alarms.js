import { selectActiveRing } from "@/state/selectors/alarmSelectors";
import { EVERY_DAY } from "@/utils/time/calendar";
import { toIso } from "@/utils/time/units";

import { startTestApp } from "./testApp";

export const daily = (hour, minute = 0, fields = {}) => ({
    hour,
    minute,
    repeatDays: EVERY_DAY,
    ...fields
});

/** "01-12 07:00" in UTC, with the seconds if there are any. */
export const short = (ms) => toIso(ms).slice(5, 19).replace("T", " ").replace(/:00$/, "");

/** When a plan's notifications of one kind are due. Pending items will do as well. */
export const timesOf = (items, kind = "ring") =>
    items
        .filter((item) => (item.payload ?? item).kind === kind)
        .map(({ at }) => short(at));

/** A time on Tuesday 12 January 2027, when London's clocks show UTC. */
export const tuesday = (time) => `2027-01-12T${time}Z`;

/** The app at 06:50 that Tuesday, by default with a daily alarm at 07:00. */
export const startMorning = (options) =>
    startTestApp({
        now: tuesday("06:50"),
        alarms: [daily(7)],
        placement: "none",
        ...options
    });

/** The same, with the alarm ringing. */
export const startRinging = async (options) => {
    const app = await startMorning(options);
    await app.advanceTo(tuesday("07:00"));
    return app;
};

/** The times of all that is still pending that Tuesday. */
export const leftToday = (app) =>
    app
        .pending()
        .map(({ at }) => short(at))
        .filter((time) => time.startsWith("01-12"))
        .map((time) => time.slice(6));

export const ringing = (app) => selectActiveRing(app.state());
