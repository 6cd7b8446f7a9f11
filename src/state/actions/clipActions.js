import * as v from "valibot";

import { createTurns } from "@/utils/inTurn";
import { groupBy } from "@/utils/lists";
import { SoundLog } from "@/utils/model/clip";
import { CLIP_FOLDER } from "@/utils/model/folders";
import { describeClipFiles } from "@/utils/sound/clipFiles";
import { withoutFiles } from "@/utils/sound/clipLog";

import { selectIsNightGone } from "../selectors/clipSelectors";
import { clipsKey } from "../storage/keys";
import { toastShown } from "./toastActions";

const turns = new WeakMap();

/**
 * Stores `change(log)`, one change at a time, and resolves to it. If the night has been
 * deleted meanwhile, nothing is written and the result is null.
 */
export const changeSoundLog =
    (sessionId, change) =>
    (dispatch, getState, { vault }) => {
        if (!turns.has(vault)) turns.set(vault, createTurns());
        return turns.get(vault)(async () => {
            const stored = await vault.read(clipsKey(sessionId), SoundLog);
            if (selectIsNightGone(getState(), sessionId)) return null;
            const log = change(stored ?? v.parse(SoundLog, {}));
            vault.write(clipsKey(sessionId), log);
            return log;
        });
    };

/** `{ fileUri, bytes, at, sessionId }` for each clip on disk, oldest first. */
export const listClipFiles =
    () =>
    async (dispatch, getState, { files }) =>
        describeClipFiles(await files.list(CLIP_FOLDER));

/** Takes `{ fileUri, sessionId }`s. Audio goes before its record, so none is left unlisted. */
export const removeClips =
    (clips) =>
    async (dispatch, getState, { files }) => {
        for (const [id, own] of groupBy(clips, ({ sessionId }) => sessionId)) {
            const fileUris = own.map(({ fileUri }) => fileUri);
            await Promise.all(fileUris.map((fileUri) => files.remove(fileUri)));
            if (id)
                await dispatch(
                    changeSoundLog(id, (log) => withoutFiles(log, id, fileUris))
                );
        }
    };

const sayingIfItFails = (thunk) => (dispatch) =>
    dispatch(thunk).catch(() => dispatch(toastShown("sounds.deleteFailed")));

export const deleteClip = (clip) => sayingIfItFails(removeClips([clip]));

/** Nights keep their totals and timeline marks. */
export const deleteAllClips = () =>
    sayingIfItFails(async (dispatch) =>
        dispatch(removeClips(await dispatch(listClipFiles())))
    );
