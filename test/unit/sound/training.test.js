import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { SOUND_TYPES } from "@/utils/model/night";
import { range, sum } from "@/utils/numbers";
import { likeliestType, scoreSound } from "@/utils/sound/classifier";
import { INPUT_FEATURES } from "@/utils/sound/features";
import { finish } from "@/utils/sound/jobs";
import { embed, score } from "@/utils/sound/network";
import { unpackNetwork } from "@/utils/sound/weights";

import { createChance } from "../../../scripts/train/chance";
import { readClips } from "../../../scripts/train/dataset";
import { withVersions } from "../../../scripts/train/examples";
import { SHAPES, createNetwork, fitNetwork } from "../../../scripts/train/fit";
import { addGradients } from "../../../scripts/train/gradients";
import { packNetwork } from "../../../scripts/train/pack";
import { whiteNoise } from "../../../scripts/train/signal";
import { dealFolds, macroF1 } from "../../../scripts/train/validate";
import { hiss, snore, speech } from "../../support/sounds";

test("backpropagation agrees with nudging the weights", () => {
    const chance = createChance(1);
    const network = createNetwork(SHAPES[1], 4, chance);
    const input = whiteNoise(60 * INPUT_FEATURES, chance);
    const errors = whiteNoise(network.head.biases.length, chance);
    const forward = () => finish(embed(network.convolutions, input));
    const loss = () =>
        sum(score(network.head, forward().pooled).map((value, i) => value * errors[i]));

    addGradients(network, input, forward(), errors);
    for (const { weights, slopes } of [...network.convolutions, network.head]) {
        const steepest = slopes.weights.indexOf(Math.max(...slopes.weights));
        const before = loss();
        weights[steepest] += 1e-4;
        expect((loss() - before) / 1e-4 / slopes.weights[steepest]).toBeCloseTo(1, 1);
    }
});

test("a seed gives the same network again, and it has learnt even once packed", () => {
    const clips = [snore(), speech(1), hiss(1)].map((samples, i) => {
        const label = SOUND_TYPES[i];
        return { samples, label, subtype: label, group: label, versionCount: 4 };
    });
    const trained = (steps) => {
        const chance = createChance(1);
        return packNetwork(
            fitNetwork(
                SHAPES[0],
                clips.map((clip) => withVersions(clip, chance)),
                chance,
                steps
            )
        );
    };
    expect(trained(2)).toEqual(trained(2));
    const networks = [unpackNetwork(trained(50))];
    const types = clips.map(({ samples }) =>
        likeliestType(finish(scoreSound(networks, samples, 16_000)))
    );
    expect(types).toEqual(SOUND_TYPES);
});

test("every group has one fold, and the snorers are shared out evenly", () => {
    const clips = range(0, 60).map((i) => ({
        label: i % 4 ? "noise" : "snore",
        subtype: "any",
        group: `uploader ${i % 24}`
    }));
    const folds = dealFolds(clips, 3);
    expect(folds.size).toBe(24);
    expect(range(0, 6).map((i) => folds.get(`uploader ${4 * i}`))).toEqual([
        0, 1, 2, 0, 1, 2
    ]);
});

test("macro-F1 weighs the types alike, and counts an unheard clip as a miss", () => {
    const verdicts = [
        ["snore", "snore"],
        ["snore", null],
        ["talk", "talk"],
        ["noise", "talk"],
        ["noise", "noise"]
    ].map(([label, fan]) => ({ label, fan }));
    expect(macroF1(verdicts, "fan")).toBeCloseTo(2 / 3);
});

test.each([
    ["CC-BY-NC-3.0", "0.licence: must be CC0 or CC-BY"],
    ["CC0", "no clip is labelled talk"]
])("a list with only a %s snore is refused", (licence, reason) => {
    const folder = mkdtempSync(join(tmpdir(), "clips-"));
    const clip = {
        file: "a.wav",
        label: "snore",
        subtype: "snoring",
        group: "a",
        licence,
        credit: "A"
    };
    writeFileSync(join(folder, "clips.json"), JSON.stringify([clip]));
    expect(() => readClips(folder)).toThrow(reason);
    rmSync(folder, { recursive: true });
});
