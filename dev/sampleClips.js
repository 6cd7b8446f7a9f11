import { createClipKeeper } from "@/runtime/clipKeeper";
import { renderClip } from "@/utils/sound/clipAudio";
import { finish } from "@/utils/sound/jobs";
import { ANALYSIS_RATE } from "@/utils/sound/spectrum";
import { toInt16 } from "@/utils/sound/wav";

import { hiss, recording, repeated, snore, speech } from "../test/support/sounds";

const PEAK_DB = -35;

const SOUNDS = {
    snore: (variant) => repeated(snore(), 2 + (variant % 3), 3.8),
    talk: () => speech(4),
    noise: () => repeated(hiss(0.3), 3, 0.7)
};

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
