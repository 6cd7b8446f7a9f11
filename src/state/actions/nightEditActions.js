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

const remake =
    (fields) =>
    async (dispatch, getState, { vault }) => {
        const packed = await vault.read(epochsKey(fields.id), PackedEpochs);
        const { night, epochs } = finishNight(fields, packed);
        await dispatch(saveNight(night, epochs));
    };

/** Corrects a night, or adds one when there is no `id`. Resolves to a fault, or null. */
export const submitNight =
    ({ id, start, end, note, tags }) =>
    async (dispatch, getState, { clock, newId }) => {
        if (!(await dispatch(loadHistory()))) return UNREADABLE;
        const state = getState();
        const existing = selectNight(state, id);

        if (existing && toMs(existing.start) === start && toMs(existing.end) === end) {
            await dispatch(saveNight({ ...existing, note, tags }));
            return null;
        }

        const fault = findSpanFault({ id, start, end }, selectNights(state), clock.now());
        if (fault) return fault;

        const fields = {
            ...(existing ?? {
                id: newId(),
                origin: "manual",
                zone: selectZone(state),
                ...selectPlace(state)
            }),
            // A night that was stopped early counts once its owner has said how long it was.
            state: "done",
            start: toIso(start),
            end: toIso(end),
            // Another app measured this between the old times.
            reportedAsleepMin: null,
            note,
            tags
        };
        return dispatch(remake(fields)).then(
            () => null,
            () => UNREADABLE
        );
    };
