import fc from "fast-check";

import { createI18n } from "@/locales";
import { NOTE_MAX } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { finishNight } from "@/utils/sleep/finishNight";
import { exclusionOf } from "@/utils/sleep/sleepDays";
import { DAY, MINUTE } from "@/utils/time/units";
import { wordRefusal } from "@/utils/transfer/refusal";

import { NOW, importFile, pleesFile, reasons, sleepCycleFile } from "./support";

const NIGHT = ["2026-02-03 23:15:48", "2026-02-04 07:05:12"];
const LAST_WEEK = NOW - 7.5 * DAY;

test("each record is added, already there, or refused with its line and reason", async () => {
    const result = await importFile(
        sleepCycleFile(
            NIGHT,
            NIGHT,
            ["2026-02-05 23:00:00", "1969-12-31 18:59:59"],
            ["2026-02-06 23:00:00", "—"],
            ["1970-01-01 01:00:00", "2026-02-08 07:00:00"],
            ["2062-02-08 23:00:00", "2062-02-09 07:00:00"]
        )
    );
    expect([result.nights.length, result.duplicates]).toEqual([1, 1]);
    expect(result.refused.map((refusal) => wordRefusal(createI18n().t, refusal))).toEqual(
        [
            "Line 4: The end is not after the start.",
            "Line 5: The start or the end is missing.",
            "Line 6: “1970-01-01 01:00:00” is too long ago to be right.",
            "Line 7: It ends in the future."
        ]
    );
});

test("a false start and an over-long sleep come in, and stay out of averages", async () => {
    const { nights } = await importFile(
        sleepCycleFile(["2026-02-03 23:15:02", "2026-02-03 23:15:30"], NIGHT, [
            "2026-02-05 23:00:00",
            "2026-02-19 07:00:00"
        ])
    );
    expect(nights.map(exclusionOf)).toEqual(["short", null, "long"]);
});

describe("against the nights that are there", () => {
    const stored = async () => (await importFile(sleepCycleFile(NIGHT))).nights;

    test.each(["23:15", "23:16"])("the same night at %s adds nothing", async (time) => {
        const file = sleepCycleFile([`2026-02-03 ${time}`, "2026-02-04 07:05"]);
        const result = await importFile(file, { nights: await stored() });
        expect(result).toMatchObject({ nights: [], duplicates: 1, refused: [] });
    });

    test("nor does one whose times the user has since corrected", async () => {
        const { night } = finishNight({
            ...(await stored())[0],
            start: "2026-02-04T01:00:00Z"
        });
        const result = await importFile(sleepCycleFile(NIGHT), { nights: [night] });
        expect(result).toMatchObject({ nights: [], duplicates: 1 });
    });

    test("a night that two apps tracked is not counted twice", async () => {
        const file = sleepCycleFile(["2026-02-04 00:20", "2026-02-04 07:30"]);
        const result = await importFile(file, { nights: await stored() });
        expect(reasons(result)).toEqual([[2, "overlap"]]);
    });
});

test("a note that is too long is shortened, and the result says so", async () => {
    const result = await importFile(
        pleesFile([[LAST_WEEK, LAST_WEEK + 400 * MINUTE, "z".repeat(NOTE_MAX + 1)]])
    );
    expect([result.nights[0].note.length, result.shortened]).toEqual([NOTE_MAX, 1]);
});

test("one day holds at most 40 sleeps", async () => {
    const rows = range(0, 41).map((n) => [n, n + 1].map((m) => LAST_WEEK + m * MINUTE));
    expect(reasons(await importFile(pleesFile(rows)))).toEqual([[42, "crowded"]]);
});

test("any file accounts for every record, and adds nothing the second time", async () => {
    const anyTime = fc.oneof(
        { weight: 6, arbitrary: fc.nat(400).map((step) => LAST_WEEK + step * 470_000) },
        { weight: 1, arbitrary: fc.stringMatching(/^[\w :./+-]{0,20}$/) }
    );
    await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(anyTime, anyTime)), async (rows) => {
            const first = await importFile(pleesFile(rows));
            const second = await importFile(pleesFile(rows), { nights: first.nights });
            for (const { nights, duplicates, refused } of [first, second]) {
                expect(nights.length + duplicates + refused.length).toBe(rows.length);
            }
            expect(second.nights).toEqual([]);
        })
    );
});
