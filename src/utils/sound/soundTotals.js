import { SECOND } from "@/utils/time/units";

/** Adds every event up, clipped or not, into a Session's `sounds`. */
export const createSoundTotals = () => {
    const seconds = { snore: 0, talk: 0, noise: 0 };
    let heardSec = 0;
    let snoreDbSeconds = 0;

    return {
        addAudio: (sec) => void (heardSec += sec),
        addEvent: ({ type, start, end, peakDb }) => {
            const sec = (end - start) / SECOND;
            seconds[type] += sec;
            if (type === "snore") snoreDbSeconds += peakDb * sec;
        },
        /** Null until there was audio: a dead microphone is not a quiet night. */
        read: () =>
            heardSec
                ? {
                      heardSec: Math.round(heardSec),
                      snoreSec: Math.round(seconds.snore),
                      talkSec: Math.round(seconds.talk),
                      noiseSec: Math.round(seconds.noise),
                      snoreDb: seconds.snore
                          ? Math.round(snoreDbSeconds / seconds.snore)
                          : null
                  }
                : null
    };
};
