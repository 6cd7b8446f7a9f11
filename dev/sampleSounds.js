import * as v from "valibot";

import { SoundLog } from "@/utils/model/clip";
import { withMark } from "@/utils/sound/clipLog";
import { SECOND, toMs } from "@/utils/time/units";

// How far into the night each episode begins.
const EPISODES = { snore: [0.12, 0.38, 0.74], talk: [0.57], noise: [0.9] };

/** Invented `{ type, start, end }` events that add up to a night's totals. */
export const sampleEvents = ({ start, end, sounds }) =>
    Object.entries(EPISODES)
        .flatMap(([type, shares]) =>
            shares.map((share) => {
                const at = Math.round(toMs(start) + share * (toMs(end) - toMs(start)));
                const length = (sounds[`${type}Sec`] * SECOND) / shares.length;
                return { type, start: at, end: at + length };
            })
        )
        .filter((event) => event.end > event.start)
        .sort((a, b) => a.start - b.start);

/** The log of those events, as it is left once a night's clips are gone. */
export const sampleSoundLog = (night) =>
    sampleEvents(night).reduce(withMark, v.parse(SoundLog, {}));
