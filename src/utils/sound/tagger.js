import { SOUND_TYPES } from "@/utils/model/night";
import { mean } from "@/utils/numbers";

import { likeliestType, scoreSound } from "./classifier";
import { TICKS_PER_SEC } from "./level";
import { breathRhythm } from "./rhythm";

const EXCERPT_TICKS = 4 * TICKS_PER_SEC;
// Quiet on either side shows the classifier how a sound starts and ends.
const MARGIN_TICKS = 0.5 * TICKS_PER_SEC;
const SNORE = SOUND_TYPES.indexOf("snore");
// Log-odds for a perfect rhythm: enough to settle a doubt, not to overrule the spectrum.
const RHYTHM_EVIDENCE = 1;
const STEADY_RHYTHM = 0.5;
const MOST_PARTS_UNHEARD = 3;

/** The `[from, to]` ticks of up to `count` excerpts, each around the loudest tick left. */
const loudestExcerpts = (powers, count) => {
    const left = [...powers];
    const last = powers.length + MARGIN_TICKS;
    const excerpts = [];
    while (excerpts.length < count && left.some(Boolean)) {
        const centred = left.indexOf(Math.max(...left)) - EXCERPT_TICKS / 2;
        const from = Math.max(-MARGIN_TICKS, Math.min(centred, last - EXCERPT_TICKS));
        const to = Math.min(from + EXCERPT_TICKS, last);
        excerpts.push([from, to]);
        left.fill(0, Math.max(0, from - MARGIN_TICKS), to + MARGIN_TICKS);
    }
    return excerpts;
};

/**
 * Returns `(stretch, copyTicks)`, which takes the audio that it needs at once and gives a
 * job that names the stretch's type. Jobs must run in the order they were made.
 */
export const createTagger = (networks, sampleRate) => {
    let lastType = null;
    let unheard = 0;

    function* tag({ powers, continues }, excerpts) {
        // The last few seconds of an episode may hold only the end of a breath.
        if (continues && powers.length < EXCERPT_TICKS) return lastType;
        const rhythm = breathRhythm(powers);
        // Snoring that keeps its beat is only checked now and then, to save the battery.
        const stillSnoring = continues && lastType === "snore" && rhythm >= STEADY_RHYTHM;
        if (stillSnoring && unheard++ < MOST_PARTS_UNHEARD) return lastType;
        unheard = 0;

        const heard = [];
        let type;
        for (const samples of excerpts) {
            heard.push(yield* scoreSound(networks, samples, sampleRate));
            const scores = SOUND_TYPES.map((_, i) => mean(heard.map((own) => own[i])));
            scores[SNORE] += RHYTHM_EVIDENCE * rhythm;
            type = likeliestType(scores);
            // Only a new sound, or a change of type, needs a second opinion.
            if (continues && type === lastType) break;
        }
        lastType = type;
        return type;
    }

    return (stretch, copyTicks) =>
        tag(
            stretch,
            loudestExcerpts(stretch.powers, 2).map(([from, to]) =>
                copyTicks(stretch.startTick + from, stretch.startTick + to)
            )
        );
};
