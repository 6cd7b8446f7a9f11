import { chronotypeOf } from "@/utils/energy/chronotype";
import { groupSleepDays } from "@/utils/sleep/sleepDays";

import { IN_NEW_YORK, minuteOf, sleepOn, sleepsFrom } from "../../support/sleeps";

const chronotype = (nights) => chronotypeOf(groupSleepDays(nights));
const inARow = (...times) => times.map((each, step) => sleepOn(`2027-01-1${step}`, each));

describe("chronotypeOf", () => {
    test.each([
        ["19:30-03:30", "23:30", "lark"],
        ["22:59-06:59", "02:59", "lark"],
        ["23:00-07:00", "03:00", "intermediate"],
        ["00:30-08:30", "04:30", "intermediate"],
        ["00:31-08:31", "04:31", "owl"],
        ["09:00-16:00", "12:30", "owl"]
    ])("%s has its midpoint at %s: %s", (times, midpoint, type) => {
        expect(chronotype(sleepsFrom("2027-01-10", 5, times))).toMatchObject({
            type,
            midpointMin: minuteOf(midpoint)
        });
    });

    test("needs five nights of three hours or more", () => {
        const four = sleepsFrom("2027-01-10", 4, "23:00-07:00");
        expect(chronotype([...four, sleepOn("2027-01-14", "04:00-06:59")])).toBeNull();
        expect(chronotype([...four, sleepOn("2027-01-14", "18:00-11:00")])).toBeNull();
        expect(chronotype([...four, sleepOn("2027-01-13", "13:00-17:00")])).toBeNull();
        expect(chronotype([...four, sleepOn("2027-01-14", "04:00-07:00")])).toEqual({
            type: "intermediate",
            midpointMin: 180,
            confidence: 5 / 14,
            nightsUsed: 5,
            updatedAt: "2027-01-14T07:00:00.000Z"
        });
    });

    test("confidence stops at 1", () => {
        expect(chronotype(sleepsFrom("2027-01-01", 20, "23:00-07:00"))).toMatchObject({
            confidence: 1,
            nightsUsed: 20
        });
    });

    test("the median holds across midnight", () => {
        const nights = inARow(
            "19:00-03:00",
            "19:30-03:30",
            "20:10-04:10",
            "20:30-04:30",
            "02:00-10:00"
        );
        expect(chronotype(nights)).toMatchObject({ type: "lark", midpointMin: 10 });
    });

    test("the median holds across 18:00", () => {
        const nights = inARow(
            "13:30-21:30",
            "13:40-21:40",
            "13:50-21:50",
            "14:04-22:04",
            "14:20-22:20",
            "14:30-22:30"
        );
        expect(chronotype(nights).midpointMin).toBe(minuteOf("17:57"));
    });

    test("the midpoint counts from falling asleep", () => {
        const nights = sleepsFrom("2027-01-10", 5, "23:00-07:00", {
            summary: { latencyMin: 40 }
        });
        expect(chronotype(nights).midpointMin).toBe(minuteOf("03:20"));
    });

    test.each([
        ["2027-03-28", "03:30"],
        ["2027-10-31", "02:30"]
    ])("23:00 to 07:00 over the clock change of %s is halved at %s", (date, midpoint) => {
        const either = inARow("20:00-04:00", "20:00-04:00", "02:00-10:00", "02:00-10:00");
        expect(chronotype([...either, sleepOn(date, "23:00-07:00")]).midpointMin).toBe(
            minuteOf(midpoint)
        );
    });

    test("a lark who flies west is still a lark", () => {
        const trip = [
            ...sleepsFrom("2027-01-10", 2, "22:00-06:00"),
            ...sleepsFrom("2027-01-12", 3, "22:00-06:00", IN_NEW_YORK)
        ];
        expect(chronotype(trip)).toMatchObject({ type: "lark", midpointMin: 120 });
    });
});
