import * as Notifications from "expo-notifications";

import { HOUR } from "@/utils/time/units";

import { createScheduler } from "../../platform/notifications/scheduler";
import { RING, resetNotifications, responses, system } from "./support/notifications";
import { NOW, resetSystem } from "./support/system";

jest.mock("expo-notifications", () => require("./support/notifications").library);
jest.mock("react-native-volume-manager", () => ({}));

let scheduler;

const deliver = async (payload = RING) => {
    await scheduler.schedule(NOW + HOUR, "bugle", payload);
    return { request: (await Notifications.getAllScheduledNotificationsAsync()).at(-1) };
};

const present = async (payload) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    const behaviour = await handleNotification(await deliver(payload));
    return { shown: behaviour.shouldShowBanner, sounded: behaviour.shouldPlaySound };
};

beforeEach(() => {
    resetSystem();
    resetNotifications();
    scheduler = createScheduler();
});

test("the open app decides whether an alarm sounds", async () => {
    scheduler.onDue(({ kind }) => kind !== "ring");
    expect(await present(RING)).toEqual({ shown: false, sounded: false });
    expect(await present({ kind: "follow-up" })).toEqual({ shown: true, sounded: true });
    expect(await present({ kind: "bedtime" })).toEqual({ shown: true, sounded: false });
});

test("an alarm sounds while the app is starting or broken", async () => {
    expect(await present()).toEqual({ shown: true, sounded: true });
    scheduler.onDue(() => {
        throw new Error("broken");
    });
    expect(await present()).toEqual({ shown: true, sounded: true });
});

test.each([
    ["snooze", "snooze"],
    ["stop", "stop"],
    ["open", Notifications.DEFAULT_ACTION_IDENTIFIER]
])(
    "%s reaches the app and silences the notification",
    async (action, actionIdentifier) => {
        const listener = jest.fn();
        const notification = await deliver();
        scheduler.onResponse(listener);
        responses.emit({ actionIdentifier, notification });
        expect(listener.mock.calls).toEqual([[{ action, payload: RING }]]);
        expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
            notification.request.identifier
        );
    }
);

test("the answer that launched the app is given once", async () => {
    const listener = jest.fn();
    const response = { actionIdentifier: "snooze", notification: await deliver() };
    system.lastResponse = response;
    scheduler.onResponse(listener);

    expect(await scheduler.takeLaunchResponse()).toEqual({
        action: "snooze",
        payload: RING
    });
    expect(system.lastResponse).toBeNull();
    responses.emit(response);
    expect(listener).not.toHaveBeenCalled();
    expect(await scheduler.takeLaunchResponse()).toBeNull();
});

test("a launch that carries no alarm is no answer", async () => {
    system.lastResponse = { notification: { request: { content: { data: {} } } } };
    expect(await scheduler.takeLaunchResponse()).toBeNull();
});

test("dismissing alarms leaves a reminder in the tray", async () => {
    const tray = [await deliver(), await deliver({ kind: "reminder" })];
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(tray);
    await scheduler.dismissAlarms();
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([
        [tray[0].request.identifier]
    ]);
});
