import { SOUND_TYPES } from "@/utils/model/night";
import { SECOND } from "@/utils/time/units";

/** Adds every event up, clipped or not, on top of a Session's `sounds` so far (or null). */
export const createSoundTotals = (before) => {
    const seconds = Object.fromEntries(
        SOUND_TYPES.map((type) => [type, before?.[`${type}Sec`] ?? 0])
    );
    let heardSec = before?.heardSec ?? 0;
    let snoreDbSeconds = (before?.snoreDb ?? 0) * seconds.snore;

    return {
        addAudio: (sec) => void (heardSec += sec),
        addEvent: ({ type, start, end, peakDb }) => {
            const sec = (end - start) / SECOND;
            seconds[type] += sec;
            if (type === "snore") snoreDbSeconds += peakDb * sec;
        },
        /** Null until there was audio: a dead microphone is not a quiet night. */
        read: () =>
            before || heardSec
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
