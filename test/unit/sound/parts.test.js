import fc from "fast-check";

import { range, sum } from "@/utils/numbers";
import { createBurstJoiner } from "@/utils/sound/bursts";
import { createJobQueue } from "@/utils/sound/jobs";
import { meanPower, toDb } from "@/utils/sound/level";
import { breathRhythm } from "@/utils/sound/rhythm";
import { createSampleRing } from "@/utils/sound/sampleRing";
import { spectrumAt } from "@/utils/sound/spectrum";

import { changeRate } from "../../../scripts/train/signal";

const tone = (hz, rate) =>
    Float32Array.from(range(0, rate), (i) => Math.sin((2 * Math.PI * hz * i) / rate));

test("the ring gives back the latest samples, however they were written", () => {
    fc.assert(
        fc.property(
            fc.array(fc.nat(16)),
            fc.nat(100),
            fc.nat(40),
            (sizes, from, count) => {
                const ring = createSampleRing(16);
                let written = 0;
                sizes.forEach((size) =>
                    ring.write(Float32Array.from(range(written, (written += size))))
                );
                const held = range(
                    Math.max(from, written - 16),
                    Math.min(from + count, written)
                );
                expect([...ring.copy(from, from + count)]).toEqual(held);
            }
        )
    );
});

test("stretches never overlap, last 1–36 s, and lose no burst of a second or more", () => {
    const runs = fc.array(fc.tuple(fc.nat(70), fc.nat(120)), {
        maxLength: 30,
        size: "max"
    });
    fc.assert(
        fc.property(runs, (pattern) => {
            const covered = [];
            const joiner = createBurstJoiner(({ startTick, powers }) => {
                expect(powers.length).toBeGreaterThanOrEqual(10);
                expect(powers.length).toBeLessThanOrEqual(360);
                expect(powers.some(Boolean)).toBe(true);
                covered.push(...range(startTick, startTick + powers.length));
            });
            let tick = 0;
            const needed = pattern.flatMap(([quiet, loud]) => {
                range(tick, (tick += quiet)).forEach(joiner.addQuiet);
                const burst = range(tick, (tick += loud));
                burst.forEach((at) => joiner.addLoud(at, 1));
                return loud >= 10 ? burst : [];
            });
            joiner.close();
            const ticks = new Set(covered);
            expect(ticks.size).toBe(covered.length);
            expect(needed.filter((at) => !ticks.has(at))).toEqual([]);
        })
    );
});

describe("breath rhythm", () => {
    const burstsAt = (seconds) =>
        range(0, 300).map((tick) =>
            Number(seconds.some((at) => tick >= 10 * at && tick < 10 * at + 3))
        );

    test.each([
        ["0.5 Hz", [0, 2, 4, 6, 8], 1],
        ["0.2 Hz", [0, 5, 10, 15], 1],
        ["a little uneven", [0, 3.5, 7.4, 10.8], 1],
        ["in and out", [0, 1.2, 4, 5.2, 8, 9.2], 1],
        ["too slow", [0, 5.5, 11, 16.5], 0],
        ["too fast", range(0, 30).map((i) => i / 2), 0],
        ["irregular", [0, 2, 7, 9.5, 14.5], 0],
        ["only two breaths", [0, 4], 0]
    ])("%s", (_, seconds, expected) => {
        expect(breathRhythm(burstsAt(seconds))).toBe(expected);
    });
});

test("resampling keeps a tone's pitch and level, and drops what would alias", () => {
    for (const rate of [8000, 44_100, 48_000]) {
        const { bins } = spectrumAt(changeRate(tone(1000, rate), rate, 16_000), 4000);
        expect(bins.indexOf(Math.max(...bins))).toBe(32);
        expect(sum(bins)).toBeCloseTo(0.5, 1);
    }
    expect(
        toDb(meanPower(changeRate(tone(14_000, 48_000), 48_000, 16_000)))
    ).toBeLessThan(-35);
});

describe("the job queue", () => {
    function* count(steps, log, name) {
        for (let step = 0; step < steps; step++) yield log.push(name);
    }

    test("does a few steps at a time, in order", () => {
        const [queue, log] = [createJobQueue(), []];
        queue.add(count(4, log, "a"));
        queue.advance(3);
        expect(log.join("")).toBe("aaa");
        queue.add(count(2, log, "b"));
        queue.advance(Infinity);
        expect(log.join("")).toBe("aaaabb");
    });

    test("keeps up when work comes twice as fast as planned", () => {
        const [queue, log] = [createJobQueue(), []];
        for (const tick of range(0, 2000)) {
            if (tick % 10 === 0) queue.add(count(60, log));
            queue.advance(3);
        }
        expect(200 - log.length / 60).toBeLessThan(6);
    });
});
