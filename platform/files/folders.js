import { Directory, File, Paths } from "expo-file-system";

// Copies in transit, in the cache. The document picker chooses the first name.
const SCRATCH_FOLDERS = ["DocumentPicker", "shared", "unfinished"];

/** Resolved at each use, because iOS moves the app's folder on an update. */
export const appFile = (fileUri) => new File(Paths.document, fileUri);

/** Deletes a file or folder, which need not exist. */
export const discard = (entry) => {
    if (entry.exists) entry.delete();
};

export const withFolder = (file) => {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
};

export const scratchFile = (folder, name) =>
    withFolder(new File(Paths.cache, folder, name));

export const clearScratch = async () =>
    SCRATCH_FOLDERS.forEach((name) => discard(new Directory(Paths.cache, name)));
