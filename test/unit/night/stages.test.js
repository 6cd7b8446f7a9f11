import fc from "fast-check";

import { estimateStages, summariseStages } from "@/utils/sleep/stages";

import { PLAIN_NIGHT, runsOf } from "../../support/motion";

const stagesOf = (...runs) => estimateStages(runsOf(...runs)).stages;
const stagingOf = (...runs) => estimateStages(runsOf(...runs)).staging;

describe("thresholds", () => {
    test.each([
        [0.36, "awake"],
        [0.35, "light"],
        [0.15, "light"],
        [0.1, "light"],
        [0.05, "light"]
    ])("a steady %s is %s", (motion, stage) => {
        expect(new Set(stagesOf([200, motion]))).toEqual(new Set([stage]));
    });

    test("one restless minute is averaged over five, and wakes nobody", () => {
        expect(stagesOf([30, 0.1], [1, 1], [30, 0.1])).not.toContain("awake");
    });

    test("deep begins once the average has been low for 20 minutes", () => {
        const stages = stagesOf([30, 0.3], [40, 0], [30, 0.3]);
        expect(stages.indexOf("deep")).toBe(34 + 19);
        expect(stages[70]).toBe("light");
    });

    test("REM is low motion after light sleep, from 90 minutes after onset", () => {
        const stages = stagesOf([20, 0.36], [80, 0.3], [40, 0], [30, 0.3]);
        expect(stages.indexOf("light")).toBe(20);
        expect(stages.indexOf("rem")).toBe(110);
        expect(stages.slice(122, 124)).toEqual(["rem", "deep"]);
    });

    test("a long stillness holds no REM, until late in the night", () => {
        expect(stagesOf([120, 0.2], [60, 0], [30, 0.2])).not.toContain("rem");
        expect(stagesOf([360, 0.2], [60, 0], [30, 0.2])).toContain("rem");
    });

    test("REM does not follow a waking", () => {
        const stages = stagesOf([120, 0.2], [10, 0.8], [40, 0], [30, 0.2]);
        const asleepAgain = stages.lastIndexOf("awake") + 1;
        expect(stages.slice(asleepAgain, asleepAgain + 10)).toEqual(
            runsOf([10, "light"])
        );
    });
});

describe("gaps", () => {
    test("a gap is neither still nor awake", () => {
        const stages = stagesOf([50, 0.2], [15, 0], [20, null], [15, 0], [50, 0.2]);
        expect(stages.slice(65, 85)).toEqual(Array(20).fill(null));
        expect(new Set(stages)).toEqual(new Set(["light", null]));
    });

    test("under 70% coverage there are no stages", () => {
        expect(stagingOf([70, 0.2], [30, null])).toBe("staged");
        expect(stagingOf([69, 0.2], [31, null])).toBe("sparse");
        expect(stagesOf([69, 0.2], [31, null])).toEqual(Array(100).fill(null));
        expect(estimateStages([])).toEqual({ staging: "sparse", stages: [] });
    });

    test("exactly the sensed minutes of a staged night have a stage", () => {
        const motion = fc.option(fc.double({ min: 0, max: 1, noNaN: true }), { freq: 8 });
        fc.assert(
            fc.property(fc.array(motion, { maxLength: 200, size: "max" }), (motions) => {
                const { staging, stages } = estimateStages(motions);
                expect(stages.map(Boolean)).toEqual(
                    motions.map((value) => staging === "staged" && value !== null)
                );
            })
        );
    });
});

describe("no movement sensed", () => {
    const snoozes = [
        [1, 0.9],
        [9, 0],
        [1, 0.9],
        [9, 0],
        [1, 0.9],
        [9, 0],
        [2, 0.9]
    ];

    test.each([
        ["never touched", [[480, 0]]],
        [
            "put down and picked up",
            [
                [3, 0.9],
                [474, 0.01],
                [3, 0.9]
            ]
        ],
        [
            "read on for most of an hour",
            [
                [20, 0.9],
                [4, 0],
                [25, 0.7],
                [430, 0]
            ]
        ],
        [
            "bumped twice",
            [
                [100, 0],
                [1, 0.9],
                [200, 0],
                [2, 0.6],
                [177, 0]
            ]
        ],
        [
            "shaken by its alarm",
            [
                [465, 0],
                [15, 1]
            ]
        ],
        ["snoozed three times", [[450, 0], ...snoozes]]
    ])("a phone on a nightstand, %s", (name, runs) => {
        expect(stagingOf(...runs)).toBe("still");
        expect(stagesOf(...runs).some(Boolean)).toBe(false);
    });

    test("a quiet sleeper and a restless one are both staged", () => {
        expect(estimateStages(PLAIN_NIGHT).staging).toBe("staged");
        expect(stagingOf([200, 0.3], [15, 0], [200, 0.3])).toBe("staged");
    });

    test("a single sleep cycle, still only in its middle, is staged", () => {
        expect(stagingOf([25, 0.4], [55, 0], [10, 0.2])).toBe("staged");
    });
});

describe("awakenings", () => {
    test.each([
        [
            "three awake minutes",
            1,
            [
                [9, "light"],
                [3, "awake"],
                [9, "light"]
            ]
        ],
        [
            "two awake minutes",
            0,
            [
                [9, "light"],
                [2, "awake"],
                [9, "light"]
            ]
        ],
        [
            "falling asleep",
            0,
            [
                [20, "awake"],
                [9, "light"]
            ]
        ],
        [
            "getting up",
            0,
            [
                [9, "light"],
                [20, "awake"],
                [2, null]
            ]
        ],
        [
            "a gap",
            0,
            [
                [9, "light"],
                [20, null],
                [9, "light"]
            ]
        ],
        [
            "a waking with a gap in it",
            1,
            [
                [9, "rem"],
                [4, "awake"],
                [1, null],
                [4, "awake"],
                [9, "deep"]
            ]
        ]
    ])("%s: %i", (name, awakenings, runs) => {
        expect(summariseStages(runsOf(...runs)).awakenings).toBe(awakenings);
    });

    test("a sleepless night has no onset", () => {
        expect(summariseStages(runsOf([60, "awake"]))).toEqual({
            stageMinutes: { awake: 60, light: 0, deep: 0, rem: 0 },
            latencyMin: null,
            awakenings: 0
        });
    });
});
