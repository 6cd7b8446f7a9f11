import { listClipFiles } from "@/state/actions/clipActions";
import { nightsDeleted } from "@/state/actions/nightActions";
import { selectIsNightGone } from "@/state/selectors/clipSelectors";
import { clipsKey } from "@/state/storage/keys";
import { SoundLog } from "@/utils/model/clip";
import { clipsOf } from "@/utils/sound/clipLog";
import { SECOND } from "@/utils/time/units";

const AFTER_LAUNCH = 5 * SECOND;

/** Removes the audio of deleted nights, and at launch whatever a kill left behind. */
export const startClipSweeper = ({
    store,
    services: { clock, files, vault },
    listen
}) => {
    const removeWhere = (clips, isOrphan) =>
        Promise.all(clips.filter(isOrphan).map(({ fileUri }) => files.remove(fileUri)));

    const sweep = async () => {
        const clips = await store.dispatch(listClipFiles());
        if (!clips.length) return;

        // Only the newest file can have been cut off from its record, so one log is read.
        const newest = clips.at(-1).sessionId;
        const log = await vault.read(clipsKey(newest), SoundLog);
        const listed = log ? clipsOf(log, newest).map(({ fileUri }) => fileUri) : [];
        const keys = new Set(await vault.keys(clipsKey("")));
        const state = store.getState();

        await removeWhere(clips, ({ sessionId, fileUri }) => {
            if (sessionId === state.session?.id) return false;
            if (!keys.has(clipsKey(sessionId))) return true;
            if (selectIsNightGone(state, sessionId)) return true;
            return sessionId === newest && !listed.includes(fileUri);
        });
    };

    const sweepNights = async (ids) =>
        removeWhere(await store.dispatch(listClipFiles()), ({ sessionId }) =>
            ids.has(sessionId)
        );

    // What fails now is found by the next launch.
    const ignore = () => {};
    const stops = [
        clock.after(AFTER_LAUNCH, () => sweep().catch(ignore)),
        listen({
            actionCreator: nightsDeleted,
            effect: ({ payload }) => sweepNights(new Set(payload)).catch(ignore)
        })
    ];
    return () => stops.forEach((stop) => stop());
};
