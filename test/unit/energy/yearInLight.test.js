import { monthsOfYear, yearInLight } from "@/utils/energy/yearInLight";
import { groupSleepDays } from "@/utils/sleep/sleepDays";
import { dateToDay, dayToDate } from "@/utils/time/calendar";

import {
    IN_LONDON,
    IN_NEW_YORK,
    IN_SVALBARD,
    NOWHERE,
    sleepOn
} from "../../support/sleeps";

const MIDSUMMER = dateToDay("2027-06-21");

const year = (nights, place = IN_LONDON) =>
    yearInLight(groupSleepDays(nights), {
        firstDay: dateToDay("2027-01-01"),
        lastDay: dateToDay("2027-12-31"),
        home: { place, zone: place?.zone ?? "UTC" }
    });
const darkOn = ({ darkness }, date) => {
    const { from, to } = darkness.find(({ day }) => day === dateToDay(date));
    return [Math.round(from), Math.round(to)];
};

describe("yearInLight", () => {
    test("a year is twelve whole months, ending with this one", () => {
        const months = monthsOfYear(dateToDay("2028-02-29"), 1).map(dayToDate);
        expect([months[0], months[11], months[12]]).toEqual([
            "2026-03-01",
            "2027-02-01",
            "2027-03-01"
        ]);
    });

    test("a night is a bar in the dark of its date of waking", () => {
        const drawn = year([
            sleepOn("2027-06-21", "23:00-07:00"),
            sleepOn("2026-06-21", "23:00-07:00")
        ]);
        expect(drawn.bars).toEqual([{ day: MIDSUMMER, from: -60, to: 420 }]);
        expect(darkOn(drawn, "2027-06-21")).toEqual([-159, 283]); // 21:21 to 04:43
    });

    test("a sleep through noon goes on in the next column", () => {
        expect(year([sleepOn("2027-06-21", "09:00-16:00")]).bars).toEqual([
            { day: MIDSUMMER, from: 540, to: 720 },
            { day: MIDSUMMER + 1, from: -720, to: -480 }
        ]);
    });

    test("a night abroad has that place's sun, on that place's clock", () => {
        const drawn = year([
            sleepOn("2027-06-21", "23:00-07:00"),
            sleepOn("2027-06-22", "23:00-07:00", IN_NEW_YORK)
        ]);
        expect(darkOn(drawn, "2027-06-21")).toEqual([-159, 283]);
        expect(darkOn(drawn, "2027-06-22")).toEqual([-209, 325]); // 20:31 to 05:25
    });

    test("polar day has no darkness, and polar night has nothing else", () => {
        const drawn = year([], IN_SVALBARD);
        const length = ([from, to]) => Math.round((to - from) / 60);
        expect(length(darkOn(drawn, "2027-06-21"))).toBe(0);
        expect(length(darkOn(drawn, "2027-12-21"))).toBe(24);
    });

    test("with no place there are bars and no sun", () => {
        const drawn = year([sleepOn("2027-06-21", "23:00-07:00", NOWHERE)], null);
        expect(drawn).toMatchObject({ nights: 1, darkness: [] });
    });
});
