import { FileError } from "@/services/files";

export const createStorage = () => {
    const contents = new Map();
    const writes = [];
    return {
        getAllKeys: async () => [...contents.keys()],
        multiGet: async (keys) => keys.map((key) => [key, contents.get(key) ?? null]),
        multiSet: async (pairs) => {
            for (const [key, text] of pairs) {
                if (typeof text !== "string") throw new TypeError(`${key} is not text`);
                contents.set(key, text);
                writes.push({ key, length: text.length });
            }
        },
        multiRemove: async (keys) => keys.forEach((key) => contents.delete(key)),

        /** Key → text. */
        contents,
        /** `{ key, length }` for every value written, in order. */
        writes
    };
};

export const createFiles = (phone) => {
    const contents = new Map();

    const write = async (fileUri, bytes) => {
        if (bytes.length > phone.get().freeBytes) throw new FileError("diskFull");
        contents.set(fileUri, bytes);
    };

    return {
        write,
        copyIn: async (picked, fileUri) => {
            const bytes = await picked.read().catch((cause) => {
                throw new FileError("failed", cause);
            });
            await write(fileUri, bytes);
        },
        remove: async (fileUri) => void contents.delete(fileUri),
        list: async (folder) =>
            [...contents]
                .filter(([fileUri]) => fileUri.startsWith(`${folder}/`))
                .map(([fileUri, { length }]) => ({ fileUri, bytes: length })),
        removeAll: async () => contents.clear(),
        freeBytes: async () => phone.get().freeBytes,

        /** `fileUri` → bytes. */
        contents
    };
};

export const createDocuments = () => {
    const offered = [];
    const shared = [];
    return {
        pick: async () => offered.shift() ?? null,
        share: async (file) => void shared.push(file),

        /** What the user chooses at the next `pick`. With nothing offered, they back out. */
        offer: (name, bytes) =>
            void offered.push({ name, size: bytes.length, read: async () => bytes }),
        shared
    };
};
