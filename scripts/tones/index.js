// Makes assets/tones. Run it with `npm run script -- scripts/tones/index.js`.
import { writeFileSync } from "node:fs";

import { TONE_IDS, WIND_DOWN_TONE } from "@/utils/model/alarm";
import { encodeWav } from "@/utils/sound/wav";

import { seededRandom } from "../../test/support/random";
import { mixdown } from "./mixdown";
import { SCORES } from "./scores";
import { SAMPLE_RATE } from "./voices";

const SEED = 621;
const ALARM_LEVEL_DB = -13;
const WIND_DOWN_LEVEL_DB = -24;

const writeTone = (id, levelDb) => {
    const samples = mixdown(SCORES[id](seededRandom(SEED)), levelDb);
    writeFileSync(`assets/tones/${id}.wav`, encodeWav(samples, SAMPLE_RATE));
};

TONE_IDS.forEach((id) => writeTone(id, ALARM_LEVEL_DB));
writeTone(WIND_DOWN_TONE, WIND_DOWN_LEVEL_DB);
