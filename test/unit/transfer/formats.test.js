import fc from "fast-check";
import * as v from "valibot";

import { Night } from "@/utils/model/night";
import { groupSleepDays } from "@/utils/sleep/sleepDays";

import { anyZone, importFile, reasons, sleepCycleFile, spans } from "./support";

describe("Sleep as Android", () => {
    const record = (fields) => {
        const row = {
            Id: Date.parse("2026-05-11T22:41:17Z"),
            Tz: "Europe/London",
            From: "11. 05. 2026 23:41",
            To: "12. 05. 2026 6:41",
            Hours: "7.000",
            Comment: "",
            Snore: "-1",
            LenAdjust: "0",
            ...fields
        };
        const values = Object.values(row).map((cell) => `"${cell}"`);
        return `${Object.keys(row)},"23:46","Event"\n${values},"0.3","DEEP_START-1"\n`;
    };
    const nightOf = async (fields) => (await importFile(record(fields))).nights[0];

    test("a header per record and lines of noise levels are not records", async () => {
        const second = record({
            Id: 1,
            From: "13. 05. 2026 0:05",
            To: "13. 05. 2026 8:00"
        });
        const result = await importFile(`${record()},,,,,,,"301.5","88"\n${second}`);
        expect(result).toMatchObject({ source: "Sleep as Android", refused: [] });
        expect(spans(result)).toEqual([
            "2026-05-11T22:41/2026-05-12T05:41",
            "2026-05-12T23:05/2026-05-13T07:00"
        ]);
    });

    test("whatever its cells hold, a night is one that storage reads back", async () => {
        const anyFigure = fc.oneof(
            fc.double().map(String),
            fc.integer({ min: -999, max: 99_999 }),
            fc.stringMatching(/^[\d.,e()-]{0,6}$/)
        );
        const anyFields = fc.record({
            Tz: anyZone,
            Hours: anyFigure,
            Snore: anyFigure,
            LenAdjust: anyFigure,
            Comment: fc.stringMatching(/^(#?\w{0,45} ){0,60}$/, { size: "max" })
        });
        await fc.assert(
            fc.asyncProperty(anyFields, async (fields) => {
                const night = await nightOf(fields);
                expect(v.parse(Night, night)).toStrictEqual(night);
            })
        );
    });

    test("a comment becomes a note and tags", async () => {
        const Comment = 'Some #Alcohol, ""late"" \\n then cold #snore_2x #home';
        expect(await nightOf({ Comment })).toMatchObject({
            note: 'Some #Alcohol, "late"\nthen cold',
            tags: ["alcohol", "snore", "home"]
        });
    });

    test("what it measured is kept, and what it did not stays unknown", async () => {
        expect(await nightOf({ Snore: "95", LenAdjust: "-25" })).toMatchObject({
            reportedAsleepMin: 395,
            sounds: { snoreSec: 95, talkSec: null }
        });
        expect(await nightOf({ LenAdjust: "-1.0" })).toMatchObject({
            reportedAsleepMin: null,
            sounds: null
        });
    });

    test("a night abroad keeps its zone and is not scored against the sun at home", async () => {
        expect(await nightOf({ Tz: "Asia/Seoul", Id: "1.77851E+12" })).toMatchObject({
            start: "2026-05-11T14:41:00.000Z",
            zone: "Asia/Seoul",
            summary: { alignment: null }
        });
    });

    test("an unknown zone is worked out from an intact Id, and refused without", async () => {
        const Id = Date.parse("2026-05-11T18:11:40Z");
        expect(await nightOf({ Tz: "Nowhere/Else", Id })).toMatchObject({
            start: "2026-05-11T18:11:00.000Z",
            zone: "UTC+05:30"
        });
        const ruined = await importFile(
            record({ Tz: "Nowhere/Else", Id: "1.77852E+12" })
        );
        expect(reasons(ruined)).toEqual([[2, "unknownZone"]]);
    });

    test("a nap may end at an earlier clock time when the clocks go back", async () => {
        const nap = { Id: "", From: "25. 10. 2026 1:40", To: "25. 10. 2026 1:20" };
        expect(spans(await importFile(record({ ...nap, Hours: "0.670" })))).toEqual([
            "2026-10-25T00:40/2026-10-25T01:20"
        ]);
    });
});

describe("Sleep Cycle", () => {
    test("an imported night feeds the figures, and has no stages", async () => {
        const row = [
            "2026-01-09 22:30:10",
            "2026-01-10 06:30:10",
            "8:00",
            "Read:Late tea"
        ];
        const { nights } = await importFile(sleepCycleFile(row));
        expect(nights[0]).toMatchObject({
            origin: "imported",
            tags: ["Read", "Late tea"],
            summary: {
                staging: "none",
                stageMinutes: null,
                awakenings: null,
                alignment: 100
            }
        });
        expect(groupSleepDays(nights)[0].asleepMin).toBe(480);
    });

    test.each([
        "Start;End;Time in bed (seconds);Time asleep (seconds);Did snore;Snore time",
        "Went to bed;Woke up;Time in bed (seconds);Time asleep (seconds);Did snore;Snore time (seconds)"
    ])("newer columns: %s", async (header) => {
        const { nights } = await importFile(
            [
                header,
                "2026-01-09 23:00:00;2026-01-10 07:00:00;28800.0;25230.4;true;312.0",
                "2026-01-10 23:00:00;2026-01-11 07:00:00;28.800,0;25.230,4;TRUE;1,200",
                "2026-01-11 23:00:00;2026-01-12 07:00:00;0.0;0.0;false;0",
                "2026-01-12 23:00:00;2026-01-13 07:00:00;—;—;—;—",
                "2026-01-13 23:00:00;2026-01-14 07:00:00;28.800;25.230;true;1.200"
            ].join("\n")
        );
        expect(
            nights.map((n) => [
                n.summary.durationMin,
                n.reportedAsleepMin,
                n.sounds?.snoreSec
            ])
        ).toEqual([
            [480, 421, 312],
            [480, 421, 1200],
            [480, null, undefined],
            [480, null, undefined],
            [480, 421, 1200]
        ]);
    });

    test.each([
        ["forward", "2026-03-28 23:00:00", "2026-03-29 07:00:00", "7:00", 420],
        ["back", "2026-10-24 23:00:00", "2026-10-25 07:00:00", "9:00", 540],
        [
            "back, after bedtime",
            "2026-10-25 01:30:00",
            "2026-10-25 08:00:00",
            "7:30",
            450
        ],
        [
            "back, before bedtime",
            "2026-10-25 01:30:00",
            "2026-10-25 08:00:00",
            "6:30",
            390
        ]
    ])("the clocks go %s", async (_, start, end, inBed, minutes) => {
        const { nights } = await importFile(sleepCycleFile([start, end, inBed]));
        expect(nights[0].summary.durationMin).toBe(minutes);
    });
});

describe("Plees Tracker", () => {
    test("a comment may span lines, and later lines are still counted rightly", async () => {
        const result = await importFile(
            'sid,start,stop,rating,comment\r\n1,1768000000000,1768027000000,3,"Hot,\nthen cold"\r\n2,5,4,0,\r\n'
        );
        expect(result.nights).toMatchObject([
            { start: "2026-01-09T23:06:40.000Z", note: "Hot,\nthen cold" }
        ]);
        expect(reasons(result)).toEqual([[4, "endsFirst"]]);
    });

    test("the readable form keeps an offset that is not the phone's", async () => {
        const { nights } = await importFile(
            [
                "sid,start,stop,length,rating",
                "1,2026-07-01 23:10:00 +01:00,2026-07-02 07:00:00 +01:00,7:50:00,0",
                "2,2026-07-05 22:00:00 -04:00,2026-07-06 06:00:00 -04:00,8:00:00,0",
                "3,2026-12-01 23:00:00 Z,2026-12-02 07:00:00 Z,8:00:00,0"
            ].join("\n")
        );
        expect(nights.map(({ start, zone }) => [start, zone])).toEqual([
            ["2026-07-01T22:10:00.000Z", "Europe/London"],
            ["2026-07-06T02:00:00.000Z", "UTC-04:00"],
            ["2026-12-01T23:00:00.000Z", "Europe/London"]
        ]);
    });

    test.each([
        ["first", "sid,start,stop", "1,1772579700000,1772604300000"],
        [
            "newest, readable and compact",
            "sid,start,stop,length,rating,comment,wakes,health_connect_id,health_connect_version",
            "1,2026-03-03 23:15,2026-03-04 06:05,6:50,0,,2,,0"
        ]
    ])("its %s columns", async (_, ...lines) => {
        expect(spans(await importFile(lines.join("\r\n")))).toEqual([
            "2026-03-03T23:15/2026-03-04T06:05"
        ]);
    });

    test("times that a spreadsheet rounded are refused, not guessed", async () => {
        const result = await importFile(
            "sid,start,stop,rating\n1,1.768E+12,1.76803E+12,3"
        );
        expect(reasons(result)).toEqual([[2, "roundedTime"]]);
    });
});
