import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

import { Refusal } from "@/utils/transfer/refusal";

import { sleepAsAndroidExport, streamedZip } from "../../support/exportFiles";
import { NOW, importFile, pleesFile } from "./support";

const HISTORY = { count: 300, now: NOW, zone: "Europe/London" };
const csv = strToU8(sleepAsAndroidExport(HISTORY));

/** A zip whose table of contents gives its one file another unpacked size. */
const zipClaiming = (size) => {
    const zip = zipSync({ "sleep-export.csv": csv }, { level: 0 });
    const entry = Buffer.from(zip).lastIndexOf("PK\x01\x02");
    new DataView(zip.buffer).setUint32(entry + 24, size, true);
    return zip;
};

test("a zip gives the same nights as the export inside it", async () => {
    const zip = zipSync({
        "prefs.xml": strToU8("<map/>"),
        "noise.csv": strToU8("a,b"),
        "backup/sleep-export.csv": csv,
        "__MACOSX/backup/._sleep-export.csv": strToU8("x")
    });
    const plain = await importFile(csv);
    expect(plain.nights).toHaveLength(HISTORY.count);
    expect(await importFile(zip)).toEqual(plain);
});

test("packed bytes that look like the end of an entry do not end it", async () => {
    const note = "PK\x07\x08 PK\x01\x02";
    const files = {
        "ältere.zip": zipSync({ "sleep-export.csv": csv }, { level: 0 }),
        "sleep-export.csv": strToU8(pleesFile([[NOW - 25_000_000, NOW, note]]))
    };
    const { nights } = await importFile(streamedZip(files, { level: 0 }));
    expect(nights.map((night) => night.note)).toEqual([note]);
});

test.each([
    ["before its bytes", (files) => zipSync(files, { level: 0 })],
    ["after its bytes", streamedZip]
])("no flipped bit alters a night in a zip with its checksum %s", async (_, pack) => {
    const file = strToU8(pleesFile([[NOW - 25_000_000, NOW, "Woke once"]]));
    const zip = pack({ "sleep-export.csv": file });
    const intact = await importFile(zip);
    expect(intact.nights).toHaveLength(1);
    await fc.assert(
        fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(7), async (at, bit) => {
            const damaged = Uint8Array.from(zip);
            damaged[at] ^= 1 << bit;
            const outcome = await importFile(damaged).catch((error) => error);
            expect([intact, expect.any(Refusal)]).toContainEqual(outcome);
        })
    );
});

test("progress rises in small steps to the end", async () => {
    const shares = [0];
    await importFile(csv, {}, (share) => shares.push(share));
    const steps = shares.slice(1).map((share, index) => share - shares[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.2);
    expect(shares.at(-1)).toBe(1);
});

test("notes of many lines and wide characters survive the cuts between slices", async () => {
    const note = "寝た, 😴\n".repeat(300).trim();
    const rows = Array.from({ length: 60 }, (_, n) => {
        const start = NOW - (n + 1) * 86_400_000;
        return [start, start + 25_000_000, `"${note}"`];
    });
    const { nights } = await importFile(pleesFile(rows));
    expect(nights.map((night) => night.note)).toEqual(rows.map(() => note));
});

test("passing over movement columns costs no comment a letter", async () => {
    const rows = Papa.parse(sleepAsAndroidExport({ ...HISTORY, count: 3 })).data;
    const pieces = ['"', "\n", "a", ...[...",;\t|"].map((mark) => `1${mark}`.repeat(20))];
    const anyComment = fc.string({ unit: fc.constantFrom(...pieces) });
    const anyWidth = fc.integer({ min: 14, max: 24 });
    const anySaving = fc.record({
        delimiter: fc.constantFrom(...",;\t|"),
        newline: fc.constantFrom("\n", "\r\n", "\r"),
        quotes: fc.boolean()
    });
    await fc.assert(
        fc.asyncProperty(
            anyComment,
            anyWidth,
            anySaving,
            async (comment, width, saving) => {
                const edited = rows.with(
                    1,
                    rows[1].slice(0, width).with(rows[0].indexOf("Comment"), comment)
                );
                const { nights } = await importFile(Papa.unparse(edited, saving));
                expect(nights.map(({ note }) => note)).toEqual([
                    comment.trim(),
                    "Woke once",
                    "Woke once"
                ]);
            }
        )
    );
});

test.each([
    ["tooLarge", "over 100 MB", () => new Uint8Array(100_000_001)],
    ["tooLarge", "over 100 MB unpacked", () => zipClaiming(100_000_001)],
    ["damagedZip", "larger than it claims", () => zipClaiming(1000)],
    ["damagedZip", "cut short", () => zipSync({ "a.csv": csv }).subarray(0, 9000)],
    ["noTable", "a workbook", () => zipSync({ "xl/workbook.xml": strToU8("<x/>") })],
    ["manyTables", "two tables", () => zipSync({ "a.csv": csv, "b.csv": csv })],
    ["tooManyRecords", "endless", () => `sid,start,stop\n${"1,2,3\n".repeat(50_001)}`],
    ["empty", "blank", () => "\n \n"],
    ["unknownFormat", "another table", () => "Start,End,Project\n2026-01-01 9:00,,x"],
    ["unknownFormat", "a picture", () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0xff)]
])("%s: a file that is %s", async (code, _, make) => {
    await expect(importFile(make())).rejects.toMatchObject({ code });
});
