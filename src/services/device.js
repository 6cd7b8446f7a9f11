import { defineInterface } from "./interface";

/** The wall clock. Timers can be late or paused, so a callback must read `now` again. */
export const Timekeeper = defineInterface("Timekeeper", [
    // () => epoch milliseconds
    "now",
    // (ms, callback) => cancel
    "after"
]);

export const Device = defineInterface("Device", [
    // "ios" | "android"
    "platform",
    // () => { zone, languageTags, hour12, firstWeekday }; weekday 0 is Sunday
    "read",
    // (listener(inForeground)) => unsubscribe
    "onForegroundChange",
    // (page: "app" | "subscriptions") => Promise; opens that page of the system's settings
    "openSettings",
    // (count) => Uint8Array
    "randomBytes"
]);

export const Display = defineInterface("Display", [
    // (on) => Promise; keeps the screen awake and hides the system's navigation bar
    "setNightMode",
    // (0–1) => Promise
    "setBrightness",
    // () => Promise; back to what it was before the first setBrightness
    "restoreBrightness"
]);

/** The platform's own inputs, as components. `label` is for screen readers. */
export const Pickers = defineInterface("Pickers", [
    // { minute, onChange(minute), label, large }; minutes after midnight
    "TimeInput",
    // { day, onChange(day), label, minDay, maxDay }; days as in utils/time/calendar
    "DateInput"
]);
