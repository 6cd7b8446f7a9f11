export const CLIP_FOLDER = "clips";
export const TRACK_FOLDER = "tracks";

/** Every folder in which the app keeps audio. */
export const AUDIO_FOLDERS = [CLIP_FOLDER, TRACK_FOLDER];
