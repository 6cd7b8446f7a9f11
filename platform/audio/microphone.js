import {
    AudioModule,
    getRecordingPermissionsAsync,
    requestRecordingPermissionsAsync
} from "expo-audio";

import { AudioError } from "@/services/audio";
import { createTurns } from "@/utils/inTurn";

const FORMAT = { sampleRate: 16_000, channels: 1, encoding: "float32" };

// When iOS cannot convert, it sends the hardware's channels one after another.
const firstChannel = ({ data, channels }) => {
    const samples = new Float32Array(data);
    return channels > 1 ? samples.subarray(0, samples.length / channels) : samples;
};

export const createMicrophone = () => {
    // A stream ignores a stop that comes while it is starting.
    const inTurn = createTurns();
    let open = null;

    const close = () => {
        if (!open) return;
        const { stream, subscription } = open;
        open = null;
        subscription.remove();
        stream.stop();
        stream.release();
    };

    // Always a new stream: one that a phone call killed still says that it is streaming,
    // and would ignore a second start.
    const reopen = async (onBuffer) => {
        try {
            close();
            // eslint-disable-next-line import/namespace -- a native module, not a namespace
            const stream = new AudioModule.AudioStream(FORMAT);
            const subscription = stream.addListener("audioStreamBuffer", (buffer) =>
                onBuffer(firstChannel(buffer), buffer.sampleRate)
            );
            open = { stream, subscription };
            await stream.start();
        } catch (error) {
            close();
            throw new AudioError("microphoneUnavailable", error);
        }
    };

    return {
        getPermission: async () => (await getRecordingPermissionsAsync()).status,
        requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
        start: (onBuffer) => inTurn(() => reopen(onBuffer)),
        stop: () => inTurn(close)
    };
};
