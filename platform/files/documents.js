import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MINUTE } from "@/utils/time/units";

import { clearScratch, discard, scratchFile } from "./folders";

// Apps label CSV and zip files in many ways, so data is recognised by its content.
const MIME_TYPES = { audio: "audio/*", data: "*/*" };
const READING_TIME = 5 * MINUTE;

export const createDocuments = () => {
    const timers = new Map();
    const discardLater = (copy) =>
        timers.set(
            copy.uri,
            setTimeout(() => discard(copy), READING_TIME)
        );

    // Clears what a kill left behind. If that fails, the next launch tries again.
    clearScratch().catch(() => {});

    return {
        pick: async (kind) => {
            const { canceled, assets } = await getDocumentAsync({
                type: MIME_TYPES[kind],
                copyToCacheDirectory: true
            });
            if (canceled) return null;

            const [{ name, uri }] = assets;
            const copy = new File(uri);
            // A file that is refused for its size is never read.
            discardLater(copy);
            let bytes;
            const read = () => (bytes ??= copy.bytes().finally(() => discard(copy)));
            return { name, uri, size: copy.size, read };
        },
        share: async ({ name, mimeType, bytes }) => {
            const copy = scratchFile("shared", name);
            clearTimeout(timers.get(copy.uri));
            try {
                copy.write(bytes);
                await shareAsync(copy.uri, { mimeType });
            } finally {
                // Android's sheet can close before the chosen app has read the file.
                if (Platform.OS === "android") discardLater(copy);
                else discard(copy);
            }
        }
    };
};
