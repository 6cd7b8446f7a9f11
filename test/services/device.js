import { createListeners } from "./listeners";

/** The Device follows the phone: setting `inForeground` there tells the app. */
export const createDevice = (phone) => {
    const listeners = createListeners();
    let { inForeground } = phone.get();

    phone.subscribe(() => {
        if (phone.get().inForeground === inForeground) return;
        inForeground = !inForeground;
        listeners.emit(inForeground);
    });

    return {
        platform: phone.get().platform,
        read: () => {
            const { zone, languageTags, hour12, firstWeekday } = phone.get();
            return { zone, languageTags, hour12, firstWeekday };
        },
        onForegroundChange: listeners.add,
        openSettings: async () => {},
        randomBytes: (count) => globalThis.crypto.getRandomValues(new Uint8Array(count))
    };
};

export const createDisplay = (phone) => ({
    setNightMode: async (nightMode) => phone.set({ nightMode }),
    setBrightness: async (brightness) => phone.set({ brightness }),
    restoreBrightness: async () => phone.set({ brightness: null })
});
