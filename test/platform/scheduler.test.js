import * as Notifications from "expo-notifications";

import { TONE_IDS } from "@/utils/model/alarm";
import { HOUR } from "@/utils/time/units";

import { createScheduler } from "../../platform/notifications/scheduler";
import { RING, resetNotifications, system } from "./support/notifications";
import { NOW, resetSystem, runOn } from "./support/system";

jest.mock("expo-notifications", () => require("./support/notifications").library);
jest.mock("react-native-volume-manager", () => ({}));

const AT = NOW + HOUR;
const { scheduleNotificationAsync: schedule } = Notifications;
const lastRequest = () => schedule.mock.lastCall[0];

beforeEach(() => {
    resetSystem();
    resetNotifications();
});

test("a ring is a dated, time-sensitive notification with its tone and buttons", async () => {
    await createScheduler().schedule(AT, "marimba", RING);
    expect(lastRequest()).toEqual({
        content: {
            title: "Alarm",
            body: "07:00",
            data: { item: expect.any(String) },
            sound: "marimba.wav",
            categoryIdentifier: "alarm",
            interruptionLevel: "timeSensitive",
            priority: "max"
        },
        trigger: { type: "date", date: AT, channelId: "alarm-marimba-v1" }
    });
});

test("a user's track rings as the default tone, and is listed as it was given", async () => {
    const scheduler = createScheduler();
    const payload = { ...RING, kind: "follow-up", canSnooze: false, note: null };
    const id = await scheduler.schedule(AT, "my-track", payload);
    expect(lastRequest()).toMatchObject({
        content: { sound: "daybreak.wav", categoryIdentifier: "lastAlarm" },
        trigger: { channelId: "alarm-daybreak-v1" }
    });
    expect(await scheduler.pending()).toEqual([
        { id, at: AT, soundId: "my-track", payload }
    ]);
});

test.each(["reminder", "bedtime"])("a %s is quiet and has no buttons", async (kind) => {
    await createScheduler().schedule(AT, null, { kind, title: "Soon", body: "Bed" });
    expect(lastRequest()).toEqual({
        content: { title: "Soon", body: "Bed", data: expect.anything(), sound: false },
        trigger: { type: "date", date: AT, channelId: "reminders-v1" }
    });
});

test("nothing fires early, and only a time that has just passed fires late", async () => {
    const scheduler = createScheduler();
    await scheduler.schedule(AT + 900, "bugle", RING);
    expect(lastRequest().trigger.date).toBe(AT + 1000);
    await scheduler.schedule(NOW - 200, "bugle", RING);
    expect(lastRequest().trigger.date).toBe(NOW + 1000);
    await expect(scheduler.schedule(NOW - HOUR, "bugle", RING)).rejects.toThrow("passed");
});

test("nothing is scheduled while permission is refused", async () => {
    system.permission = { status: "denied", granted: false, canAskAgain: false };
    expect(await createScheduler().schedule(AT, "bugle", RING)).toBeNull();
    expect(schedule).not.toHaveBeenCalled();
});

test("iOS refuses a 65th notification instead of losing one", async () => {
    const scheduler = createScheduler();
    for (let count = 0; count < 64; count++) await scheduler.schedule(AT, "bugle", RING);
    await expect(scheduler.schedule(AT, "bugle", RING)).rejects.toThrow("Too many");

    await scheduler.cancelAll();
    expect(await scheduler.pending()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("both buttons open the app", async () => {
    await createScheduler().setLabels({ snooze: "Schlummern", stop: "Stopp" });
    const options = { opensAppToForeground: true };
    const stop = { identifier: "stop", buttonTitle: "Stopp", options };
    expect(Notifications.setNotificationCategoryAsync.mock.calls).toEqual([
        ["alarm", [{ identifier: "snooze", buttonTitle: "Schlummern", options }, stop]],
        ["lastAlarm", [stop]]
    ]);
});

describe("on Android", () => {
    const { setNotificationChannelAsync: setChannel } = Notifications;
    const channel = Notifications.getNotificationChannelAsync;
    beforeEach(() => runOn("android"));

    test("each tone has a channel at alarm volume before the first alarm is set", async () => {
        await createScheduler().schedule(AT, "chimes", RING);
        for (const tone of TONE_IDS) {
            expect(await channel(`alarm-${tone}-v1`)).toMatchObject({
                sound: `${tone}.wav`,
                importance: Notifications.AndroidImportance.MAX,
                audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
                enableVibrate: true
            });
        }
        expect(await channel("reminders-v1")).toMatchObject({ sound: null });
        expect(setChannel.mock.invocationCallOrder.at(-1)).toBeLessThan(
            schedule.mock.invocationCallOrder[0]
        );
    });

    test("channels keep their translated names over a launch", async () => {
        await createScheduler().setLabels({ tones: { bugle: "Horn" } });
        await createScheduler().pending();
        expect((await channel("alarm-bugle-v1")).name).toBe("Horn");
    });

    test("a failed set-up is tried again", async () => {
        const scheduler = createScheduler();
        setChannel.mockRejectedValueOnce(new Error("busy"));
        await expect(scheduler.schedule(AT, "bugle", RING)).rejects.toThrow("busy");
        expect(await scheduler.schedule(AT, "bugle", RING)).toEqual(expect.any(String));
    });

    test("a launch sets listed alarms again, once, as a force-stop clears them", async () => {
        const identifier = await createScheduler().schedule(AT, "bugle", RING);
        const request = lastRequest();
        const relaunched = createScheduler();
        await Promise.all([relaunched.pending(), relaunched.cancel(identifier)]);
        expect(schedule.mock.calls).toEqual([[request], [{ ...request, identifier }]]);
        expect(await relaunched.pending()).toEqual([]);
    });

    test("one that cannot be set again is no longer listed", async () => {
        await createScheduler().schedule(AT, "bugle", RING);
        schedule.mockRejectedValueOnce(new Error("refused"));
        expect(await createScheduler().pending()).toEqual([]);
    });
});
