// Converts between the app's items, `{ at, soundId, payload }`, and the library's requests.
import {
    AndroidNotificationPriority,
    SchedulableTriggerInputTypes
} from "expo-notifications";

import { isSounding } from "@/utils/alarms/steps";
import { SECOND } from "@/utils/time/units";

import { categoryOf } from "./buttons";
import { QUIET_CHANNEL, alarmChannelOf, soundFileOf } from "./channels";

export const isAlarm = (item) => item !== null && isSounding(item);

const alarmContent = ({ soundId, payload }) => ({
    sound: soundFileOf(soundId),
    categoryIdentifier: categoryOf(payload),
    interruptionLevel: "timeSensitive",
    priority: AndroidNotificationPriority.MAX
});

export const toRequest = (item, fireAt = item.at) => {
    const { at, soundId, payload } = item;
    return {
        content: {
            title: payload.title,
            body: payload.body,
            // As text, it comes back the same from both systems, nulls included. The time
            // goes with it, because iOS keeps only a countdown.
            data: { item: JSON.stringify({ at, soundId, payload }) },
            ...(isAlarm(item) ? alarmContent(item) : { sound: false })
        },
        trigger: {
            // Without a type, a trigger fires at once.
            type: SchedulableTriggerInputTypes.DATE,
            // iOS drops the milliseconds, and would fire early.
            date: Math.ceil(fireAt / SECOND) * SECOND,
            channelId: isAlarm(item) ? alarmChannelOf(soundId) : QUIET_CHANNEL
        }
    };
};

/** The item with its `id`, or null if the request carries none. */
export const toItem = ({ identifier, content }) => {
    try {
        const item = JSON.parse(content.data.item);
        return item.payload ? { ...item, id: identifier } : null;
    } catch {
        return null;
    }
};
