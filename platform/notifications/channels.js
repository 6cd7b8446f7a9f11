import * as Notifications from "expo-notifications";

import { DEFAULT_TONE, TONE_IDS } from "@/utils/model/alarm";

// Android fixes all but a channel's name when it is made. Raise this to change the rest.
const VERSION = 1;
const VIBRATION_PATTERN = [0, ...Array(19).fill(800)];

export const QUIET_CHANNEL = `reminders-v${VERSION}`;

// The system can play only bundled tones, so it rings a user's track as the default one.
const toneOf = (soundId) => (TONE_IDS.includes(soundId) ? soundId : DEFAULT_TONE);

export const soundFileOf = (soundId) => `${toneOf(soundId)}.wav`;
export const alarmChannelOf = (soundId) => `alarm-${toneOf(soundId)}-v${VERSION}`;

const alarmChannel = (tone, name) => ({
    name,
    importance: Notifications.AndroidImportance.MAX,
    sound: soundFileOf(tone),
    audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false
});

const quietChannel = (name) => ({
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false
});

const channelsNamed = ({ reminders = QUIET_CHANNEL, tones = {} }) => [
    ...TONE_IDS.map((tone) => [
        alarmChannelOf(tone),
        alarmChannel(tone, tones[tone] ?? tone)
    ]),
    [QUIET_CHANNEL, quietChannel(reminders)]
];

const setChannels = (channels) =>
    Promise.all(
        channels.map(([id, channel]) =>
            Notifications.setNotificationChannelAsync(id, channel)
        )
    );

export const nameChannels = (labels) => setChannels(channelsNamed(labels));

/** Does not wait for names: an alarm without its channel would be an ordinary ping. */
export const addMissingChannels = async () => {
    const known = (await Notifications.getNotificationChannelsAsync()).map(
        ({ id }) => id
    );
    await setChannels(channelsNamed({}).filter(([id]) => !known.includes(id)));
};
