import { correctNight } from "@/utils/sleep/correctNight";
import { packMinutes } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";

import { PLAIN_NIGHT, runsOf } from "../../support/motion";
import { sleepOn } from "../../support/sleeps";

const sleep = (times, fields) => sleepOn("2027-02-05", times, fields);
const correct = (night, times, epochs = null) =>
    correctNight(night, sleepWindowOf(sleep(times)), epochs);

const tracked = (motions) => {
    const alarm = "2027-02-05T07:00:00Z";
    const fields = sleep("23:00-07:00", {
        origin: "tracked",
        firstRingAt: alarm,
        actualWake: alarm,
        sounds: { heardSec: 28_800, snoreSec: 600 }
    });
    const minutes = motions.map((motion) => ({ motion }));
    return finishNight(fields, packMinutes(fields.start, minutes));
};

describe("another app's night", () => {
    const imported = (snoreSec) =>
        sleep("23:00-07:00", {
            origin: "imported",
            reportedAsleepMin: 430,
            sounds: { snoreSec }
        });

    test.each(["22:00-07:00", "23:00-07:01", "20:00-12:00"])(
        "keeps its figures over %s",
        (times) => {
            expect(correct(imported(600), times)).toMatchObject({
                lost: [],
                night: { reportedAsleepMin: 430, sounds: { snoreSec: 600 } }
            });
        }
    );

    test.each(["23:01-07:00", "23:00-06:59", "00:00-09:00"])(
        "names those that cannot hold for %s",
        (times) => {
            expect(correct(imported(600), times)).toMatchObject({
                lost: ["asleep", "snoring"],
                night: { reportedAsleepMin: null, sounds: null }
            });
        }
    );

    test("stays free of snoring when it is cut", () => {
        expect(correct(imported(0), "01:00-06:00")).toMatchObject({
            lost: ["asleep"],
            night: { sounds: { snoreSec: 0 } }
        });
    });
});

describe("a tracked night without its epochs", () => {
    const { night, epochs } = tracked(PLAIN_NIGHT);

    test.each([
        ["23:00-08:00", []],
        ["22:00-07:30", ["latency"]]
    ])("grows to %s as it would with them", (times, lost) => {
        expect(correct(night, times)).toEqual({
            night: correct(night, times, epochs).night,
            epochs: null,
            lost
        });
    });

    test.each([
        ["cut", "00:00-07:00"],
        ["stretched to under 70% of data", "23:00-11:00"]
    ])("names its stages when %s, and keeps its sounds and wake quality", (_, times) => {
        expect(correct(night, times)).toMatchObject({
            lost: ["asleep", "stages", "awakenings", "latency"],
            night: {
                sounds: night.sounds,
                summary: { stageMinutes: null, wakeQuality: 70 }
            }
        });
        expect(correct(night, times, epochs).lost).toEqual([]);
    });

    test("still says that it lay on a nightstand", () => {
        expect(correct(tracked(runsOf([480, 0])).night, "00:00-07:00")).toMatchObject({
            lost: [],
            night: { summary: { staging: "still" } }
        });
    });
});
