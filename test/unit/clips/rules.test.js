import fc from "fast-check";
import * as v from "valibot";

import { SoundLog } from "@/utils/model/clip";
import { SOUND_TYPES } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { renderClip } from "@/utils/sound/clipAudio";
import { markedSpans, withMark } from "@/utils/sound/clipLog";
import { createClipPacer } from "@/utils/sound/clipPacing";
import { finish } from "@/utils/sound/jobs";
import { createSoundTotals } from "@/utils/sound/soundTotals";
import { createStreamTimes } from "@/utils/sound/streamTimes";
import { MINUTE, SECOND } from "@/utils/time/units";

const samplesOf = ({ bytes }) => new Int16Array(bytes.buffer, 44);
const render = (samples, sampleRate = 8000) =>
    finish(renderClip({ samples: Int16Array.from(samples), sampleRate }));

test("a faint clip is made loud, and a loud one never wraps round", () => {
    expect([...samplesOf(render([290, -145, 0]))]).toEqual([29000, -14500, 0]);
    fc.assert(
        fc.property(fc.int16Array({ maxLength: 100 }), (samples) =>
            samplesOf(render(samples)).every(
                (sample, i) =>
                    Math.sign(sample) === Math.sign(samples[i]) &&
                    Math.abs(sample) >= Math.abs(samples[i])
            )
        )
    );
});

test("a clip is at most 15 s, and its waveform shows where the sound is", () => {
    const clip = render(
        range(0, 2000).map((i) => (i < 750 ? 0 : 500)),
        100
    );

    expect(clip.durationSec).toBe(15);
    expect(clip.waveform).toEqual(range(0, 32).map((bar) => (bar < 16 ? 0 : 1)));
});

test("eight hours of snoring fit in 50 clips, and talk in between gets its own", () => {
    const isDue = createClipPacer();
    const part = (type, index) => ({
        type,
        start: index * 30 * SECOND,
        end: (index + 1) * 30 * SECOND
    });
    const due = range(0, 960).filter((index) =>
        isDue(part(index === 5 ? "talk" : "snore", index))
    );

    expect(due.slice(0, 4)).toEqual([0, 5, 20, 40]);
    expect(due).toHaveLength(49);
});

test("the marks are exactly the minutes that events touch, in any order", () => {
    const event = fc
        .tuple(
            fc.constantFrom(...SOUND_TYPES),
            fc.nat(60 * MINUTE),
            fc.integer({ min: SECOND, max: 3 * MINUTE })
        )
        .map(([type, start, length]) => ({ type, start, end: start + length }));
    const minutesOf = (spans) =>
        new Set(
            spans.flatMap(({ type, start, end }) =>
                range(0, 64)
                    .filter(
                        (minute) => start < (minute + 1) * MINUTE && end > minute * MINUTE
                    )
                    .map((minute) => `${type} ${minute}`)
            )
        );

    fc.assert(
        fc.property(fc.array(event), (events) => {
            const log = v.parse(SoundLog, events.reduce(withMark, v.parse(SoundLog, {})));
            expect(minutesOf(markedSpans(log))).toEqual(minutesOf(events));
        })
    );
});

test("audio keeps its time within 2 s across any pauses and clock changes", () => {
    const pause = fc.oneof(
        fc.constant(0),
        fc.nat(500),
        fc.integer({ min: -36e5, max: 36e5 })
    );
    fc.assert(
        fc.property(fc.array(pause, { maxLength: 100 }), (pauses) => {
            const times = createStreamTimes();
            let now = 1.8e12;
            const starts = pauses.map((ms) => {
                now += ms + 500;
                times.add(0.5, now);
                return now - 500;
            });
            return starts.every(
                (at, i) => Math.abs(times.instantAt(i / 2) - at) <= 2 * SECOND
            );
        })
    );
});

test("totals carry on from earlier in the night, with loudness weighted by time", () => {
    const totals = createSoundTotals({
        heardSec: 600,
        snoreSec: 90,
        talkSec: 4,
        noiseSec: 0,
        snoreDb: -40
    });
    totals.addAudio(60);
    totals.addEvent({ type: "snore", start: 0, end: 30 * SECOND, peakDb: -20 });

    expect(totals.read()).toEqual({
        heardSec: 660,
        snoreSec: 120,
        talkSec: 4,
        noiseSec: 0,
        snoreDb: -35
    });
});
