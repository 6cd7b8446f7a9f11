import { SECOND } from "@/utils/time/units";

// Buffers come unevenly, so the clock is believed only when it is further out than this.
const DRIFT = 2 * SECOND;
// Longer than the listener ever holds an event back.
const REMEMBERED_SEC = 180;

/** Turns seconds of audio into instants, however often the stream pauses. */
export const createStreamTimes = () => {
    const anchors = [];
    let totalSec = 0;

    const instantAt = (sec) => {
        let index = anchors.length - 1;
        while (index > 0 && anchors[index].sec > sec) index--;
        return Math.round(anchors[index].at + (sec - anchors[index].sec) * SECOND);
    };

    /** Counts a buffer of `seconds` that arrived at `now`. */
    const add = (seconds, now) => {
        const at = now - seconds * SECOND;
        if (!anchors.length || Math.abs(at - instantAt(totalSec)) > DRIFT) {
            anchors.push({ sec: totalSec, at });
            while (anchors[1]?.sec < totalSec - REMEMBERED_SEC) anchors.shift();
        }
        totalSec += seconds;
    };

    return { add, instantAt };
};
