import { router } from "expo-router";

import { readDevice } from "@/state/actions/deviceActions";
import { entitlementChanged } from "@/state/actions/entitlementActions";
import { commitData } from "@/state/actions/nightActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { selectPlace } from "@/state/selectors/settingsSelectors";
import { clipsKey } from "@/state/storage/keys";
import { finishNight } from "@/utils/sleep/finishNight";

import { entitlementFor } from "../test/services/billing";
import { LONDON, purchaseFor } from "../test/support/seed";
import { addSampleClips } from "./sampleClips";
import { makeSampleNights } from "./sampleNights";
import { sampleEvents, sampleSoundLog } from "./sampleSounds";

// On a phone these change in the system's settings, so the user leaves the app and returns.
const SYSTEM_SETTINGS = ["zone", "permissions", "languageTags", "hour12", "firstWeekday"];

/** What the dev panel and the browser tests can do. `attach` takes the app once it is open. */
export const createControls = (phone, { clock, scheduler }) => {
    const dispatch = (action) => controls.store.dispatch(action);
    const place = () => selectPlace(controls.store.getState()) ?? LONDON;

    const asRecord = (given) => {
        if (given.night) return given;
        const { lat, lon } = place();
        const usual = {
            id: controls.services.newId(),
            state: "done",
            zone: phone.get().zone
        };
        return finishNight({ ...usual, lat, lon, ...given });
    };

    const controls = {
        phone,
        clock,
        scheduler,
        attach: ({ store, services }) => Object.assign(controls, { store, services }),
        go: (path) => router.navigate(path),

        advance: clock.advance,
        advanceTo: clock.advanceTo,
        jump: clock.jump,
        setTime: async (instant) => {
            await clock.set(instant);
            dispatch(readDevice());
        },

        setPhone: async (fields) => {
            const leaves =
                phone.get().inForeground &&
                SYSTEM_SETTINGS.some((name) => name in fields);
            if (leaves) phone.set({ inForeground: false });
            phone.set(leaves ? { inForeground: true, ...fields } : fields);
            await clock.advance(0);
        },
        setPremium: (premium) => {
            phone.set(purchaseFor(premium));
            dispatch(
                entitlementChanged(entitlementFor(phone.get().purchase, clock.now()))
            );
        },

        /** Takes `{ night, epochs }` records, or a night's fields from `{ start, end }` up. */
        addNights: (nights) => dispatch(commitData({ records: nights.map(asRecord) })),
        addClips: (nightId, events) => addSampleClips(controls, nightId, events),
        /** Adds those that are not there yet. The newest of them all gets clips. */
        loadSampleNights: async (count) => {
            const setting = { now: clock.now(), zone: phone.get().zone, place: place() };
            const samples = makeSampleNights({ count, ...setting });
            const newest = samples[0].night;
            const known = new Set(
                selectNights(controls.store.getState()).map(({ id }) => id)
            );
            const records = samples.filter(({ night }) => !known.has(night.id));

            await controls.services.vault.commit(() =>
                records
                    .filter(({ night }) => night.sounds)
                    .map(({ night }) => [clipsKey(night.id), sampleSoundLog(night)])
            );
            await controls.addNights(records);
            if (!known.has(newest.id))
                await controls.addClips(newest.id, sampleEvents(newest));
        }
    };
    return controls;
};
