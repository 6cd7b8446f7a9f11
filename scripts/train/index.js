import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { range } from "@/utils/numbers";
import { unpackNetwork } from "@/utils/sound/weights";

import { runCommand } from "../runCommand";
import { createChance } from "./chance";
import { creditsPage } from "./credits";
import { readClips, synthesiseClips } from "./dataset";
import { withVersions } from "./examples";
import { SHAPES, fitNetwork } from "./fit";
import { packNetwork } from "./pack";
import { dealFolds, describeVerdicts, judge } from "./validate";

const SEED = 1;
const NETWORKS = 4;
const FOLDS = 4;
const OUTPUT = join(__dirname, "../../assets/classifier");

const fitNetworks = (clips) =>
    range(0, NETWORKS).map((i) => {
        console.error(`Training network ${i + 1} of ${NETWORKS}`);
        const shape = SHAPES[i % SHAPES.length];
        return packNetwork(fitNetwork(shape, clips, createChance(SEED + 1 + i)));
    });

const crossValidate = (recorded, measured) => {
    const folds = dealFolds(recorded, FOLDS);
    const verdicts = range(0, FOLDS).flatMap((fold) => {
        console.error(`Fold ${fold + 1} of ${FOLDS}`);
        const isHeldOut = ({ group }) => folds.get(group) === fold;
        const packed = fitNetworks(measured.filter((clip) => !isHeldOut(clip)));
        return judge(packed.map(unpackNetwork), recorded.filter(isHeldOut));
    });
    console.log(describeVerdicts(verdicts));
};

const saveClassifier = (recorded, measured) => {
    writeFileSync(
        join(OUTPUT, "weights.json"),
        `${JSON.stringify(fitNetworks(measured))}\n`
    );
    writeFileSync(join(OUTPUT, "CREDITS.md"), creditsPage(recorded));
    console.log(`Wrote weights.json and CREDITS.md in ${OUTPUT}`);
};

const train = () => {
    const { values, positionals } = parseArgs({
        options: { validate: { type: "boolean" } },
        allowPositionals: true
    });
    if (positionals.length !== 1)
        throw new Error("usage: npm run train -- FOLDER [--validate]");
    const recorded = readClips(positionals[0]);
    console.error(`Augmenting and measuring ${recorded.length} clips`);
    const chance = createChance(SEED);
    const measure = (clips) => clips.map((clip) => withVersions(clip, chance));
    const measured = [...measure(recorded), ...measure(synthesiseClips(chance))];
    (values.validate ? crossValidate : saveClassifier)(recorded, measured);
};

runCommand(train);
