import { PackedEpochs } from "@/utils/sleep/epochCodec";
import { dayToDate } from "@/utils/time/calendar";
import { isBackup, readBackup, writeBackup } from "@/utils/transfer/backupFile";
import { checkSize } from "@/utils/transfer/fileSize";
import { readBlocks } from "@/utils/transfer/fileText";
import { writeCsv } from "@/utils/transfer/formats/eastsill";
import { importNights } from "@/utils/transfer/importNights";
import { mergeBackup } from "@/utils/transfer/mergeBackup";
import { Refusal } from "@/utils/transfer/refusal";
import { inSlices, part } from "@/utils/transfer/slices";

import { selectToday, selectZone } from "../selectors/deviceSelectors";
import { selectNights } from "../selectors/nightSelectors";
import { epochsKey } from "../storage/keys";
import { yieldToScreen } from "../yieldToScreen";
import { commitData, loadHistory } from "./nightActions";

// These thunks reject with a Refusal where there is something to tell the user. One that
// takes `onProgress(fraction)` stops, having changed nothing, if that throws.

const WORK_MS = 50;
const REPORT_MS = 200;
const NIGHTS_PER_READ = 100;

/** Reports, and lets a frame through, only as often as the screen needs it. */
const paced = (onProgress) => {
    let restedAt = performance.now();
    let reportedAt = restedAt;
    return async (fraction) => {
        if (fraction < 1 && performance.now() - restedAt < WORK_MS) return;
        await yieldToScreen();
        restedAt = performance.now();
        if (fraction < 1 && restedAt - reportedAt < REPORT_MS) return;
        reportedAt = restedAt;
        onProgress?.(fraction);
    };
};

const readPhone =
    () =>
    async (dispatch, getState, { clock, vault }) => {
        if (!(await dispatch(loadHistory()))) throw new Refusal("history");
        const prefix = epochsKey("");
        const keys = await vault.keys(prefix);
        const state = getState();
        return {
            now: clock.now(),
            zone: selectZone(state),
            settings: state.settings,
            alarms: state.alarms,
            sounds: state.sounds,
            nights: selectNights(state),
            idsWithEpochs: new Set(keys.map((key) => key.slice(prefix.length)))
        };
    };

const shareDated =
    (name, mimeType, bytes) =>
    (dispatch, getState, { documents }) => {
        const date = dayToDate(selectToday(getState()));
        return documents.share({ name: `eastsill-${date}-${name}`, mimeType, bytes });
    };

export const shareBackup =
    (onProgress) =>
    async (dispatch, getState, { vault }) => {
        const progress = paced(onProgress);
        const phone = await dispatch(readPhone());
        const records = [];
        const readRecords = async (from, to) => {
            const nights = phone.nights.slice(from, to);
            const keys = nights.map((night) => epochsKey(night.id));
            const epochs = await vault.readMany(keys, () => PackedEpochs);
            nights.forEach((night, n) => records.push({ night, epochs: epochs[n] }));
        };
        const { length } = phone.nights;
        await inSlices(length, NIGHTS_PER_READ, readRecords, part(progress, 0, 0.7));
        const bytes = await writeBackup(phone, records, part(progress, 0.7, 1));
        await dispatch(shareDated("backup.json", "application/json", bytes));
    };

export const shareSpreadsheet = (onProgress) => async (dispatch) => {
    const { nights } = await dispatch(readPhone());
    const bytes = await writeCsv(nights, paced(onProgress));
    await dispatch(shareDated("nights.csv", "text/csv", bytes));
};

/** Reads a picked file, changing nothing: `{ backup, preview }`, or else `{ imported }`. */
export const openFile = (file, onProgress) => async (dispatch) => {
    checkSize(file.size);
    const progress = paced(onProgress);
    const blocks = await readBlocks(await file.read(), part(progress, 0, 0.2));
    const rest = part(progress, 0.2, 1);
    const phone = await dispatch(readPhone());
    if (!isBackup(blocks)) return { imported: await importNights(blocks, phone, rest) };
    const backup = await readBackup(blocks, rest);
    return { backup, preview: mergeBackup(backup, phone) };
};

export const saveImport = ({ nights }) =>
    commitData({ records: nights.map((night) => ({ night, epochs: null })) });

const changesTo = (before, after) =>
    Object.fromEntries(
        Object.entries(after).filter(([field, value]) => value !== before[field])
    );

export const restoreBackup =
    (backup, { withSettings }) =>
    async (dispatch) => {
        // Merged afresh: a one-off may have passed while the preview was open.
        const phone = await dispatch(readPhone());
        const { records, alarms, settings } = mergeBackup(backup, phone);
        const slices = {
            ...(alarms.length > 0 && { alarms: (own) => [...own, ...alarms] }),
            ...(withSettings && {
                settings: (own) => ({ ...settings, ...changesTo(phone.settings, own) })
            })
        };
        await dispatch(commitData({ records, slices }));
    };
