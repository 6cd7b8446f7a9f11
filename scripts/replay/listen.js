import { createListener } from "@/utils/sound/listener";

import { readWav } from "./readWav";

const BUFFER_SEC = 0.1;

/** Every event in a recording, fed to a listener as a microphone would feed it. */
export const listenTo = (
    { samples, sampleRate },
    { bufferSize = Math.round(BUFFER_SEC * sampleRate), ...options } = {}
) => {
    const events = [];
    const listener = createListener({
        ...options,
        onEvent: (event) => events.push(event)
    });
    for (let from = 0; from < samples.length; from += bufferSize) {
        listener.push(samples.subarray(from, from + bufferSize), sampleRate);
    }
    listener.flush();
    return events;
};

export const run = (files) =>
    files.map((file) =>
        listenTo(readWav(file)).map(({ startSec, endSec, type }) => ({
            startSec,
            endSec,
            type
        }))
    );
