import fc from "fast-check";
import { strToU8 } from "fflate";
import * as v from "valibot";

import { Settings } from "@/utils/model/settings";
import { readBlocks } from "@/utils/transfer/fileText";
import { importNights } from "@/utils/transfer/importNights";

import { makeSampleNights } from "../../../dev/sampleNights";
import { LONDON } from "../../support/seed";

export const NOW = Date.parse("2027-06-21T12:00:00Z");
export const unwatched = () => {};

/** Imports text or bytes into a phone in London, which is empty unless told otherwise. */
export const importFile = async (file, phone = {}, onProgress = unwatched) =>
    importNights(
        await readBlocks(typeof file === "string" ? strToU8(file) : file, unwatched),
        {
            nights: [],
            settings: v.parse(Settings, LONDON),
            zone: "Europe/London",
            now: NOW,
            ...phone
        },
        onProgress
    );

/** An old Sleep Cycle file of `[start, end, time in bed, notes]` rows. */
export const sleepCycleFile = (...rows) =>
    ["Start;End;Time in bed;Sleep Notes", ...rows.map((row) => row.join(";"))].join("\n");

/** A Plees Tracker file of `[start, stop, comment]` rows. */
export const pleesFile = (rows) =>
    ["sid,start,stop,comment", ...rows.map((row, sid) => [sid, ...row])].join("\r\n");

/** Each night as "start/end", in UTC and to the minute. */
export const spans = ({ nights }) =>
    nights.map(({ start, end }) => `${start.slice(0, 16)}/${end.slice(0, 16)}`);

export const reasons = ({ refused }) => refused.map(({ line, code }) => [line, code]);

export const anyZone = fc.constantFrom(
    "Europe/London",
    "America/New_York",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "UTC"
);

const anyWords = (maxLength) =>
    fc
        .string({ unit: fc.constantFrom(..."=+-@'\",;#\n\t aZ1ß寝😴"), maxLength })
        .map((text) => text.trim());

/** Tracked `{ night, epochs }` records with awkward notes and tags. */
export const anyRecords = fc
    .record({
        seed: fc.nat(),
        zone: anyZone,
        words: fc.array(
            fc.record({
                note: anyWords(30),
                tags: fc.uniqueArray(anyWords(8).filter(Boolean), { maxLength: 3 })
            }),
            { minLength: 1, maxLength: 6 }
        )
    })
    .map(({ seed, zone, words }) =>
        makeSampleNights({
            count: words.length,
            now: NOW,
            zone,
            place: LONDON,
            seed
        }).map(({ night, epochs }, index) => ({
            night: { ...night, ...words[index] },
            epochs
        }))
    );
