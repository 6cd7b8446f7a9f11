import { strToU8 } from "fflate";
import * as v from "valibot";

import { Alarm } from "@/utils/model/alarm";
import { instant, orNull, zone } from "@/utils/model/fields";
import { Night } from "@/utils/model/night";
import { Settings } from "@/utils/model/settings";
import { PackedEpochs } from "@/utils/sleep/epochCodec";
import { toIso, toMs } from "@/utils/time/units";

import { Refusal } from "./refusal";
import { eachInSlices } from "./slices";

const FORMAT = "eastsill-backup";
const VERSION = 1;

const Backup = v.object({
    version: v.literal(VERSION),
    createdAt: instant,
    zone,
    settings: Settings,
    alarms: v.array(Alarm),
    nights: v.array(v.unknown())
});

const Entry = v.pipe(
    v.object({ night: Night, epochs: orNull(PackedEpochs) }),
    v.check(({ night }) => toMs(night.end) >= toMs(night.start))
);

const checked = (schema, value) => {
    const result = v.safeParse(schema, value, { abortEarly: true });
    if (!result.success) throw new Refusal("damagedBackup");
    return result.output;
};

const parseJson = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        throw new Refusal(text.includes(FORMAT) ? "damagedBackup" : "unknownFormat");
    }
};

/** One JSON file, with a line for each of the `{ night, epochs }` records. */
export const writeBackup = async (phone, records, onProgress) => {
    const head = JSON.stringify({
        format: FORMAT,
        version: VERSION,
        createdAt: toIso(phone.now),
        zone: phone.zone,
        settings: phone.settings,
        alarms: phone.alarms.map((alarm) => ({ ...alarm, notificationIds: [] }))
    });
    const lines = [];
    await eachInSlices(records, (entry) => lines.push(JSON.stringify(entry)), onProgress);
    return strToU8(`${head.slice(0, -1)},"nights":[\n${lines.join(",\n")}\n]}\n`);
};

export const isBackup = (blocks) =>
    /^\s*\{/.test(blocks.find((block) => block.trim()) ?? "");

/** Checks a backup whole. One bad value refuses it, so a restore is never partial. */
export const readBackup = async (blocks, onProgress) => {
    const file = parseJson(blocks.join(""));
    if (file.format !== FORMAT) throw new Refusal("unknownFormat");
    if (file.version > VERSION) {
        throw new Refusal("newerBackup", { version: Number(file.version) });
    }
    const { nights, ...backup } = checked(Backup, file);
    const records = [];
    await eachInSlices(
        nights,
        (entry) => records.push(checked(Entry, entry)),
        onProgress
    );
    return { ...backup, records };
};
