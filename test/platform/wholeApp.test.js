import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";

import { openApp } from "@/runtime/openApp";
import { saveAlarm } from "@/state/actions/alarmActions";
import { MINUTE, SECOND } from "@/utils/time/units";

import { createPhoneServices } from "../../platform";
import { resetAudio, session } from "./support/audio";
import { resetNotifications, responses, system } from "./support/notifications";
import { resetStore } from "./support/store";
import { NOW, resetSystem, runOn } from "./support/system";

jest.mock("expo-audio", () => require("./support/audio").library);
jest.mock("expo-file-system", () => require("./support/fileSystem").library);
jest.mock("expo-iap", () => require("./support/store").library);
jest.mock("expo-notifications", () => require("./support/notifications").library);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-localization", () => ({
    getCalendars: () => [
        { timeZone: "Europe/London", uses24hourClock: true, firstWeekday: 2 }
    ],
    getLocales: () => [{ languageTag: "en-GB" }]
}));
jest.mock("expo-location", () => ({
    getForegroundPermissionsAsync: async () => ({ status: "denied" })
}));
jest.mock("react-native-volume-manager", () => ({
    VolumeManager: { getVolume: async () => ({ volume: 1, alarm: 1 }) }
}));

const RING_AT = NOW + 2 * MINUTE;
let app;

const wait = (ms = SECOND) => jest.advanceTimersByTimeAsync(ms);
const isRinging = () => session.players.some(({ playing }) => playing);
const minutesPending = async () =>
    (await app.services.scheduler.pending()).map(({ at }) =>
        Math.floor((at - RING_AT) / MINUTE)
    );

/** Takes the first ring off the system's list, as delivering it does. */
const deliver = async () => {
    const [{ id }] = await app.services.scheduler.pending();
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    await Notifications.cancelScheduledNotificationAsync(id);
    return { request: requests.find(({ identifier }) => identifier === id) };
};

describe.each(["ios", "android"])("the runtime on %s services", (name) => {
    beforeEach(async () => {
        [resetSystem, resetAudio, resetNotifications, resetStore].forEach((reset) =>
            reset()
        );
        await AsyncStorage.clear();
        runOn(name);
        app = await openApp(createPhoneServices());
        app.store.dispatch(saveAlarm({ hour: 22, minute: 2 }));
        await wait();
    });

    afterEach(() => app.stop());

    test("rings, and Stop on the notification ends the ring and its follow-ups", async () => {
        expect(await minutesPending()).toEqual([0, 1, 2]);
        await wait(RING_AT - Date.now());
        expect(isRinging()).toBe(true);

        responses.emit({ actionIdentifier: "stop", notification: await deliver() });
        await wait();
        expect(isRinging()).toBe(false);
        expect(await minutesPending()).toEqual([]);
    });

    test("snoozes without a sound when the button starts a killed app", async () => {
        app.stop();
        await wait(RING_AT - Date.now());
        system.lastResponse = {
            actionIdentifier: "snooze",
            notification: await deliver()
        };
        app = await openApp(createPhoneServices());
        await wait();
        expect(session.players).toEqual([]);
        expect(await minutesPending()).toEqual([9, 10, 11]);
    });
});
