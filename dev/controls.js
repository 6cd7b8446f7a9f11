import { router } from "expo-router";

import { readDevice } from "@/state/actions/deviceActions";
import { entitlementChanged } from "@/state/actions/entitlementActions";
import { commitData } from "@/state/actions/nightActions";
import { selectNight } from "@/state/selectors/nightSelectors";
import { selectPlace } from "@/state/selectors/settingsSelectors";
import { finishNight } from "@/utils/sleep/finishNight";

import { entitlementFor } from "../test/services/billing";
import { LONDON, purchaseFor } from "../test/support/seed";
import { addSampleClips, sampleEvents } from "./sampleClips";
import { makeSampleNights } from "./sampleNights";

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
        /** The newest of them gets clips. */
        loadSampleNights: async (count) => {
            const setting = { now: clock.now(), zone: phone.get().zone, place: place() };
            const records = makeSampleNights({ count, ...setting });
            const [{ night }] = records;
            const isNew = !selectNight(controls.store.getState(), night.id);
            await controls.addNights(records);
            if (isNew) await controls.addClips(night.id, sampleEvents(night));
        }
    };
    return controls;
};
