import * as idb from "idb-keyval";

import { FileError } from "@/services/files";

const asFileError = (cause) => {
    throw new FileError(
        cause?.name === "QuotaExceededError" ? "diskFull" : "failed",
        cause
    );
};

/** Files as blobs in IndexedDB. */
export const createDevFiles = (phone) => {
    const store = idb.createStore("eastsill-files", "files");

    const write = async (fileUri, bytes) => {
        if (bytes.length > phone.get().freeBytes) throw new FileError("diskFull");
        await idb.set(fileUri, new Blob([bytes]), store).catch(asFileError);
    };

    return {
        write,
        copyIn: async (picked, fileUri) =>
            write(fileUri, await picked.read().catch(asFileError)),
        remove: (fileUri) => idb.del(fileUri, store),
        list: async (folder) =>
            (await idb.entries(store))
                .filter(([fileUri]) => fileUri.startsWith(`${folder}/`))
                .map(([fileUri, { size }]) => ({ fileUri, bytes: size })),
        removeAll: () => idb.clear(store),
        freeBytes: async () => phone.get().freeBytes,

        blobOf: (fileUri) => idb.get(fileUri, store)
    };
};
