import { createAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { AudioError } from "@/services/audio";
import { FileError } from "@/services/files";
import { DEFAULT_TONE, Sound } from "@/utils/model/alarm";
import { TRACK_FOLDER } from "@/utils/model/folders";

import {
    selectIsTrackUsed,
    selectTracks,
    selectTracksInDoubt
} from "../selectors/soundSelectors";
import { toastShown } from "./toastActions";

const MAX_MEGABYTES = 100;
const MAX_NAME_LENGTH = 80;
const NAMED_FAILURES = ["tooLarge", "diskFull", "unplayable"];

export const trackAdded = createAction("sounds/trackAdded");
export const tracksDropped = createAction("sounds/tracksDropped");

const checkSize = (bytes) => {
    if (bytes > MAX_MEGABYTES * 1e6) throw new FileError("tooLarge");
};

const copyTrack = async (picked, { files, newId, speaker }) => {
    checkSize(picked.size);
    const id = newId();
    // iOS chooses its decoder by the extension.
    const [, title, extension = ""] = /^([^]*?)(\.\w{1,5})?$/.exec(picked.name);
    const fileUri = `${TRACK_FOLDER}/${id}${extension.toLowerCase()}`;
    try {
        await files.copyIn(picked, fileUri);
        // Some document providers give no size beforehand.
        checkSize(
            (await files.list(TRACK_FOLDER)).find((file) => file.fileUri === fileUri)
                .bytes
        );
        const durationSec = await speaker.measure({ fileUri });
        if (!(durationSec > 0 && durationSec < Infinity))
            throw new AudioError("unplayable");
        const name = [...(title || picked.name)].slice(0, MAX_NAME_LENGTH).join("");
        return v.parse(Sound, { id, kind: "user", name, fileUri, durationSec });
    } catch (error) {
        await files.remove(fileUri);
        throw error;
    }
};

/**
 * Lets the user pick an audio file, and keeps a copy that is known to play. Resolves to the
 * sound to use, which is the default tone after a failure, or to null if they backed out.
 */
export const chooseTrack = () => async (dispatch, getState, services) => {
    try {
        const picked = await services.documents.pick("audio");
        if (!picked) return null;
        const track = await copyTrack(picked, services);
        dispatch(trackAdded(track));
        return track.id;
    } catch ({ code }) {
        const failure = NAMED_FAILURES.includes(code) ? code : "failed";
        dispatch(
            toastShown(`alarm.sound.failures.${failure}`, { megabytes: MAX_MEGABYTES })
        );
        return DEFAULT_TONE;
    }
};

/** Removes the tracks that no alarm uses, and any file that an interrupted copy left. */
export const removeUnusedTracks =
    () =>
    async (dispatch, getState, { files, vault }) => {
        if (selectTracksInDoubt(getState())) return;
        const unused = selectTracks(getState())
            .map(({ id }) => id)
            .filter((id) => !selectIsTrackUsed(getState(), id));
        if (unused.length) dispatch(tracksDropped(unused));
        try {
            const strays = (await files.list(TRACK_FOLDER)).filter((file) =>
                selectTracks(getState()).every(({ fileUri }) => fileUri !== file.fileUri)
            );
            // Until the change is saved, the next launch would still want the file.
            if (!strays.length || !(await vault.flush())) return;
            await Promise.all(strays.map(({ fileUri }) => files.remove(fileUri)));
        } catch {
            // The next launch tries again.
        }
    };
