import { ServiceError, defineInterface } from "./interface";

/** Codes: "diskFull", "tooLarge", "failed". */
export class FileError extends ServiceError {}

/** The part of AsyncStorage that the app uses, with its signatures. */
export const Storage = defineInterface("Storage", [
    "getAllKeys",
    "multiGet",
    "multiSet",
    "multiRemove"
]);

/**
 * The app's audio files. A `fileUri` is relative to the app's own folder, such as
 * "tracks/<id>.mp3", because iOS moves that folder on an update.
 */
export const Files = defineInterface("Files", [
    // (fileUri, Uint8Array) => Promise; rejects with a FileError
    "write",
    // (pickedDocument, fileUri) => Promise; rejects with a FileError
    "copyIn",
    // (fileUri) => Promise; a missing file is no error
    "remove",
    // (folder: "clips" | "tracks") => Promise<[{ fileUri, bytes }]>
    "list",
    // () => Promise; every file of the app, shared and picked copies included
    "removeAll",
    // () => Promise<bytes>
    "freeBytes"
]);

export const Documents = defineInterface("Documents", [
    // (kind: "audio" | "data") => Promise<{ name, size, read() } | null>; null if the user
    // backs out. `read` gives a Promise<Uint8Array>
    "pick",
    // ({ name, mimeType, bytes }) => Promise; offers a file on the share sheet
    "share"
]);
