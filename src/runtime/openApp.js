import { v4 as uuid } from "uuid";

import { createI18n } from "@/locales";
import { checkServices } from "@/services";
import { buildStore } from "@/state";
import { readDevice, readPermissions } from "@/state/actions/deviceActions";
import { loadRecentNights } from "@/state/actions/nightActions";
import {
    loadSavedState,
    savingChanged,
    valueSetAside
} from "@/state/actions/storageActions";
import { migrate } from "@/state/storage/migrate";
import { createVault } from "@/state/storage/vault";

import { startRuntime } from ".";
import { createAudioSession } from "./audioSession";

/**
 * Opens the stored data and starts the runtime, with no screen involved. If the storage
 * cannot be read it rejects before anything is written or cancelled.
 */
export const openApp = async (entryServices) => {
    checkServices(entryServices);
    const { clock, device, storage } = entryServices;
    await migrate(storage);

    const services = {
        ...entryServices,
        audio: createAudioSession(entryServices),
        i18n: createI18n(),
        newId: () => uuid({ random: device.randomBytes(16) }),
        vault: createVault({
            storage,
            clock,
            onSetAside: (key) => store.dispatch(valueSetAside(key)),
            onHealth: (canSave) => store.dispatch(savingChanged(canSave))
        })
    };
    const { store, listen } = buildStore(services);

    store.dispatch(readDevice());
    await Promise.all([
        store.dispatch(loadSavedState()),
        store.dispatch(readPermissions())
    ]);
    await store.dispatch(loadRecentNights());

    return { store, services, stop: startRuntime({ store, services, listen }) };
};
