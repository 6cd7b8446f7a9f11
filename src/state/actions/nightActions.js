import { createAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { chunk } from "@/utils/lists";
import { Night } from "@/utils/model/night";
import { DAY } from "@/utils/time/units";

import { MONTH_PREFIX, clipsKey, epochsKey, monthKey } from "../storage/keys";
import { changedMonths, monthAt, monthOf, withNights } from "../storage/months";
import { yieldToScreen } from "../yieldToScreen";
import { alreadyStored, slicesLoaded } from "./storageActions";

const MONTHS_PER_READ = 4;
const Month = v.array(Night);

export const monthsLoaded = createAction("nights/monthsLoaded", alreadyStored);
export const historyFailed = createAction("nights/historyFailed");
export const nightsSaved = createAction("nights/saved", (nights, stored = false) => ({
    payload: nights,
    meta: { stored }
}));
export const nightsDeleted = createAction("nights/deleted");

const readMonths = async (vault, months) => {
    const loaded = {};
    for (const [index, part] of chunk(months, MONTHS_PER_READ).entries()) {
        if (index) await yieldToScreen();
        const values = await vault.readMany(part.map(monthKey), () => Month);
        part.forEach((month, n) => (loaded[month] = Object.freeze(values[n] ?? [])));
    }
    return loaded;
};

/** Reads the months not yet in the state; all of them when `wanted` is null. */
const loadMonths =
    (wanted) =>
    async (dispatch, getState, { vault }) => {
        if (getState().nights.status === "ready") return;
        const names =
            wanted ??
            (await vault.keys(MONTH_PREFIX)).map((key) => key.slice(MONTH_PREFIX.length));
        const missing = [...new Set(names)].filter(
            (month) => !getState().nights.months[month]
        );
        dispatch(
            monthsLoaded({ months: await readMonths(vault, missing), all: !wanted })
        );
    };

/** The last four weeks, which is all that a launch waits for. */
export const loadRecentNights =
    () =>
    (dispatch, getState, { clock }) =>
        dispatch(loadMonths([clock.now() - 28 * DAY, clock.now()].map(monthAt))).catch(
            () => dispatch(historyFailed())
        );

const loading = new WeakMap();

/** Reads every night's record, once, and resolves to whether it could. */
export const loadHistory =
    () =>
    async (dispatch, getState, { vault }) => {
        if (!loading.has(vault)) {
            const job = dispatch(loadMonths(null))
                .catch(() => dispatch(historyFailed()))
                .finally(() => loading.delete(vault));
            loading.set(vault, job);
        }
        await loading.get(vault);
        return getState().nights.status === "ready";
    };

/** Adds or replaces a night. Rejects, changing nothing, if its month cannot be read. */
export const saveNight =
    (night, packedEpochs) =>
    async (dispatch, getState, { vault }) => {
        await dispatch(loadMonths([monthOf(night)]));
        if (packedEpochs) vault.write(epochsKey(night.id), packedEpochs);
        dispatch(nightsSaved([night]));
    };

export const deleteNights =
    (ids) =>
    (dispatch, getState, { vault }) => {
        dispatch(nightsDeleted(ids));
        ids.flatMap((id) => [epochsKey(id), clipsKey(id)]).forEach(vault.remove);
    };

/**
 * Stores many `{ night, epochs }` (packed, or null) and changes saved slices, all or nothing.
 * `slices` maps a name to `(current) => next`, because the app runs on while this writes.
 */
export const commitData =
    ({ records, slices = {} }) =>
    async (dispatch, getState, { vault }) => {
        const nights = records.map(({ night }) => night);
        const slicesFrom = (state) =>
            Object.entries(slices).map(([name, change]) => [name, change(state[name])]);
        await dispatch(loadMonths(nights.map(monthOf)));

        let before;
        await vault.commit(() => {
            before = getState();
            const { months } = before.nights;
            return [
                ...records
                    .filter(({ epochs }) => epochs)
                    .map(({ night, epochs }) => [epochsKey(night.id), epochs]),
                ...changedMonths(months, withNights(months, nights)).map(
                    ([month, list]) => [monthKey(month), list]
                ),
                ...slicesFrom(before)
            ];
        });

        // Whatever changed meanwhile has to be merged and written again.
        dispatch(nightsSaved(nights, getState().nights.months === before.nights.months));
        const merged = slicesFrom(getState());
        for (const [name, value] of merged) {
            if (getState()[name] !== before[name]) vault.write(name, value);
        }
        dispatch(slicesLoaded(Object.fromEntries(merged)));
    };
