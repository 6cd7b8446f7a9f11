import { recoveryCosts, wakeCosts } from "@/utils/energy/scores";

import { sleepOn } from "../../support/sleeps";

const nightWith = (fields) => sleepOn("2027-01-12", "22:00-08:00", fields);

describe("recovery", () => {
    test.each([
        [480, 0, 100],
        [570, 0, 100],
        [420, 2, 85], // 52.5 + 32
        [360, 5, 65], // 45 + 20
        [480, 10, 60],
        [480, 20, 60],
        [0, 20, 0]
    ])("%i min asleep with %i awakenings is %i", (asleepMin, awakenings, expected) => {
        expect(nightWith({ summary: { asleepMin, awakenings } }).summary.recovery).toBe(
            expected
        );
    });

    test("says what each part cost", () => {
        const night = nightWith({ summary: { asleepMin: 360, awakenings: 5 } });
        expect(recoveryCosts(night)).toEqual({ duration: 15, awakenings: 20 });
    });

    test("rests on time in bed alone where there are no stages", () => {
        expect(sleepOn("2027-01-12", "01:00-07:00").summary.recovery).toBe(75);
    });

    test("uses the time asleep that another app measured", () => {
        expect(
            nightWith({ origin: "imported", reportedAsleepMin: 240 }).summary.recovery
        ).toBe(50);
    });
});

describe("wake quality", () => {
    const woken = (snoozes, stageAtAlarm) =>
        nightWith({
            origin: "tracked",
            actualWake: "2027-01-12T08:00:00Z",
            snoozes,
            summary: { stageAtAlarm }
        });

    test.each([
        [0, "light", 100],
        [2, "rem", 60],
        [0, "deep", 70],
        [3, "deep", 10],
        [1, null, 80],
        [6, "deep", 0]
    ])("%i snoozes from stage %s is %i", (snoozes, stage, expected) => {
        expect(woken(snoozes, stage).summary.wakeQuality).toBe(expected);
    });

    test("the costs never add up to more than 100", () => {
        expect(wakeCosts(woken(2, "light"))).toEqual({ snoozes: 40, deep: 0 });
        expect(wakeCosts(woken(6, "deep"))).toEqual({ snoozes: 70, deep: 30 });
    });

    test("is absent for a missed alarm, and for a night added by hand", () => {
        const missed = nightWith({
            origin: "tracked",
            firstRingAt: "2027-01-12T07:00:00Z"
        });
        expect(missed.summary.wakeQuality).toBeNull();
        expect(nightWith({}).summary.wakeQuality).toBeNull();
    });
});
