import { createClipKeeper } from "@/runtime/clipKeeper";
import { renderClip } from "@/utils/sound/clipAudio";
import { finish } from "@/utils/sound/jobs";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";
import { toInt16 } from "@/utils/sound/wav";
import { SECOND, toMs } from "@/utils/time/units";

import { hiss, recording, repeated, snore, speech } from "../test/support/sounds";

const PEAK_DB = -35;

const SOUNDS = {
    snore: (variant) => repeated(snore(), 2 + (variant % 3), 3.8),
    talk: () => speech(4),
    noise: () => repeated(hiss(0.3), 3, 0.7)
};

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

/** Gives a night a mark and a synthesised clip for each event. */
export const addSampleClips = (app, nightId, events) => {
    const keeper = createClipKeeper(app, nightId);
    events.forEach((event, index) => {
        const sound = SOUNDS[event.type](index);
        const seconds = Math.ceil(sound.length / ANALYSIS_RATE) + 1;
        const { samples, sampleRate } = recording(seconds, [
            { atSec: 0.8, sound, db: PEAK_DB }
        ]);
        const clip = finish(renderClip({ samples: toInt16(samples), sampleRate }));
        keeper.mark(event);
        keeper.keep({ ...clip, type: event.type, at: event.start, peakDb: PEAK_DB });
    });
    return keeper.finished();
};
