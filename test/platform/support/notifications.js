// Stands in for the native side of expo-notifications. Its enums are the library's own.
import { createEvent } from "./system";

export const mockIsSwitchedOff = jest.fn(async () => false);

// The preset poses as Expo Go. The app is a build of its own, with its own native module.
jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: () => false,
    requireOptionalNativeModule: (name) =>
        name === "TimeSensitive" ? { isSwitchedOff: mockIsSwitchedOff } : null
}));

const held = new Map();
const channels = new Map();
export const responses = createEvent();
export const system = { permission: null, lastResponse: null };
let lastId = 0;

export const resetNotifications = () => {
    [held, channels, responses.listeners].forEach((each) => each.clear());
    system.lastResponse = null;
    system.permission = {
        status: "granted",
        granted: true,
        canAskAgain: true,
        ios: { allowsSound: true },
        android: { interruptionFilter: 1 }
    };
};

export const RING = { kind: "ring", title: "Alarm", body: "07:00", canSnooze: true };

export const library = {
    ...jest.requireActual("expo-notifications"),
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: jest.fn(async () => system.permission),
    scheduleNotificationAsync: jest.fn(
        async ({ identifier = `n${++lastId}`, content }) => {
            held.set(identifier, { identifier, content });
            return identifier;
        }
    ),
    getAllScheduledNotificationsAsync: async () => [...held.values()],
    cancelScheduledNotificationAsync: async (id) => void held.delete(id),
    cancelAllScheduledNotificationsAsync: async () => held.clear(),
    getPresentedNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(async (id, channel) =>
        channels.set(id, { ...channel, id })
    ),
    getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
    getNotificationChannelsAsync: async () => [...channels.values()],
    setNotificationCategoryAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    addNotificationResponseReceivedListener: responses.add,
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null)
};
