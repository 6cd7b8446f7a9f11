import { mean, range } from "@/utils/numbers";
import { createMotionMeter } from "@/utils/sleep/motionMeter";
import { estimateStages } from "@/utils/sleep/stages";

import { runsOf } from "../../support/motion";
import { seededRandom } from "../../support/random";

const FLAT = [0, 0, -1];
const TILTED = [0.6, -0.48, 0.64];

const PHONES = [5, 50].flatMap((hertz) => [
    { hertz, noise: 0.0004, step: 0, gravity: FLAT },
    { hertz, noise: 0.003, step: 0.001, gravity: TILTED },
    { hertz, noise: 0.008, step: 0.004, gravity: FLAT },
    // So coarse that it mostly reads flat.
    { hertz, noise: 0.001, step: 1 / 64, gravity: TILTED }
]);

/** A score for each minute, in which the bed shakes for that many seconds. */
const scoresOf = ({ hertz, noise, step, gravity }, movingSeconds, shake = 0.08) => {
    const random = seededRandom(hertz);
    const hiss = () => 2 * noise * (random() + random() + random() - 1.5);
    const read = (value) => (step ? Math.round(value / step) * step : value);
    const meter = createMotionMeter();

    return movingSeconds.map((seconds, minute) => {
        for (let sample = 0; sample < 60 * hertz; sample++) {
            const time = sample / hertz;
            const sway = time < seconds ? shake * Math.sin(2 * Math.PI * 1.3 * time) : 0;
            const [x, y, z] = gravity.map((pull) =>
                read(pull + sway / Math.sqrt(3) + hiss())
            );
            meter.add(x, y, z, (minute * 60 + time) * 1000);
        }
        return meter.take();
    });
};

describe.each(PHONES)("at $hertz Hz, noise $noise g, steps of $step g", (phone) => {
    test("a phone at rest scores nothing", () => {
        expect(Math.max(...scoresOf(phone, Array(10).fill(0)))).toBeLessThan(0.02);
    });

    test("a twitch, a turn and a restless minute score as on any other phone", () => {
        const scores = scoresOf(phone, [0, 2, 6, 30, 60, 0]);
        [0, 0.08, 0.21, 0.68, 1, 0].forEach((expected, minute) =>
            expect(Math.abs(scores[minute] - expected)).toBeLessThan(0.02)
        );
    });

    test("a phone held from the first minute on is not taken for a noisy one", () => {
        expect(mean(scoresOf(phone, Array(3).fill(60), 0.2))).toBeGreaterThan(0.95);
    });
});

test("a noisy phone at 50 Hz gives the same stages as a quiet one at 5 Hz", () => {
    const sleep = runsOf([6, 40], [10, 6], [27, 0], [12, 6]);
    const { stages } = estimateStages(scoresOf(PHONES[6], sleep));
    expect(new Set(stages)).toEqual(new Set(["awake", "light", "deep"]));
    expect(stages).toEqual(estimateStages(scoresOf(PHONES[0], sleep)).stages);
});

test("a faint movement counts on a quiet phone, and is lost in a noisy one's noise", () => {
    expect(scoresOf(PHONES[0], [0, 30], 0.006)[1]).toBeGreaterThan(0.6);
    expect(scoresOf(PHONES[2], [0, 30], 0.006)[1]).toBe(0);
});

test("a minute with no samples, a few, or only broken ones is a gap", () => {
    const meter = createMotionMeter();
    expect(meter.take()).toBeNull();
    range(0, 15).forEach((sample) => meter.add(...FLAT, sample * 200));
    expect(meter.take()).toBeNull();
    range(0, 300).forEach((sample) => meter.add(NaN, 0, undefined, sample * 200));
    expect(meter.take()).toBeNull();
});
