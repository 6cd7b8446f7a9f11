import { selectAlarmsUnreadable } from "./storageSelectors";

export const selectTracks = (state) => state.sounds;

/** Whether a track could belong to a saved value that was set aside unread. */
export const selectTracksInDoubt = (state) =>
    selectAlarmsUnreadable(state) || state.unreadable.includes("sounds");

export const selectIsTrackUsed = (state, id) =>
    state.settings.sunriseSoundId === id ||
    state.alarms.some(({ soundId }) => soundId === id);
