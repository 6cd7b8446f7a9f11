import fc from "fast-check";
import { strFromU8 } from "fflate";
import Papa from "papaparse";

import { Night, NightSummary, Sounds } from "@/utils/model/night";
import { finishNight } from "@/utils/sleep/finishNight";
import { writeCsv } from "@/utils/transfer/formats/eastsill";
import { COLUMNS } from "@/utils/transfer/formats/eastsillColumns";

import { anyRecords, importFile, unwatched } from "./support";

const nightWith = (fields) =>
    finishNight({
        id: "night-1",
        origin: "manual",
        state: "done",
        start: "2027-03-27T22:10:00.000Z",
        end: "2027-03-28T05:40:00.000Z",
        zone: "Europe/Berlin",
        lat: 52.52,
        lon: 13.41,
        ...fields
    }).night;

const exported = async (...nights) => strFromU8(await writeCsv(nights, unwatched));
const rowOf = async (night) =>
    Papa.parse(await exported(night), { header: true, delimiter: ",", newline: "\r\n" })
        .data[0];

test("a row has local times with their offset, durations and scores, but no place", async () => {
    const night = nightWith({ reportedAsleepMin: 420 });
    expect(await rowOf(night)).toMatchObject({
        Date: "2027-03-28",
        Bedtime: "2027-03-27 23:10:00 +01:00",
        "Wake time": "2027-03-28 07:40:00 +02:00",
        "Time in bed (min)": "450",
        "Time asleep (min)": "420",
        Awakenings: "",
        "Alignment (0-100)": String(night.summary.alignment)
    });
    expect(await exported(night)).not.toMatch(/52\.52|13\.41/);
});

test.each(["=SUM(A1:A9)", "+44 20", "-2+3", "@home", "\t=1+1", "=1\n=2"])(
    "%j stays text as a note and as a tag",
    async (text) => {
        const row = await rowOf(nightWith({ note: text, tags: [text.trim()] }));
        expect(row.Note).toBe(`'${text.trim()}`);
        expect(row.Tags).toMatch(/^['"]/);
    }
);

test("every field of a night has a column, except its coordinates", () => {
    const fields = [Night, NightSummary, Sounds].flatMap(({ entries }) =>
        Object.keys(entries)
    );
    const written = COLUMNS.flatMap(({ field, group }) => [field, group]);
    // "Time asleep" holds whichever of the two figures a night has.
    written.push("reportedAsleepMin");
    expect(fields.filter((field) => !written.includes(field))).toEqual([
        "lat",
        "lon",
        "sessionId"
    ]);
});

test("an export imports again with every field, to the second", async () => {
    const comparable = ({ lat, lon, ...night }) =>
        JSON.parse(JSON.stringify(night).replace(/\.\d{3}Z/g, "Z"));
    const others = [
        nightWith({
            origin: "imported",
            reportedAsleepMin: 400,
            sounds: { snoreSec: 0 }
        }),
        nightWith({ id: "cut", state: "aborted", start: "2027-03-28T05:40:00.000Z" })
    ];
    await fc.assert(
        fc.asyncProperty(anyRecords, async (records) => {
            const nights = [...records.map(({ night }) => night), ...others];
            const file = await writeCsv(nights, unwatched);
            const result = await importFile(file);
            expect(result.nights.map(comparable)).toEqual(nights.map(comparable));
            expect((await importFile(file, { nights })).duplicates).toBe(nights.length);
        }),
        { numRuns: 40 }
    );
});

test("a note that was stored garbled does not cost its night", async () => {
    const file = await exported(nightWith({ note: "Caf\uFFFD" }));
    expect((await importFile(file)).nights).toMatchObject([{ note: "Caf?" }]);
});

test("times edited in the spreadsheet are scored afresh, and the result says so", async () => {
    const night = nightWith({ reportedAsleepMin: 420 });
    const file = (await exported(night)).replace("07:40:00", "05:40:00");
    expect(await importFile(file)).toMatchObject({
        nights: [
            { reportedAsleepMin: null, summary: { durationMin: 330, recovery: 69 } }
        ],
        stripped: 1
    });
});

test("a row keeps its figures when its time in bed is left out", async () => {
    const night = nightWith({ reportedAsleepMin: 420 });
    const file = (await exported(night)).replace(",450,", ",,");
    expect(await importFile(file)).toMatchObject({
        nights: [{ reportedAsleepMin: 420, summary: night.summary }],
        stripped: 0
    });
});

test("scores whose columns were deleted come back from the other figures", async () => {
    const summariesOf = (nights) => nights.map(({ summary }) => summary);
    await fc.assert(
        fc.asyncProperty(anyRecords, async (records) => {
            const nights = records.map(({ night }) => night);
            const rows = await Promise.all(nights.map(rowOf));
            const columns = Object.keys(rows[0]).filter(
                (title) => !title.endsWith("(0-100)")
            );
            const result = await importFile(Papa.unparse(rows, { columns }));
            expect(summariesOf(result.nights)).toEqual(summariesOf(nights));
        }),
        { numRuns: 20 }
    );
});

test.each(['"27,000"', "27.000", "27 000", "27000.0"])(
    "seconds may be written %s",
    async (cell) => {
        const night = nightWith({ sounds: { heardSec: 27_000, snoreSec: 0 } });
        const file = (await exported(night)).replace("27000", cell);
        expect((await importFile(file)).nights).toMatchObject([{ sounds: night.sounds }]);
    }
);

test("a row moved as a whole is scored afresh", async () => {
    const file = (await exported(nightWith()))
        .replace("03-27 23:10:00", "03-28 09:10:00")
        .replace("07:40:00", "17:40:00");
    const [{ summary }] = (await importFile(file)).nights;
    expect(summary.durationMin).toBe(450);
    expect(summary.alignment).toBeNull();
});

test.each([
    ["manual", "dreamt", "badValue", "Source"],
    ["450", "#REF!", "badValue", "Time in bed (min)"],
    ["420", "7 h", "badValue", "Time asleep (min)"],
    ["600", "", "missingValue", "Snoring (s)"]
])("%s changed to %j is refused with its column", async (was, value, code, column) => {
    const night = nightWith({
        reportedAsleepMin: 420,
        sounds: { snoreSec: 600, talkSec: 5 }
    });
    const file = (await exported(night)).replace(`,${was},`, `,${value},`);
    expect((await importFile(file)).refused).toEqual([
        { line: 2, code, details: { column, value } }
    ]);
});
