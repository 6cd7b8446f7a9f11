import { localDay } from "@/utils/time/zone";

/** Read again each minute and on each return to the foreground. */
export const selectNow = (state) => state.device.now;
export const selectZone = (state) => state.device.zone;
export const selectToday = (state) => localDay(state.device.now, state.device.zone);
export const selectFirstWeekday = (state) => state.device.firstWeekday;
export const selectPermission = (state, name) => state.device.permissions[name];
