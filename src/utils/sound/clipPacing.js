import { MINUTE } from "@/utils/time/units";

const EPISODE_PAUSE = MINUTE;
const CLIP_EVERY = 10 * MINUTE;

/**
 * Returns a function that is told of each event in turn, and says whether it gets a clip:
 * the first of an episode does, then one every 10 minutes. An episode is sound of one type
 * with no pause over a minute.
 */
export const createClipPacer = () => {
    const episodes = {};
    return ({ type, start, end }) => {
        const last = episodes[type];
        const goesOn = last && Math.abs(start - last.end) <= EPISODE_PAUSE;
        const isDue = !goesOn || start - last.clipAt >= CLIP_EVERY;
        episodes[type] = { end, clipAt: isDue ? start : last.clipAt };
        return isDue;
    };
};
