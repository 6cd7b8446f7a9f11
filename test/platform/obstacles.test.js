import * as Notifications from "expo-notifications";
import { VolumeManager } from "react-native-volume-manager";

import { createScheduler } from "../../platform/notifications/scheduler";
import { mockIsSwitchedOff, resetNotifications, system } from "./support/notifications";
import { resetSystem, runOn } from "./support/system";

jest.mock("expo-notifications", () => require("./support/notifications").library);
jest.mock("react-native-volume-manager", () => ({
    VolumeManager: { getVolume: jest.fn(async () => ({ volume: 0, alarm: 6 / 7 })) }
}));

beforeEach(() => {
    resetSystem();
    resetNotifications();
});

test("Android's denial before the question is not a refusal", async () => {
    system.permission = { status: "denied", granted: false, canAskAgain: true };
    const scheduler = createScheduler();
    expect(await scheduler.getPermission()).toBe("undetermined");
    expect(await scheduler.requestPermission()).toBe("denied");
    expect(await scheduler.getPermission()).toBe("denied");
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
        ios: { allowAlert: true, allowSound: true },
        android: {}
    });
});

test("iOS reports sounds and time-sensitive delivery that are switched off", async () => {
    const { findObstacles } = createScheduler();
    expect(await findObstacles("bugle")).toEqual([]);
    system.permission.ios.allowsSound = false;
    mockIsSwitchedOff.mockResolvedValueOnce(true);
    expect(await findObstacles("bugle")).toEqual(["soundOff", "timeSensitiveOff"]);
});

test.each([
    ["channelOff", { importance: Notifications.AndroidImportance.NONE }],
    ["soundOff", { importance: Notifications.AndroidImportance.LOW }],
    ["soundOff", { sound: null }]
])(
    "Android reports %s for a channel with %j, and only for its tone",
    async (name, edit) => {
        runOn("android");
        const { findObstacles } = createScheduler();
        expect(await findObstacles("bugle")).toEqual([]);
        Object.assign(
            await Notifications.getNotificationChannelAsync("alarm-bugle-v1"),
            edit
        );
        expect(await findObstacles("bugle")).toEqual([name]);
        expect(await findObstacles("chimes")).toEqual([]);
    }
);

test("Android reports total silence and a low alarm volume, not priority mode", async () => {
    runOn("android");
    const { findObstacles } = createScheduler();
    system.permission.android.interruptionFilter = 2;
    expect(await findObstacles("bugle")).toEqual([]);
    system.permission.android.interruptionFilter = 3;
    VolumeManager.getVolume.mockResolvedValueOnce({ volume: 1, alarm: 1 / 7 });
    expect(await findObstacles("bugle")).toEqual(["doNotDisturb", "alarmVolumeLow"]);
});
