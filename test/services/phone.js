import { createListeners } from "./listeners";

const FACTORY_STATE = {
    platform: "ios",
    zone: "Europe/London",
    languageTags: ["en-GB"],
    hour12: false,
    firstWeekday: 1,
    inForeground: true,

    // "undetermined" is granted when asked for; "refusing" is undetermined, then denied.
    permissions: { notifications: "granted", microphone: "granted", location: "granted" },
    position: { lat: 51.5074, lon: -0.1278 },
    battery: { level: 0.9, charging: true },
    freeBytes: 8e9,
    // What the accelerometer feels: "bed", "nightstand", or "none" for no samples.
    placement: "bed",

    mediaVolume: 0.7,
    vibrating: false,
    nightMode: false,
    // Null is the user's own brightness.
    brightness: null,

    pending: [],
    tray: [],
    lastNotificationId: 0,
    launchResponse: null,
    obstacles: [],

    // One of STORE_BEHAVIOURS.
    storeBehaviour: "succeeds",
    // The id of the product that the store account owns.
    purchase: null,
    // Whether this install has bought or restored it.
    purchaseKnown: false
};

/** The state of the pretend phone: what the stand-ins read, and what outlives the app. */
export const createPhone = (initial = {}) => {
    const listeners = createListeners();
    let state = FACTORY_STATE;

    const set = ({ permissions, ...fields }) => {
        const given = Object.entries(fields).filter(([, value]) => value !== undefined);
        const unknown = given.find(([name]) => !(name in FACTORY_STATE));
        if (unknown) throw new TypeError(`The phone has no "${unknown[0]}"`);
        state = { ...state, ...Object.fromEntries(given) };
        if (permissions) state.permissions = { ...state.permissions, ...permissions };
        listeners.emit();
    };

    set(initial);
    return { get: () => state, set, subscribe: listeners.add };
};

/** `getPermission` and `requestPermission` for one of the phone's permissions. */
export const permissionOf = (phone, name) => {
    const read = () => phone.get().permissions[name];
    return {
        getPermission: async () => (read() === "refusing" ? "undetermined" : read()),
        requestPermission: async () => {
            const answer = { undetermined: "granted", refusing: "denied" }[read()];
            if (answer) phone.set({ permissions: { [name]: answer } });
            return read();
        }
    };
};
