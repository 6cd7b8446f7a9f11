import { AppState, Platform } from "react-native";

export const NOW = Date.parse("2027-06-20T21:00:00Z");

export const runOn = (system) => void (Platform.OS = system);

/** Lets promises that are ready settle. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

export const setAppState = (state) => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    return settle();
};

/** An iPhone in the foreground, with its clock stopped at `NOW`. */
export const resetSystem = () => {
    jest.clearAllMocks();
    jest.useFakeTimers({ now: NOW });
    AppState.currentState = "active";
    runOn("ios");
};

/** A native event: `add` subscribes as the libraries do. */
export const createEvent = () => {
    const listeners = new Set();
    return {
        listeners,
        add: (listener) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        emit: (value) => [...listeners].forEach((listener) => listener(value))
    };
};
