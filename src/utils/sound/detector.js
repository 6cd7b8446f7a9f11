import { CLIP_MAX_SEC } from "@/utils/model/clip";

import { BREATH_TICKS, LONGEST_EVENT_TICKS, createBurstJoiner } from "./bursts";
import { createGate } from "./gate";
import { TICKS_PER_SEC, meanPower, toDb } from "./level";
import { createSampleRing } from "./sampleRing";
import { createTagger } from "./tagger";
import { toInt16 } from "./wav";

const LEAD_IN_TICKS = TICKS_PER_SEC;
const TAIL_TICKS = 0.5 * TICKS_PER_SEC;
const LONGEST_CLIP_TICKS = CLIP_MAX_SEC * TICKS_PER_SEC;
const HELD_TICKS = LONGEST_EVENT_TICKS + BREATH_TICKS + 3 * TICKS_PER_SEC;
const STEPS_PER_TICK = 7;
const CONVERTED_PER_STEP = 8000;

function* toClipSamples(samples) {
    const whole = new Int16Array(samples.length);
    for (let from = 0; from < samples.length; from += CONVERTED_PER_STEP) {
        whole.set(toInt16(samples.subarray(from, from + CONVERTED_PER_STEP)), from);
        yield;
    }
    return whole;
}

/**
 * Finds and names the events in a stream of one sample rate, which begins `offsetSec` into
 * the night. With no `networks` it only reports each tick's power.
 */
export const createDetector = (
    sampleRate,
    offsetSec,
    { networks, jobs, onPower, onEvent, wantsClip }
) => {
    const tickSize = Math.floor(sampleRate / TICKS_PER_SEC);
    const ring = createSampleRing((networks ? HELD_TICKS : 1) * tickSize);
    const gate = createGate(sampleRate, tickSize);
    const tag = createTagger(networks, sampleRate);
    let tick = 0;
    let filled = 0;

    const secondsAt = (ticks) => offsetSec + (ticks * tickSize) / sampleRate;
    const copyTicks = (from, to) => ring.copy(from * tickSize, to * tickSize);

    function* report({ startTick, powers }, tagging, clip) {
        const event = {
            type: yield* tagging,
            startSec: secondsAt(startTick),
            endSec: secondsAt(startTick + powers.length)
        };
        const audio = wantsClip(event)
            ? { ...clip, samples: yield* toClipSamples(clip.samples) }
            : null;
        onEvent({ ...event, peakDb: toDb(Math.max(...powers)), audio });
    }

    // The audio is copied now, because the ring moves on while the job waits its turn.
    const joiner = createBurstJoiner((stretch) => {
        const { startTick, powers } = stretch;
        const from = Math.max(0, startTick + powers.findIndex(Boolean) - LEAD_IN_TICKS);
        const to = Math.min(
            startTick + powers.length + TAIL_TICKS,
            from + LONGEST_CLIP_TICKS
        );
        const clip = {
            samples: copyTicks(from, to),
            sampleRate,
            startSec: secondsAt(from)
        };
        jobs.add(report(stretch, tag(stretch, copyTicks), clip));
    });

    const endTick = () => {
        const samples = ring.view(tick * tickSize, (tick + 1) * tickSize);
        const heard = gate(samples);
        if (heard) onPower(heard.power);
        if (networks && heard?.loud) joiner.addLoud(tick, meanPower(samples));
        else joiner.addQuiet(tick);
        tick++;
        filled = 0;
        jobs.advance(STEPS_PER_TICK);
    };

    const push = (samples) => {
        for (let from = 0; from < samples.length;) {
            const count = Math.min(tickSize - filled, samples.length - from);
            ring.write(
                count === samples.length ? samples : samples.subarray(from, from + count)
            );
            from += count;
            filled += count;
            if (filled === tickSize) endTick();
        }
    };

    return {
        sampleRate,
        push,
        interrupt: joiner.close,
        elapsedSec: () => secondsAt(tick + filled / tickSize)
    };
};
