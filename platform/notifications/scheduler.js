import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { MINUTE, SECOND } from "@/utils/time/units";

import { nameButtons } from "./buttons";
import { addMissingChannels, nameChannels } from "./channels";
import { watchDeliveries } from "./deliveries";
import { findObstacles } from "./obstacles";
import { createPermission } from "./permission";
import { isAlarm, toItem, toRequest } from "./requests";

const IOS_CAP = 64;
const SHORTEST_NOTICE = SECOND;
const LATEST_START = MINUTE;

const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

const pending = async () =>
    (await Notifications.getAllScheduledNotificationsAsync())
        .map(toItem)
        .filter(Boolean)
        .sort((a, b) => a.at - b.at);

const add = async (item) => {
    // Past its cap, iOS drops a notification without saying which.
    if (Platform.OS === "ios" && (await pending()).length >= IOS_CAP) {
        throw new RangeError("Too many notifications are pending");
    }
    // A past date is dropped or refused, so one that passed while planning fires now.
    const now = Date.now();
    if (item.at < now - LATEST_START) throw new RangeError("That time has passed");
    const fireAt = Math.max(item.at, now + SHORTEST_NOTICE);
    return Notifications.scheduleNotificationAsync(toRequest(item, fireAt));
};

/**
 * A force-stop clears Android's alarms, yet the library still lists them. Each is set again
 * under its own id. One that cannot be is taken off the list, so that it is planned anew.
 */
const rearm = async () => {
    for (const item of await pending()) {
        const request = { ...toRequest(item), identifier: item.id };
        await Notifications.scheduleNotificationAsync(request).catch(() =>
            cancel(item.id)
        );
    }
};

const prepare = async () => {
    if (Platform.OS !== "android") return;
    await addMissingChannels();
    await rearm();
};

const dismissAlarms = async () => {
    const shown = await Notifications.getPresentedNotificationsAsync();
    const alarms = shown.map(({ request }) => toItem(request)).filter(isAlarm);
    await Promise.all(alarms.map(({ id }) => Notifications.dismissNotificationAsync(id)));
};

export const createScheduler = () => {
    const permission = createPermission();
    let preparing = null;

    // Cancelling waits too, or rearming would bring the notification back.
    const oncePrepared =
        (call) =>
        async (...args) => {
            await (preparing ??= prepare().catch((error) => {
                preparing = null;
                throw error;
            }));
            return call(...args);
        };

    return {
        ...permission,
        ...watchDeliveries(),
        dismissAlarms,
        schedule: oncePrepared(async (at, soundId, payload) =>
            (await permission.getPermission()) === "granted"
                ? add({ at, soundId, payload })
                : null
        ),
        cancel: oncePrepared(cancel),
        cancelAll: oncePrepared(async () => {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        }),
        pending: oncePrepared(pending),
        findObstacles: oncePrepared((soundId) => findObstacles(Platform.OS, soundId)),
        setLabels: oncePrepared(async (labels) => {
            await nameButtons(labels);
            if (Platform.OS === "android") await nameChannels(labels);
        })
    };
};
