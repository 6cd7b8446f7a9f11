/** Whether what was set aside, and not yet acknowledged, may have held an alarm. */
export const selectAlarmsUnreadable = (state) =>
    state.unreadable.some((key) => ["alarms", "settings", "ring"].includes(key));
