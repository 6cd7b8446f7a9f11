import { createAudioPlayer } from "expo-audio";

import { TONES } from "@/assets";
import { SECOND } from "@/utils/time/units";
import { within } from "@/utils/within";

import { after } from "../clock";
import { appFile } from "../files/folders";

const PATIENCE = 5 * SECOND;

const locate = ({ tone, fileUri }) => {
    if (!fileUri) return TONES[tone];
    const file = appFile(fileUri);
    return file.exists && { uri: file.uri };
};

/**
 * Loads a source into a player of its own. `confirm()` resolves once a status passes
 * `isReady` or the sound is closed, and rejects if the player fails or stalls first.
 */
export const openSound = (source, { isReady, onEnd }) => {
    const asset = locate(source);
    if (!asset) throw new Error("The sound is missing");
    // Without this option, a pause would end the audio session under the microphone.
    const player = createAudioPlayer(asset, { keepAudioSessionActive: true });

    let settle;
    const outcome = new Promise((resolve) => (settle = resolve));
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error || isReady(status)) settle(status);
        if (status.didJustFinish) onEnd?.();
    });

    return {
        player,
        confirm: async () => {
            if (isReady(player.currentStatus)) return;
            const status = await within(after, PATIENCE, outcome);
            if (!status || status.error)
                throw new Error(status?.error ?? "The player stalled");
        },
        close: () => {
            settle({});
            subscription.remove();
            player.pause();
            player.remove();
            player.release();
        }
    };
};
