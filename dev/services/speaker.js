import { Asset } from "expo-asset";

import { TONES } from "@/assets";
import { AudioError } from "@/services/audio";

import { speakerHardware } from "../../test/services/audio";

const unplayable = (cause) => {
    throw new AudioError("unplayable", cause);
};

const release = (audio) => {
    audio.pause();
    URL.revokeObjectURL(audio.src);
};

/** Real sound from an audio element, scaled by the pretend phone's media volume. */
export const createDevSpeaker = (phone, files) => {
    let current = null;

    const load = async ({ tone, fileUri }) => {
        const audio = new Audio(
            tone
                ? Asset.fromModule(TONES[tone]).uri
                : URL.createObjectURL(await files.blobOf(fileUri))
        );
        await new Promise((resolve, reject) => {
            audio.onloadedmetadata = resolve;
            audio.onerror = () => reject(audio.error);
        });
        return audio;
    };

    const applyVolume = () => {
        if (current?.audio)
            current.audio.volume = current.volume * phone.get().mediaVolume;
    };
    phone.subscribe(applyVolume);

    const stop = () => {
        if (current?.audio) release(current.audio);
        current = null;
    };

    const play = async (source, { loop = false, volume = 1, onEnd } = {}) => {
        stop();
        const sound = (current = { source, loop, volume });
        const audio = await load(source);
        if (current !== sound) return release(audio);
        sound.audio = Object.assign(audio, { loop, onended: () => onEnd?.() });
        applyVolume();
        await audio.play();
    };

    const isPlaying = () => current?.audio?.paused === false;

    return {
        ...speakerHardware(phone),
        play: (source, options) => play(source, options).catch(unplayable),
        stop: async () => stop(),
        isPlaying,
        setVolume: (volume) => {
            if (current) current.volume = volume;
            applyVolume();
        },
        measure: async (source) => {
            const audio = await load(source).catch(unplayable);
            release(audio);
            return audio.duration;
        },

        /** `{ source, loop, volume, positionSec }` or null. */
        playing: () => {
            if (!isPlaying()) return null;
            const { audio, ...sound } = current;
            return { ...sound, positionSec: audio.currentTime };
        }
    };
};
