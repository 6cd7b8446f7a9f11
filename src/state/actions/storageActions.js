import { createAction } from "@reduxjs/toolkit";

import { AUDIO_FOLDERS } from "@/utils/model/folders";
import { sum } from "@/utils/numbers";

import { SAVED_SLICES } from "../storage/savedSlices";

/** Marks an action whose change is already in storage, so it is not written again. */
export const alreadyStored = (payload) => ({ payload, meta: { stored: true } });

export const slicesLoaded = createAction("storage/slicesLoaded", alreadyStored);
export const dataErased = createAction("storage/erased", alreadyStored);
export const valueSetAside = createAction("storage/setAside");
export const unreadableAcknowledged = createAction("storage/unreadableAcknowledged");
export const savingChanged = createAction("storage/savingChanged");

const loadSlices =
    (names) =>
    async (dispatch, getState, { vault }) => {
        const values = await vault.readMany(names, (name) => SAVED_SLICES[name]);
        const found = names
            .map((name, index) => [name, values[index]])
            .filter(([, value]) => value !== null);
        dispatch(slicesLoaded(Object.fromEntries(found)));
    };

export const loadSavedState = () => async (dispatch) => {
    // First, because reading the others can add to it.
    await dispatch(loadSlices(["unreadable"]));
    await dispatch(
        loadSlices(Object.keys(SAVED_SLICES).filter((name) => name !== "unreadable"))
    );
};

export const retrySaving =
    () =>
    (dispatch, getState, { vault }) =>
        vault.flush();

/** Leaves no key, file or notification. Tries all three, and rejects if one failed. */
export const eraseAllData =
    () =>
    async (dispatch, getState, { audio, files, scheduler, vault }) => {
        dispatch(dataErased());
        await Promise.all([
            vault.erase(),
            audio
                .silence()
                .then(() => Promise.all([scheduler.cancelAll(), files.removeAll()]))
        ]);
    };

/** Resolves to the bytes that records and audio take. */
export const measureStorage =
    () =>
    async (dispatch, getState, { files, vault }) => {
        const audio = await Promise.all(AUDIO_FOLDERS.map((name) => files.list(name)));
        return {
            records: await vault.size(),
            audio: sum(audio.flat().map(({ bytes }) => bytes))
        };
    };
