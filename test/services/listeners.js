/** A set of callbacks. `emit` returns what each of them answered. */
export const createListeners = () => {
    const listeners = new Set();
    return {
        add: (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emit: (...values) => [...listeners].map((listener) => listener(...values)),
        count: () => listeners.size
    };
};
