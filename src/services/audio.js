import { ServiceError, defineInterface } from "./interface";

/** Codes: "unplayable", "microphoneUnavailable", "stalled". */
export class AudioError extends ServiceError {}

/**
 * Plays one sound at a time. A source is `{ tone: soundId }` for a bundled tone, or
 * `{ fileUri }` for a file in the app's storage. Only the audio session calls `play`,
 * because an open microphone would silence it on iOS.
 */
export const Speaker = defineInterface("Speaker", [
    // (source, { loop, volume, onEnd }) => Promise; resolves once it is heard to play,
    // else rejects with an AudioError. It replaces whatever was playing
    "play",
    // () => Promise
    "stop",
    // () => boolean; false once the system has paused it
    "isPlaying",
    // (volume 0–1) => void; scales the playing sound
    "setVolume",
    // (source) => Promise<seconds>; rejects with an AudioError if it cannot be played
    "measure",
    // () => Promise<0–1>, and (0–1) => Promise: the device's media volume
    "getMediaVolume",
    "setMediaVolume",
    // (on) => void; a repeating pattern
    "setVibrating"
]);

export const Microphone = defineInterface("Microphone", [
    // () => Promise<"granted" | "denied" | "undetermined">
    "getPermission",
    "requestPermission",
    // (onBuffer(samples, sampleRate)) => Promise; mono Float32Array, −1 to 1, of any length.
    // The stream can die without notice
    "start",
    // () => Promise
    "stop"
]);
