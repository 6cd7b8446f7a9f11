import { saveNight } from "@/state/actions/nightActions";
import { endSession, sessionFiled } from "@/state/actions/sessionActions";
import { toastShown } from "@/state/actions/toastActions";
import { selectNight } from "@/state/selectors/nightSelectors";
import { epochsKey } from "@/state/storage/keys";
import { PackedEpochs, endOfEpochs, packMinutes } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { SECOND } from "@/utils/time/units";

const RETRY_AFTER = 5 * SECOND;

/** Turns Sessions into saved nights. One stays open for as long as storage refuses. */
export const createFiling = ({ store, services: { clock, vault } }) => {
    let cancelRetry = () => {};

    const save = async ({ id, start }, recorded) => {
        const epochs =
            recorded ??
            (await vault.read(epochsKey(id), PackedEpochs)) ??
            packMinutes(start, []);
        if (store.getState().session?.id !== id) return;
        // Only a Session that a killed app left behind has no end by now.
        store.dispatch(endSession("killed", endOfEpochs(epochs)));
        if (!selectNight(store.getState(), id)) {
            const finished = finishNight(store.getState().session, epochs);
            await store.dispatch(saveNight(finished.night, finished.epochs));
            if (finished.night.endedBy === "killed") {
                store.dispatch(toastShown("night.recovered"));
            }
        }
        store.dispatch(sessionFiled());
    };

    /** Without `recorded` epochs, it reads those that reached storage. */
    const file = (session, recorded) =>
        save(session, recorded).catch(() => {
            cancelRetry = clock.after(RETRY_AFTER, () => file(session, recorded));
        });

    return { file, stop: () => cancelRetry() };
};
