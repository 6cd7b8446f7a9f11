import { sessionOpened } from "@/state/actions/sessionActions";

import { createFiling } from "./filing";
import { startTracking } from "./tracking";

/** Tracks each Session that opens, and files it when it ends or the app was killed in it. */
export const startNightWatch = (context) => {
    const { store, listen } = context;
    const filing = createFiling(context);
    let tracking = null;

    const follow = async () => {
        const { session } = store.getState();
        const current = tracking;
        if (!current) return;
        const isOpen = session?.id === current.id;
        if (isOpen && !session.end) return current.follow(session);
        tracking = null;
        if (isOpen) filing.file(session, await current.finish());
        else current.stop();
    };

    const unlisten = listen({
        predicate: (action) => tracking !== null || sessionOpened.match(action),
        effect: async (action) => {
            if (sessionOpened.match(action))
                tracking ??= startTracking(context, action.payload);
            // Acts on where a run of actions ends up, not on the steps between.
            await Promise.resolve();
            await follow();
        }
    });

    const { session: leftOpen } = store.getState();
    if (leftOpen) filing.file(leftOpen);

    return () => {
        unlisten();
        filing.stop();
        tracking?.stop();
        tracking = null;
    };
};
