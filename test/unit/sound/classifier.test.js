import { statSync } from "node:fs";

import { range } from "@/utils/numbers";
import { likeliestType, scoreSound } from "@/utils/sound/classifier";
import { finish } from "@/utils/sound/jobs";
import { createTagger } from "@/utils/sound/tagger";
import { trainedNetworks } from "@/utils/sound/weights";

import {
    beep,
    fan,
    hiss,
    recording,
    repeated,
    snore,
    speech
} from "../../support/sounds";

const scoresOf = (samples) => finish(scoreSound(trainedNetworks(), samples, 16_000));

describe("the trained classifier", () => {
    test.each([
        ["a snore", "snore", snore()],
        ["syllables", "talk", speech(3)],
        ["an alarm clock", "noise", repeated(beep(0.2, 2000), 8, 0.4)],
        ["knocking", "noise", repeated(fan(0.05), 6, 0.3)],
        ["a running tap", "noise", hiss(4)],
        ["a fan", "noise", fan(4)]
    ])("takes %s for %s, near or far", (_, type, sound) => {
        for (const db of [-10, -40]) {
            const { samples } = recording(4, [{ atSec: 0, sound, db }]);
            expect(likeliestType(scoresOf(samples))).toBe(type);
        }
    });

    test("does not depend on the microphone's gain", () => {
        const { samples } = recording(3, [{ atSec: 1, sound: snore() }]);
        const louder = scoresOf(samples.map((sample) => 10 * sample));
        expect(scoresOf(samples)).toEqual(
            louder.map((score) => expect.closeTo(score, 1))
        );
    });

    test.each([0, 1, 500, 16_000])("calls %i samples of silence noise", (length) => {
        expect(likeliestType(scoresOf(new Float32Array(length)))).toBe("noise");
    });

    test("has weights of at most 100 KB", () => {
        const { size } = statSync(
            require.resolve("../../../assets/classifier/weights.json")
        );
        expect(size).toBeLessThanOrEqual(100_000);
    });
});

describe("the tagger", () => {
    /** A network that gives the same scores to every sound. */
    const saying = (scores) => {
        const [{ convolutions, head }] = trainedNetworks();
        return [
            {
                convolutions,
                head: { weights: head.weights.map(() => 0), biases: [...scores, 0] }
            }
        ];
    };
    const BREATHS = range(0, 300).map((tick) => Number(tick % 40 < 10));
    const DRONE = range(0, 300).map(() => 1);
    const audio = hiss(1);
    const job = (tag, powers, continues = false) =>
        tag({ startTick: 50, powers, continues }, () => audio);

    test("lets rhythm settle a doubt, but not overrule the spectrum", () => {
        const typeFor = (scores, powers) =>
            finish(job(createTagger(saying(scores), 16_000), powers));
        expect(typeFor([0, -5, 0.3], DRONE)).toBe("noise");
        expect(typeFor([0, -5, 0.3], BREATHS)).toBe("snore");
        expect(typeFor([0, -5, 2], BREATHS)).toBe("noise");
    });

    test("gives the short tail of an episode the episode's type, unheard", () => {
        const tag = createTagger(saying([0, 5, 0]), 16_000);
        finish(job(tag, DRONE));
        expect(job(tag, DRONE.slice(0, 12), true).next()).toEqual({
            done: true,
            value: "talk"
        });
    });

    test("checks steady snoring every two minutes, and at once when the beat goes", () => {
        const tag = createTagger(saying([5, 0, 0]), 16_000);
        const isHeard = (powers, part) => {
            const tagging = job(tag, powers, part > 0);
            const heard = !tagging.next().done;
            finish(tagging);
            return heard;
        };
        const parts = [...Array(6).fill(BREATHS), DRONE];
        expect(parts.map(isHeard)).toEqual([
            true,
            false,
            false,
            false,
            true,
            false,
            true
        ]);
    });
});
