import { setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

import { AudioError } from "@/services/audio";
import { SECOND } from "@/utils/time/units";
import { within } from "@/utils/within";

import { after } from "../clock";
import { openSound } from "./sound";

const VIBRATION_PATTERN = [0, 700, 900];
// The mode is set on a queue that other native work can hold up. Playing is not.
const MODE_PATIENCE = 2 * SECOND;

/** The call replaces the whole mode, and undoes the microphone's record-only session. */
const setMode = (interruptionMode) =>
    setAudioModeAsync({
        interruptionMode,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        shouldRouteThroughEarpiece: false,
        allowsRecording: false,
        allowsBackgroundRecording: false
    });

const isHeard = ({ playing, didJustFinish }) => playing || didJustFinish;
const hasLength = ({ isLoaded, duration }) => isLoaded && duration > 0;

const measure = async (source) => {
    let sound;
    try {
        sound = openSound(source, { isReady: hasLength });
        await sound.confirm();
        return sound.player.duration;
    } catch (error) {
        throw new AudioError("unplayable", error);
    } finally {
        sound?.close();
    }
};

export const createSpeaker = () => {
    // Loaded now, before any mode is set, because loading changes the iOS audio category.
    const { getVolume, setVolume } = VolumeManager;
    let current = null;

    const silence = () => {
        const sound = current;
        current = null;
        sound?.close();
    };

    const start = async (sound, interruptionMode) => {
        if (sound === current)
            await within(after, MODE_PATIENCE, setMode(interruptionMode));
        if (sound === current) sound.player.play();
    };

    const play = async (source, { loop = false, volume = 1, onEnd } = {}) => {
        let sound = null;
        try {
            silence();
            sound = current = openSound(source, { isReady: isHeard, onEnd });
            Object.assign(sound.player, { loop, volume });
            // iOS refuses to interrupt other audio from the background, and allows mixing.
            // Only the first mode clears the microphone's "measurement", which plays quietly.
            await start(sound, "doNotMix").catch(() => start(sound, "mixWithOthers"));
            if (sound === current) await sound.confirm();
        } catch (error) {
            // A sound that was stopped has not failed, and must not bring on a fallback.
            if (sound !== current) return;
            silence();
            throw new AudioError("unplayable", error);
        }
    };

    return {
        play,
        measure,
        stop: async () => silence(),
        isPlaying: () => current?.player.playing ?? false,
        setVolume: (volume) => {
            if (current) current.player.volume = volume;
        },
        getMediaVolume: async () => (await getVolume()).volume,
        // Without `showUI`, iOS hides its volume indicator for as long as the app runs.
        setMediaVolume: (volume) => setVolume(volume, { type: "music", showUI: true }),
        setVibrating: (on) =>
            on ? Vibration.vibrate(VIBRATION_PATTERN, true) : Vibration.cancel()
    };
};
