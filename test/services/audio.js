import { AudioError } from "@/services/audio";
import { SECOND } from "@/utils/time/units";

import { permissionOf } from "./phone";

const SOUND_SEC = 20;
const BUFFER_MS = 100;
const RATE = 16000;

// A quiet room, at about −65 dBFS.
const ROOM = Float32Array.from({ length: 1600 }, (_, i) => 0.0008 * Math.sin(i * i));

/** The part of a Speaker that belongs to the device, not to a sound. */
export const speakerHardware = (phone) => ({
    getMediaVolume: async () => phone.get().mediaVolume,
    setMediaVolume: async (mediaVolume) => phone.set({ mediaVolume }),
    setVibrating: (vibrating) => phone.set({ vibrating })
});

/** Every sound lasts 20 s. A missing or empty file is unplayable. */
export const createSpeaker = (phone, clock, { files, microphone }) => {
    let playing = null;
    let cancelEnd = null;

    const check = ({ fileUri }) => {
        if (fileUri && !files.contents.get(fileUri)?.length) {
            throw new AudioError("unplayable");
        }
    };

    const silence = () => {
        cancelEnd?.();
        playing = null;
    };

    return {
        ...speakerHardware(phone),
        play: async (source, { loop = false, volume = 1, onEnd } = {}) => {
            silence();
            check(source);
            playing = { source, loop, volume };
            if (loop) return;
            cancelEnd = clock.after(SOUND_SEC * SECOND, () => {
                playing = null;
                onEnd?.();
            });
        },
        stop: async () => silence(),
        isPlaying: () => playing !== null,
        setVolume: (volume) => void (playing &&= { ...playing, volume }),
        measure: async (source) => {
            check(source);
            return SOUND_SEC;
        },

        /** `{ source, loop, volume }` or null. */
        playing: () => playing,
        /** As on iOS, an open microphone silences playback. */
        isAudible: () =>
            playing?.volume > 0 && phone.get().mediaVolume > 0 && !microphone.isOpen(),
        /** The system pauses the sound, as a call or pulled headphones do. */
        interrupt: silence
    };
};

/** Between sounds it gives a snatch of a quiet room every 2 s, which keeps a night cheap. */
export const createMicrophone = (phone, clock) => {
    let isOpen = false;
    let isHearing = false;
    let deliver = null;
    let cancelRoom = null;

    const interrupt = () => {
        cancelRoom?.();
        deliver = null;
    };

    return {
        ...permissionOf(phone, "microphone"),
        start: async (onBuffer) => {
            if (phone.get().permissions.microphone !== "granted") {
                throw new AudioError("microphoneUnavailable");
            }
            interrupt();
            isOpen = true;
            deliver = onBuffer;
            cancelRoom = clock.every(2 * SECOND, () => isHearing || onBuffer(ROOM, RATE));
        },
        stop: async () => {
            interrupt();
            isOpen = false;
        },

        isOpen: () => isOpen,
        /** The stream dies without notice, until it is started again. */
        interrupt,
        /** Plays samples into it in 100 ms buffers, moving the clock along with them. */
        hear: async (samples, sampleRate = RATE) => {
            const size = Math.round((sampleRate * BUFFER_MS) / SECOND);
            isHearing = true;
            for (let from = 0; from < samples.length; from += size) {
                await clock.advance(BUFFER_MS);
                deliver?.(samples.subarray(from, from + size), sampleRate);
            }
            isHearing = false;
            await clock.settle();
        }
    };
};
