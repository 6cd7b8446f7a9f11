import { sleepRegularity } from "@/utils/energy/regularity";
import { sleepDebt } from "@/utils/energy/sleepDebt";
import { socialJetLag } from "@/utils/energy/socialJetLag";
import { groupSleepDays } from "@/utils/sleep/sleepDays";
import { dateToDay } from "@/utils/time/calendar";

import { IN_NEW_YORK, minuteOf, sleepOn, sleepsFrom } from "../../support/sleeps";

const MONDAY = "2027-01-11";
const SATURDAY = "2027-01-16";
const SUNDAY = dateToDay("2027-01-17");

const week = (workTimes, weekendTimes) => [
    ...sleepsFrom(MONDAY, 5, workTimes),
    ...sleepsFrom(SATURDAY, 2, weekendTimes)
];

describe("sleepDebt", () => {
    const debt = (nights, needMin = 480) =>
        sleepDebt(groupSleepDays(nights), SUNDAY, needMin)?.debtMin;

    test("an untracked night is not a night without sleep", () => {
        expect(debt(sleepsFrom(MONDAY, 3, "00:00-07:00"))).toBe(180);
        expect(debt([])).toBeUndefined();
    });

    test("naps and long nights pay it back, and nothing is banked", () => {
        const nap = sleepOn(MONDAY, "14:00-14:20", { kind: "nap" });
        expect(debt([...week("00:00-07:00", "00:00-09:00"), nap])).toBe(300 - 120 - 20);
        expect(debt(week("22:00-07:00", "22:00-07:00"))).toBe(0);
    });

    test("reaches back 14 days, against the person's own need", () => {
        expect(debt(sleepsFrom("2027-01-02", 3, "01:00-07:00"), 450)).toBe(90);
    });
});

describe("sleepRegularity", () => {
    const regularity = (nights, today = SUNDAY) =>
        sleepRegularity(groupSleepDays(nights), today);

    test.each(["23:00-07:00", "09:00-16:00"])("%s every day is 100", (times) => {
        expect(regularity(week(times, times))).toEqual({
            index: 100,
            mismatchMin: 0,
            pairs: 6
        });
    });

    test("a late weekend", () => {
        // Friday to Saturday differs for 2 h + 4 h of the 144 h compared.
        expect(regularity(week("23:00-07:00", "01:00-11:00"))).toEqual({
            index: 92,
            mismatchMin: 60,
            pairs: 6
        });
    });

    test("a nap differs from the day before and from the day after", () => {
        const nap = sleepOn("2027-01-13", "14:00-15:30", { kind: "nap" });
        expect(regularity([...week("23:00-07:00", "23:00-07:00"), nap]).mismatchMin).toBe(
            180 / 6
        );
    });

    test("an untracked date is not compared, and is not taken for a day awake", () => {
        const nights = [
            ...sleepsFrom("2027-01-04", 4, "23:00-07:00"),
            ...sleepsFrom(MONDAY, 3, "23:00-07:00")
        ];
        expect(regularity(nights)).toEqual({ index: 100, mismatchMin: 0, pairs: 5 });
        expect(regularity(nights.slice(1))).toEqual({
            index: null,
            mismatchMin: null,
            pairs: 4
        });
    });

    test("the body feels a trip and a clock change, though the clock times stay", () => {
        const trip = [
            ...sleepsFrom(MONDAY, 3, "23:00-07:00"),
            ...sleepsFrom("2027-01-14", 3, "23:00-07:00", IN_NEW_YORK)
        ];
        expect(regularity(trip)).toEqual({ index: 83, mismatchMin: 600 / 5, pairs: 5 });
        const spring = sleepsFrom("2027-03-25", 6, "23:00-07:00");
        expect(regularity(spring, dateToDay("2027-03-31")).mismatchMin).toBe(120 / 5);
    });

    test("worse than chance shows as 0", () => {
        const shifts = [1, 2, 3, 4, 5, 6].map((step) =>
            sleepOn(`2027-01-1${step}`, step % 2 ? "00:00-08:00" : "10:00-18:00")
        );
        expect(regularity(shifts)).toEqual({ index: 0, mismatchMin: 960, pairs: 5 });
    });
});

describe("socialJetLag", () => {
    const jetLag = (nights, freeDays = [0, 6]) =>
        socialJetLag(groupSleepDays(nights), SUNDAY, freeDays);

    test("is mid-sleep on free days less mid-sleep on workdays", () => {
        expect(jetLag(week("23:00-07:00", "01:00-10:00"))).toMatchObject({
            work: { meanMin: minuteOf("03:00") },
            free: { meanMin: minuteOf("05:30") },
            shiftMin: 150
        });
    });

    test("goes the short way round midnight, in either direction", () => {
        expect(jetLag(week("19:30-03:30", "20:30-04:30")).shiftMin).toBe(60);
        expect(jetLag(week("20:30-04:30", "19:30-03:30")).shiftMin).toBe(-60);
    });

    test("follows the person's own free days", () => {
        const nights = [
            ...sleepsFrom(MONDAY, 2, "01:00-09:00"),
            ...sleepsFrom("2027-01-13", 5, "23:00-07:00")
        ];
        expect(jetLag(nights, [1, 2]).shiftMin).toBe(120);
    });

    test("needs two nights of each kind", () => {
        expect(jetLag(sleepsFrom(MONDAY, 6, "23:00-07:00")).shiftMin).toBeNull();
        expect(jetLag(week("23:00-07:00", "23:00-07:00"), []).shiftMin).toBeNull();
    });
});
