import { mapMethods } from "../../test/services/mapMethods";

/** Keeps count of the browser's own slow calls, so that a fast clock can wait for them. */
export const createBusy = () => {
    const running = new Set();

    const track = (promise) => {
        const forget = () => running.delete(promise);
        running.add(promise);
        promise.then(forget, forget);
        return promise;
    };

    return {
        /** The same service, with its promises counted. */
        counting: (service) =>
            mapMethods(service, (method) => (...args) => {
                const result = method(...args);
                return result instanceof Promise ? track(result) : result;
            }),
        /** Waits for the calls that are running, and says whether there were any. */
        drain: async () => running.size > 0 && Boolean(await Promise.allSettled(running))
    };
};
