import { mapMethods } from "./mapMethods";

/**
 * Lets a test watch and upset a service. Each call adds "name.method" to `calls`.
 * `fail` makes a method reject and `hold` makes it wait; both return what undoes them.
 */
export const observed = (name, service, calls) => {
    const upsets = new Map();

    const wrap =
        (call, method) =>
        (...args) => {
            calls.push(`${name}.${method}`);
            const upset = upsets.get(method);
            return upset ? upset().then(() => call(...args)) : call(...args);
        };

    return {
        ...mapMethods(service, wrap),
        fail: (
            method,
            { error = new Error("Failed on purpose"), times = Infinity } = {}
        ) => {
            upsets.set(method, () => {
                if (--times === 0) upsets.delete(method);
                return Promise.reject(error);
            });
            return () => void upsets.delete(method);
        },
        hold: (method) => {
            let release;
            const released = new Promise((resolve) => (release = resolve));
            upsets.set(method, () => released);
            return () => {
                upsets.delete(method);
                release();
            };
        }
    };
};
