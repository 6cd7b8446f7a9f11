import { requireOptionalNativeModule } from "expo";
import {
    AndroidImportance,
    getNotificationChannelAsync,
    getPermissionsAsync
} from "expo-notifications";
import { VolumeManager } from "react-native-volume-manager";

import { alarmChannelOf } from "./channels";

// Android's INTERRUPTION_FILTER_NONE. Its other modes let alarms through by default.
const TOTAL_SILENCE = 3;
const LOW_VOLUME = 0.3;

const checkIos = async () => {
    const { ios } = await getPermissionsAsync();
    return {
        soundOff: ios.allowsSound === false,
        // The library does not report this setting, so modules/time-sensitive reads it.
        timeSensitiveOff:
            await requireOptionalNativeModule("TimeSensitive")?.isSwitchedOff()
    };
};

const checkAndroid = async (soundId) => {
    const [{ android }, channel, volumes] = await Promise.all([
        getPermissionsAsync(),
        getNotificationChannelAsync(alarmChannelOf(soundId)),
        VolumeManager.getVolume()
    ]);
    const channelOff = !channel || channel.importance === AndroidImportance.NONE;
    return {
        channelOff,
        soundOff:
            !channelOff &&
            (channel.importance < AndroidImportance.DEFAULT || !channel.sound),
        doNotDisturb: android.interruptionFilter === TOTAL_SILENCE,
        alarmVolumeLow: volumes.alarm < LOW_VOLUME
    };
};

export const findObstacles = async (platform, soundId) => {
    const checks = await (platform === "android" ? checkAndroid(soundId) : checkIos());
    return Object.keys(checks).filter((obstacle) => checks[obstacle]);
};
