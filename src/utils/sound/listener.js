import { createDetector } from "./detector";
import { createJobQueue } from "./jobs";
import { toDb } from "./level";
import { checkSampleRate } from "./resample";
import { trainedNetworks } from "./weights";

/**
 * Turns microphone buffers into events: `{ type, startSec, endSec, peakDb, audio }`, with
 * seconds counted in pushed samples. An event comes some seconds after its end, and a long
 * episode comes as abutting events of about 30 s. `audio` is null unless
 * `wantsClip({ type, startSec, endSec })` agrees; then it is `{ samples: Int16Array,
 * sampleRate, startSec }`, at most 15 s. With `classify` off, only the level is measured.
 */
export const createListener = ({
    onEvent,
    wantsClip = () => false,
    classify = true,
    networks = classify ? trainedNetworks() : null
}) => {
    const jobs = createJobQueue();
    let detector = null;
    let totalPower = 0;
    let ticks = 0;

    const onPower = (power) => {
        totalPower += power;
        ticks++;
    };

    /** Ends the sound under way, so that it is not joined to one after a pause. */
    const interrupt = () => detector?.interrupt();

    /** For the end of the stream: reports every event that is left, however long it takes. */
    const flush = () => {
        interrupt();
        jobs.advance(Infinity);
    };

    /** Takes a Float32Array of any length. */
    const push = (samples, sampleRate) => {
        if (!detector || detector.sampleRate !== sampleRate) {
            checkSampleRate(sampleRate);
            // A new rate means another microphone, so the room is learnt afresh.
            interrupt();
            const offsetSec = detector?.elapsedSec() ?? 0;
            detector = createDetector(sampleRate, offsetSec, {
                networks,
                jobs,
                onPower,
                onEvent,
                wantsClip
            });
        }
        detector.push(samples);
    };

    /** The mean level in dBFS since the last call, or null if no audio came. */
    const takeNoiseDb = () => {
        const level = ticks ? toDb(totalPower / ticks) : null;
        totalPower = 0;
        ticks = 0;
        return level;
    };

    return { push, interrupt, flush, takeNoiseDb };
};
