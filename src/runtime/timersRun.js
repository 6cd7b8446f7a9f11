/** Android stops an app's timers while it is in the background. */
export const timersRun = ({ foreground, platform }) =>
    foreground || platform !== "android";
