import { AudioError } from "@/services/audio";

import { devPermission } from "./permission";

const RATE = 16000;
const LINGER_MS = 500;
const RAW = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

// Gathers the browser's 128-sample blocks into buffers of about 100 ms, as a phone gives.
const WORKLET = `registerProcessor("buffers", class extends AudioWorkletProcessor {
    buffer = new Float32Array(1536);
    filled = 0;
    process([[block]]) {
        if (!block) return true;
        this.buffer.set(block, this.filled);
        this.filled = (this.filled + block.length) % this.buffer.length;
        if (!this.filled) this.port.postMessage(this.buffer);
        return true;
    }
})`;

const endTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

const openStream = async (onBuffer) => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: RAW });
    const context = new AudioContext({ sampleRate: RATE });
    const url = URL.createObjectURL(new Blob([WORKLET], { type: "text/javascript" }));
    await context.audioWorklet.addModule(url);
    URL.revokeObjectURL(url);

    const buffers = new AudioWorkletNode(context, "buffers", { numberOfOutputs: 0 });
    buffers.port.onmessage = ({ data }) => onBuffer(data, RATE);
    context.createMediaStreamSource(stream).connect(buffers);
    return () => {
        endTracks(stream);
        context.close();
    };
};

/**
 * The real microphone. It lingers for a moment after a stop: under a fast clock the stream
 * looks dead, and the app restarts it many times a second.
 */
export const createDevMicrophone = (phone) => {
    const permission = devPermission(phone, "microphone", {
        browserName: "microphone",
        ask: () =>
            navigator.mediaDevices
                .getUserMedia({ audio: RAW })
                .then(endTracks)
                .then(
                    () => true,
                    () => false
                )
    });
    let opening = null;
    let closer = null;
    let deliver = null;

    const close = () => {
        opening?.then(
            (end) => end(),
            () => {}
        );
        opening = null;
    };

    return {
        ...permission,
        start: async (onBuffer) => {
            clearTimeout(closer);
            try {
                if ((await permission.getPermission()) !== "granted") {
                    throw new Error("Not allowed");
                }
                deliver = onBuffer;
                await (opening ??= openStream((...buffer) => deliver?.(...buffer)));
            } catch (cause) {
                close();
                throw new AudioError("microphoneUnavailable", cause);
            }
        },
        stop: async () => {
            deliver = null;
            clearTimeout(closer);
            closer = setTimeout(close, LINGER_MS);
        }
    };
};
