import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { rootReducer } from "./reducers";
import { autosave } from "./storage/autosave";

/** Makes the store, and the `listen` through which the runtime follows it. */
export const buildStore = (services) => {
    const listeners = createListenerMiddleware();
    const store = configureStore({
        reducer: rootReducer,
        // These three would walk, or print, years of nights and the user's coordinates.
        devTools: false,
        middleware: (defaults) =>
            defaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: services }
            }).concat(listeners.middleware, autosave(services.vault))
    });
    return { store, listen: listeners.startListening };
};
