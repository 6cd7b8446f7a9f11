import { CLIP_FOLDER } from "@/utils/model/folders";
import { sum } from "@/utils/numbers";

export const CLIPS_MAX_BYTES = 500e6;

const CLIP_NAME = /\/(\d+)\.([\w-]+)\.wav$/;

/** The name holds the time and the night, so pruning and sweeping need no records. */
export const clipUri = (sessionId, at) => `${CLIP_FOLDER}/${at}.${sessionId}.wav`;

/** Adds `at` and `sessionId` to listed files, oldest first. A stray file has no night. */
export const describeClipFiles = (files) =>
    files
        .map((file) => {
            const [, at = 0, sessionId = null] = CLIP_NAME.exec(file.fileUri) ?? [];
            return { ...file, at: Number(at), sessionId };
        })
        .sort((a, b) => a.at - b.at);

/** The oldest files, as many as must go to make room for `bytes` more. */
export const filesToPrune = (oldestFirst, bytes) => {
    let excess = sum(oldestFirst.map((file) => file.bytes)) + bytes - CLIPS_MAX_BYTES;
    let count = 0;
    while (excess > 0 && count < oldestFirst.length) excess -= oldestFirst[count++].bytes;
    return oldestFirst.slice(0, count);
};
