import { defineInterface } from "./interface";

/**
 * Local notifications. Times are epoch milliseconds.
 *
 * A payload is plain JSON and comes back whole. The Scheduler reads only these fields:
 * - `kind`: "ring" and "follow-up" sound as alarms; "reminder" and "bedtime" are quiet,
 *   and their `soundId` is null.
 * - `title`, `body`: the text, already translated.
 * - `canSnooze`: whether an alarm offers Snooze beside Stop.
 *
 * A response is `{ action: "open" | "snooze" | "stop", payload }`.
 */
export const Scheduler = defineInterface("Scheduler", [
    // (at, soundId, payload) => Promise<id>; null while permission is refused
    "schedule",
    // (id) => Promise
    "cancel",
    // () => Promise; also clears the tray
    "cancelAll",
    // () => Promise<[{ id, at, soundId, payload }]>
    "pending",
    // () => Promise; takes delivered alarms out of the tray, which silences them
    "dismissAlarms",
    // () => Promise<"granted" | "denied" | "undetermined">
    "getPermission",
    "requestPermission",
    // (soundId) => Promise<string[]>: what would mute or delay an alarm with this tone,
    // out of "soundOff", "channelOff", "timeSensitiveOff", "doNotDisturb", "alarmVolumeLow"
    "findObstacles",
    // ({ snooze, stop, reminders, tones: { [soundId]: name } }) => Promise; names the
    // buttons and channels in the app's language
    "setLabels",
    // (listener(payload) => boolean) => unsubscribe; a notification is due while the app
    // is open, and it is shown and sounded if the listener returns true
    "onDue",
    // (listener(response)) => unsubscribe
    "onResponse",
    // () => Promise<response | null>: the one that launched the app, given once
    "takeLaunchResponse"
]);
