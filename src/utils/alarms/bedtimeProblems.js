// A night with the screen and the microphone on may use up more than this.
const LOW_BATTERY = 0.3;

/** What could stop the alarm tonight, worst first, as `{ name, level? }`. */
export const bedtimeProblems = ({ permission, planFailed, obstacles, battery }) => {
    // With notifications off, their other settings say nothing more.
    const names =
        permission === "granted"
            ? [...(planFailed ? ["notArmed"] : []), ...obstacles]
            : ["notificationsOff"];
    const problems = names.map((name) => ({ name }));
    const mayRunFlat = battery && !battery.charging && battery.level <= LOW_BATTERY;
    return mayRunFlat
        ? [{ name: "lowBattery", level: battery.level }, ...problems]
        : problems;
};
