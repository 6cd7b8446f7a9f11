import fc from "fast-check";
import moment from "moment-timezone";

import { DAY, MINUTE, toIso } from "@/utils/time/units";

import {
    anyZone,
    importFile,
    pleesFile,
    reasons,
    sleepCycleFile,
    spans
} from "./support";

const NIGHT = ["2026-02-03T23:15/2026-02-04T07:05"];

test.each([
    ["2026/02/03 23:15", "2026/2/4 7:05"],
    ["2026-02-03T23:15:00.000Z", "2026-02-04T08:05:00+0100"],
    ["03.02.2026 23:15", "04.02.26 07.05"],
    ["03/02/2026 23:15", "04/02/2026 07:05"],
    ["2/3/26 11:15 PM", "2/4/26 7:05\u202fAM"],
    ["3-2-2026, 23:15:00", "4-2-2026, 7:05:00 a. m."],
    ["26-02-03 23:15:00", "26-02-04 07:05:00"],
    ["03-02-26 23:15", "04-02-26 07:05"],
    ["3-Feb-26 23:15", "Wednesday, February 4, 2026 at 7:05 am"],
    ["٢٠٢٦-٠٢-٠٣ ٢٣:١٥", "２０２６-０２-０４ ０７:０５"],
    ["46056.96875", "46057,2951388889"]
])("dates spelled %s and %s", async (...row) => {
    expect(spans(await importFile(sleepCycleFile(row)))).toEqual(NIGHT);
});

test.each(["2026-02-30 23:00", "2026-02-03 25:00", "2026-02-03", "23:15", "########"])(
    "%s is refused with its line",
    async (start) => {
        const { refused } = await importFile(sleepCycleFile([start, "2026-03-04 07:00"]));
        expect(refused).toEqual([
            { line: 2, code: "unreadableTime", details: { value: start } }
        ]);
    }
);

describe("day or month first", () => {
    const doubtful = ["03/02/2026 00:15", "03/02/2026 07:05"];

    test.each([
        ["13/02/2026", "2026-02-03"],
        ["02/13/2026", "2026-03-02"]
    ])("a later %s settles it", async (date, first) => {
        const file = sleepCycleFile(doubtful, [`${date} 01:00`, `${date} 08:00`]);
        expect(spans(await importFile(file))[0]).toBe(`${first}T00:15/${first}T07:05`);
    });

    test("so does a rounded Sleep as Android Id", async () => {
        const file = `Id,Tz,From,To\n1.77241E+12,Europe/London,${doubtful}`;
        expect(spans(await importFile(file))).toEqual([
            "2026-03-02T00:15/2026-03-02T07:05"
        ]);
    });

    test("with nothing to go on, the file is refused by name", async () => {
        await expect(importFile(sleepCycleFile(doubtful))).rejects.toMatchObject({
            code: "ambiguousDates",
            details: { line: 2, value: doubtful[0] }
        });
    });

    test("so is a file that has both", async () => {
        const file = sleepCycleFile(
            ["13/02/2026 01:00", "13/02/2026 08:00"],
            ["02/14/2026 01:00", "02/14/2026 08:00"]
        );
        await expect(importFile(file)).rejects.toMatchObject({ code: "mixedDates" });
    });
});

test("a stray quote does not swallow the records below it", async () => {
    const result = await importFile(
        sleepCycleFile(
            ["2026-02-01 23:00", "2026-02-02 07:00", "8:00", '"Good" day'],
            ["2026-02-02 23:00", "2026-02-03 07:00", "8:00", '"Unclosed'],
            ["2026-02-03 23:00", "2026-02-04 07:00", "8:00", ""],
            ["2026-02-04 23:00", "2026-02-05 07:0"]
        )
    );
    expect(result.nights).toHaveLength(3);
    expect(reasons(result)).toEqual([[5, "unreadableTime"]]);
});

const anySaving = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r", "\n\n"),
    top: fc.constantFrom("", "\uFEFF", "My sleep; 2026\n\n", "sep=;\n"),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    upper: fc.boolean(),
    wrap: fc.constantFrom("", '"', " "),
    pattern: fc.constantFrom("YYYY-MM-DD HH:mm:ss", "M/D/YY h:mm A", "DD/MM/YYYY HH:mm")
});

test("however a spreadsheet saves a file, it gives the same nights", async () => {
    const anyDays = fc.uniqueArray(fc.nat(700), { minLength: 1, maxLength: 8 });
    await fc.assert(
        fc.asyncProperty(anyDays, anyZone, anySaving, async (days, zone, saving) => {
            const { delimiter, newline, top, order, upper, wrap, pattern } = saving;
            const nights = days.map((day) => {
                const start = moment.tz("2025-01-01 22:10", zone).valueOf() + day * DAY;
                return [start, start + 530 * MINUTE];
            });
            const rows = nights.map((times) => [
                ...times.map((ms) => moment.tz(ms, zone).format(pattern)),
                "80%"
            ]);
            const text = [["Start", "End", "Sleep quality"], ...rows, ["", "", ""]]
                .map((row) => order.map((n) => wrap + row[n] + wrap).join(delimiter))
                .join(newline);

            const result = await importFile(top + (upper ? text.toUpperCase() : text), {
                zone
            });
            expect(result.refused).toEqual([]);
            expect(result.nights.map(({ start, end }) => [start, end])).toEqual(
                nights.map((times) => times.map(toIso))
            );
        })
    );
});

describe("a file that is not UTF-8", () => {
    const text = [
        "Start;End;Sleep Quality;City;Weather temperature (°C);Notes",
        "2026-02-01 23:00;2026-02-02 07:00;—;Köln;4;Read",
        "2026-02-02 23:00;2026-02-03 07:00;80%;;4;Read:Café noir"
    ].join("\r\n");
    const windows1252 = (words) => Buffer.from(words.replace("—", "\x97"), "latin1");

    test("costs only the records with garbled words, until it is saved as UTF-8", async () => {
        const { nights, refused } = await importFile(windows1252(text));
        expect(nights).toMatchObject([{ tags: ["Read"] }]);
        expect(refused).toEqual([
            { line: 3, code: "notUtf8", details: { value: "Caf\uFFFD noir" } }
        ]);
        expect(await importFile(text, { nights })).toMatchObject({
            nights: [{ tags: ["Read", "Café noir"] }],
            duplicates: 1
        });
    });

    test("quotes the garbled word of a note", async () => {
        const file = pleesFile([[1772579700000, 1772604300000, "Sehr müde heute"]]);
        expect((await importFile(windows1252(file))).refused).toEqual([
            { line: 2, code: "notUtf8", details: { value: "m\uFFFDde" } }
        ]);
    });

    test("is refused by name if it is UTF-16, in either byte order", async () => {
        const bytes = Buffer.from(`\uFEFF${text.replaceAll(";", "\t")}`, "utf16le");
        await expect(importFile(bytes)).rejects.toMatchObject({ code: "utf16" });
        await expect(importFile(bytes.swap16())).rejects.toMatchObject({ code: "utf16" });
    });
});
