import { mapMethods } from "../services/mapMethods";

const NEVER = new Promise(() => {});

// What a dead call returns: it passes for an unsubscribe, and for a promise that hangs.
const hang = () => NEVER;
const NOTHING = Object.assign(() => {}, { then: hang, catch: hang, finally: hang });

const holdsCallbacks = (value) =>
    value?.constructor === Object &&
    Object.values(value).some((member) => typeof member === "function");

/**
 * One run of the app on a phone. After `kill`, nothing that the run started has any effect:
 * its callbacks are not called, its calls are not made and those in flight never return.
 */
export const createAppProcess = ({ phone, calls, pickers, ...services }) => {
    const cancels = new Set();
    let isAlive = true;

    const whileAlive =
        (callback) =>
        (...args) =>
            isAlive ? callback(...args) : undefined;

    const guardArgument = (value) => {
        if (typeof value === "function") return whileAlive(value);
        return holdsCallbacks(value) ? mapMethods(value, whileAlive) : value;
    };

    const guardCall =
        (call) =>
        (...args) => {
            if (!isAlive) return NOTHING;
            const result = call(...args.map(guardArgument));
            if (typeof result === "function") cancels.add(result);
            return result?.finally?.(() => (isAlive ? undefined : NEVER)) ?? result;
        };

    // Methods are looked up at each call, so that a test can spy on them after the start.
    const guard = (service) =>
        mapMethods(service, (_, name) => guardCall((...args) => service[name](...args)));

    const guarded = Object.fromEntries(
        Object.entries(services).map(([name, service]) => [name, guard(service)])
    );
    // Reading does no harm, and work that was already queued may still need an answer.
    guarded.clock.now = services.clock.now;
    guarded.device.read = () => services.device.read();
    guarded.device.randomBytes = services.device.randomBytes;

    return {
        services: { ...guarded, pickers },
        kill: () => {
            if (!isAlive) return;
            isAlive = false;
            cancels.forEach((cancel) => cancel());
            services.speaker.interrupt();
            services.microphone.stop();
            phone.set({ vibrating: false, nightMode: false });
        }
    };
};
