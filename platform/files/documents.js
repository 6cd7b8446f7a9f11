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
    let sweepTimer;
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
            let bytes;
            const read = () => (bytes ??= copy.bytes().finally(() => discard(copy)));
            return { name, uri, size: copy.size, read };
        },
        share: async ({ name, mimeType, bytes }) => {
            clearTimeout(sweepTimer);
            const copy = scratchFile("shared", name);
            const sweep = () => discard(copy.parentDirectory);
            try {
                copy.write(bytes);
                await shareAsync(copy.uri, { mimeType });
            } finally {
                // Android's sheet can close before the chosen app has read the file.
                if (Platform.OS === "android")
                    sweepTimer = setTimeout(sweep, READING_TIME);
                else sweep();
            }
        }
    };
};
