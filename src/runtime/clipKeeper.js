import { changeSoundLog, listClipFiles, removeClips } from "@/state/actions/clipActions";
import { createTurns } from "@/utils/inTurn";
import { clipUri, filesToPrune } from "@/utils/sound/clipFiles";
import { CLIPS_PER_NIGHT, clipsOf, packClip, withMark } from "@/utils/sound/clipLog";

// Clips stop well before the disk is full, so that the night itself can still be saved.
const RESERVED_BYTES = 100e6;

/** Stores one night's events and clips, in order. A failure costs only that clip or mark. */
export const createClipKeeper = ({ store: { dispatch }, services }, sessionId) => {
    const { files, newId } = services;
    const inTurn = createTurns();
    // The folder is listed once a night.
    let onDisk = null;

    const changeLog = (change) => dispatch(changeSoundLog(sessionId, change));
    const attempt = (task) => inTurn(task).catch(() => {});

    const prune = async (clips) => {
        const gone = new Set(clips.map(({ fileUri }) => fileUri));
        await dispatch(removeClips(clips));
        onDisk = onDisk.filter(({ fileUri }) => !gone.has(fileUri));
    };

    const write = async (fileUri, { bytes, ...clip }) => {
        if ((await files.freeBytes()) < RESERVED_BYTES + bytes.length) return null;
        onDisk ??= await dispatch(listClipFiles());
        await prune(filesToPrune(onDisk, bytes.length));
        await files.write(fileUri, bytes);
        const row = packClip({ ...clip, id: newId() });
        return changeLog((log) => ({ ...log, clips: [...log.clips, row] }));
    };

    const keep = async (clip) => {
        const fileUri = clipUri(sessionId, clip.at);
        const saved = await write(fileUri, clip).catch(() => null);
        if (saved) {
            onDisk.push({ fileUri, sessionId, bytes: clip.bytes.length });
            await prune(clipsOf(saved, sessionId).slice(0, -CLIPS_PER_NIGHT));
        } else {
            await files.remove(fileUri);
            await changeLog((log) => ({ ...log, clipsLost: true }));
        }
    };

    return {
        mark: (event) => attempt(() => changeLog((log) => withMark(log, event))),
        keep: (clip) => attempt(() => keep(clip)),
        finished: () => attempt(() => {})
    };
};
