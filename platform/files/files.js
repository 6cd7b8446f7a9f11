import { Directory, File, Paths } from "expo-file-system";

import { FileError } from "@/services/files";
import { AUDIO_FOLDERS } from "@/utils/model/folders";

import { appFile, clearScratch, discard, scratchFile, withFolder } from "./folders";

// Both systems refuse writes a little before the last byte is used.
const NEARLY_FULL_BYTES = 20_000_000;

const appFolder = (name) => new Directory(Paths.document, name);

/** Writes are not atomic, so a file is filled aside and moved into place whole. */
const save = async (fileUri, size, fill) => {
    let draft;
    try {
        const target = withFolder(appFile(fileUri));
        draft = scratchFile("unfinished", target.name);
        await fill(draft);
        await draft.move(target, { overwrite: true });
    } catch (error) {
        const isFull = Paths.availableDiskSpace < size + NEARLY_FULL_BYTES;
        if (draft) discard(draft);
        throw new FileError(isFull ? "diskFull" : "failed", error);
    }
};

export const createFiles = () => ({
    write: (fileUri, bytes) => save(fileUri, bytes.length, (draft) => draft.write(bytes)),
    // The picker has made the copy already, so moving it needs no more room.
    copyIn: ({ uri, size }, fileUri) =>
        save(fileUri, size, (draft) => new File(uri).move(draft, { overwrite: true })),
    remove: async (fileUri) => discard(appFile(fileUri)),
    list: async (name) => {
        const folder = appFolder(name);
        return (folder.exists ? folder.list() : []).map((file) => ({
            fileUri: `${name}/${file.name}`,
            bytes: file.size
        }));
    },
    removeAll: async () => {
        // The folders stay: they bear the mark that keeps their files out of iCloud.
        AUDIO_FOLDERS.map(appFolder)
            .filter((folder) => folder.exists)
            .forEach((folder) => folder.list().forEach(discard));
        await clearScratch();
    },
    freeBytes: async () => Paths.availableDiskSpace
});
