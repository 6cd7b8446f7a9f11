import { readFileSync, statSync } from "node:fs";
import * as v from "valibot";

import { createI18n } from "@/locales";
import { Settings } from "@/utils/model/settings";
import { isZone } from "@/utils/time/zone";
import { checkSize } from "@/utils/transfer/fileSize";
import { readBlocks } from "@/utils/transfer/fileText";
import { importNights } from "@/utils/transfer/importNights";
import { Refusal, wordRefusal } from "@/utils/transfer/refusal";

const { t } = createI18n();
const unwatched = () => {};

const importFile = async (file, zone) => {
    checkSize(statSync(file).size);
    const phone = { nights: [], settings: v.parse(Settings, {}), zone, now: Infinity };
    const blocks = await readBlocks(readFileSync(file), unwatched);
    const { nights, duplicates, refused } = await importNights(blocks, phone, unwatched);
    return {
        nights: nights.map(({ start, end }) => ({ start, end })),
        duplicates,
        refused: refused.map((refusal) => wordRefusal(t, refusal))
    };
};

export const run = ([zone, ...files]) => {
    if (!isZone(zone)) throw new Error(`Unknown time zone "${zone}"`);
    const imports = files.map((file) =>
        importFile(file, zone).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
            throw new Error(`${file}: ${wordRefusal(t, error)}`);
        })
    );
    return Promise.all(imports);
};
