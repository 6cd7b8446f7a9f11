import { likeliestType, scoreSound } from "@/utils/sound/classifier";
import { finish } from "@/utils/sound/jobs";
import { trainedNetworks } from "@/utils/sound/weights";

import { readWav } from "./readWav";

export const run = (files) =>
    files.map((file) => {
        const { samples, sampleRate } = readWav(file);
        return likeliestType(finish(scoreSound(trainedNetworks(), samples, sampleRate)));
    });
