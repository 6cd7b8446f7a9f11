import { openApp } from "@/runtime/openApp";

import { createTestServices } from "../services";
import { createAppProcess } from "./appProcess";
import { purchaseFor, storedPairs } from "./seed";

/**
 * Boots the real store and runtime on stand-ins.
 *
 * `settings`, `alarms`, `premium` and `stored` (key → value) fill the storage first.
 * `services` replaces some or all of the stand-ins; other options go to `createTestServices`.
 * `reopen` replaces `app.store`, so read it afresh.
 */
export const startTestApp = async (options = {}) => {
    const { settings, alarms, premium = false, stored, services: own, ...rest } = options;
    const services = {
        ...createTestServices({ ...purchaseFor(premium), ...rest }),
        ...own
    };
    const { clock, phone, storage } = services;
    let run;

    storedPairs({ settings, alarms, premium, stored }, clock.now()).forEach((pair) =>
        storage.contents.set(...pair)
    );

    const setPhone = (fields) => {
        phone.set(fields);
        return clock.advance(0);
    };

    const app = {
        phone,
        setPhone,
        state: () => app.store.getState(),
        pending: () => phone.get().pending,
        stored: (key) => JSON.parse(storage.contents.get(key) ?? "null"),
        /** Dispatches, and waits for what follows at once from it. */
        dispatch: async (action) => {
            const result = await app.store.dispatch(action);
            await clock.advance(0);
            return result;
        },

        now: clock.now,
        advance: clock.advance,
        advanceTo: (instant) => clock.advanceTo(new Date(instant).getTime()),
        jump: clock.jump,
        settle: () => clock.advance(0),
        background: () => setPhone({ inForeground: false }),
        foreground: () => setPhone({ inForeground: true }),

        kill: () => run?.kill(),
        reopen: async () => {
            app.kill();
            phone.set({ inForeground: true });
            run = createAppProcess(services);
            const opened = await openApp(run.services);
            app.store = opened.store;
            app.services = { ...opened.services, ...services };
            await clock.advance(0);
            return app;
        }
    };

    return app.reopen();
};
