import { exclusionOf, groupSleepDays } from "@/utils/sleep/sleepDays";
import { sleepTrend } from "@/utils/sleep/trend";
import { dateToDay, dayToDate } from "@/utils/time/calendar";

import { IN_NEW_YORK, minuteOf, sleepOn } from "../../support/sleeps";

const NAP = { kind: "nap" };
const datesOf = (days) => days.map(({ day }) => dayToDate(day));
const weekTo = (date, nights) => sleepTrend(groupSleepDays(nights), dateToDay(date), 7);

describe("groupSleepDays", () => {
    test.each([
        ["03:00-03:29", {}, "short"],
        ["03:00-03:30", {}, null],
        ["14:00-14:20", NAP, null],
        ["20:00-12:00", {}, null],
        ["20:00-12:01", {}, "long"],
        ["03:00-03:10", { state: "aborted" }, "aborted"]
    ])("%s %j is left out as: %s", (times, fields, reason) => {
        expect(exclusionOf(sleepOn("2027-01-12", times, fields))).toBe(reason);
    });

    test("two sleeps add up under the date of waking, and the longer is its night", () => {
        const night = sleepOn("2027-01-12", "23:00-04:00");
        const siesta = sleepOn("2027-01-12", "13:00-16:00");
        expect(groupSleepDays([siesta, night])).toEqual([
            {
                day: dateToDay("2027-01-12"),
                main: night,
                sleeps: [siesta, night],
                asleepMin: 480
            }
        ]);
    });

    test("a short nap does not stand in for an untracked night", () => {
        const naps = [
            sleepOn("2027-01-12", "14:00-15:30", NAP),
            sleepOn("2027-01-13", "09:00-14:00", NAP)
        ];
        expect(datesOf(groupSleepDays(naps))).toEqual(["2027-01-13"]);
    });

    test("the date of waking is read in the night's own zone", () => {
        const nights = [
            sleepOn("2027-01-14", "23:00-07:00"),
            sleepOn("2027-01-12", "14:00-21:00", IN_NEW_YORK)
        ];
        expect(datesOf(groupSleepDays(nights))).toEqual(["2027-01-12", "2027-01-14"]);
    });
});

describe("sleepTrend", () => {
    test("bedtimes either side of midnight average to midnight", () => {
        const nights = [
            sleepOn("2027-01-11", "23:30-07:30"),
            sleepOn("2027-01-12", "00:30-07:30")
        ];
        expect(weekTo("2027-01-12", nights)).toMatchObject({
            meanBedtimeMin: 0,
            meanDurationMin: 450
        });
    });

    test("takes today and the six dates before it, and no night that is left out", () => {
        const trend = weekTo("2027-01-12", [
            sleepOn("2027-01-05", "03:00-07:00"),
            sleepOn("2027-01-06", "23:00-07:00", { summary: { asleepMin: 440 } }),
            sleepOn("2027-01-08", "18:00-11:00"),
            sleepOn("2027-01-09", "01:00-01:20", { state: "aborted" }),
            sleepOn("2027-01-12", "22:00-04:00"),
            sleepOn("2027-01-13", "03:00-07:00")
        ]);
        expect(datesOf(trend.days)).toEqual(["2027-01-06", "2027-01-12"]);
        expect(trend).toMatchObject({
            meanBedtimeMin: minuteOf("22:30"),
            meanDurationMin: 400
        });
    });

    test.each([
        ["2027-03-28", 420],
        ["2027-10-31", 540]
    ])("23:00 to 07:00 over the clock change of %s lasts %i min", (date, minutes) => {
        expect(weekTo(date, [sleepOn(date, "23:00-07:00")])).toMatchObject({
            meanBedtimeMin: minuteOf("23:00"),
            meanDurationMin: minutes
        });
    });

    test("on a trip, each bedtime is read on the clock where it happened", () => {
        const nights = [
            sleepOn("2027-01-11", "23:00-07:00"),
            sleepOn("2027-01-12", "22:00-06:00", IN_NEW_YORK)
        ];
        expect(weekTo("2027-01-12", nights).meanBedtimeMin).toBe(minuteOf("22:30"));
    });

    test("has no means without nights, and no bedtime for opposite ones", () => {
        expect(weekTo("2027-01-12", [])).toEqual({
            days: [],
            meanBedtimeMin: null,
            meanDurationMin: null
        });
        const shifts = [
            sleepOn("2027-01-11", "22:00-06:00"),
            sleepOn("2027-01-12", "10:00-18:00")
        ];
        expect(weekTo("2027-01-12", shifts).meanBedtimeMin).toBeNull();
    });
});

test("records that overlap count each minute once", () => {
    const sleeps = ["23:05-07:10", "02:00-03:00", "23:00-07:00", "14:00-15:00"].map(
        (times) => sleepOn("2027-01-10", times)
    );
    expect(groupSleepDays(sleeps)).toMatchObject([{ asleepMin: 490 + 60 }]);
});
