import * as v from "valibot";

import { between, flag, id, whole } from "./fields";
import { SOUND_TYPES } from "./night";

export const CLIP_MAX_SEC = 15;

/** A Clip as a row: id, time in milliseconds, type, seconds, peak dBFS, waveform. */
const PackedClip = v.tuple([
    id,
    whole(0),
    v.picklist(SOUND_TYPES),
    between(0, CLIP_MAX_SEC),
    v.number(),
    v.pipe(v.string(), v.digits())
]);

/** What was heard in one night. */
export const SoundLog = v.object({
    clips: v.optional(v.array(PackedClip), []),
    // A digit a minute, from `firstMinute` after 1970, with a bit for each type heard.
    marks: v.optional(v.pipe(v.string(), v.regex(/^[0-7]*$/)), ""),
    firstMinute: v.optional(whole(0), 0),
    // A clip could not be written.
    clipsLost: flag(false)
});
