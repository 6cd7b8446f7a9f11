import { correctNight } from "@/utils/sleep/correctNight";
import { PackedEpochs } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { findSpanFault } from "@/utils/sleep/spanFault";
import { toIso, toMs } from "@/utils/time/units";

import { selectZone } from "../selectors/deviceSelectors";
import { selectNight, selectNights } from "../selectors/nightSelectors";
import { selectPlace } from "../selectors/settingsSelectors";
import { epochsKey } from "../storage/keys";
import { loadHistory, saveNight } from "./nightActions";

const UNREADABLE = { reason: "storage" };

const add =
    ({ start, end, note, tags }) =>
    async (dispatch, getState, { newId }) => {
        const { night } = finishNight({
            id: newId(),
            origin: "manual",
            state: "done",
            start: toIso(start),
            end: toIso(end),
            zone: selectZone(getState()),
            ...selectPlace(getState()),
            note,
            tags
        });
        await dispatch(saveNight(night));
        return null;
    };

const correct =
    (existing, { start, end, note, tags, acceptsLoss }) =>
    async (dispatch, getState, { vault }) => {
        const { night, epochs, lost } = correctNight(
            { ...existing, note, tags },
            { start, end },
            await vault.read(epochsKey(existing.id), PackedEpochs)
        );
        if (lost.length && !acceptsLoss) return { lost };
        await dispatch(saveNight(night, epochs));
        return null;
    };

/**
 * Corrects a night, or adds one when there is no `id`. Resolves to null once it is saved.
 * Otherwise nothing has changed, and it resolves to a fault's `{ reason }`, or to the figures
 * that would be `{ lost }`: submit again with `acceptsLoss` to give them up.
 */
export const submitNight =
    (entry) =>
    async (dispatch, getState, { clock }) => {
        const { id, start, end, note, tags } = entry;
        if (!(await dispatch(loadHistory()))) return UNREADABLE;
        const existing = selectNight(getState(), id);

        if (existing && toMs(existing.start) === start && toMs(existing.end) === end) {
            await dispatch(saveNight({ ...existing, note, tags }));
            return null;
        }

        const fault = findSpanFault(entry, selectNights(getState()), clock.now());
        if (fault) return fault;
        const save = existing ? correct(existing, entry) : add(entry);
        return dispatch(save).catch(() => UNREADABLE);
    };
