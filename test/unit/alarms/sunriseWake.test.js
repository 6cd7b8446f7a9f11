import fc from "fast-check";
import * as v from "valibot";

import { sunriseWake } from "@/utils/alarms/sunriseWake";
import { Settings } from "@/utils/model/settings";
import { range } from "@/utils/numbers";
import { sunDay } from "@/utils/sun/sunDay";
import { dateToDay } from "@/utils/time/calendar";
import { DAY, HOUR, MINUTE } from "@/utils/time/units";

import { short } from "../../support/alarms";
import { LONDON } from "../../support/seed";

const OSLO = { lat: 59.91, lon: 10.75 };
const TROMSO = { lat: 69.65, lon: 18.96 };

const wake = (settings, date, zone = "Europe/London") => {
    const found = sunriseWake(v.parse(Settings, settings), dateToDay(date), zone);
    return found && { ...found, at: short(found.at), sunrise: short(found.sunrise) };
};

test("the wake time is the sunrise to the nearest minute, plus the offset", () => {
    expect(wake({ ...LONDON, sunriseOffsetMin: -15 }, "2027-06-21")).toEqual({
        sunrise: "06-21 03:43",
        at: "06-21 03:28",
        noSunrise: false,
        limited: null,
        keptHomeTime: false
    });
});

test("there is none without a place", () => {
    expect(wake({}, "2027-06-21")).toBeNull();
});

test.each([
    ["2027-06-21", "06-21 04:00", "earliest"],
    ["2027-12-21", "12-21 06:30", "latest"],
    ["2027-03-28", "03-28 04:00", "earliest"]
])("limits hold the time after the offset, on %s", (date, at, limited) => {
    const settings = {
        ...OSLO,
        sunriseOffsetMin: -90,
        wakeEarliestMin: 360,
        wakeLatestMin: 450
    };
    expect(wake(settings, date, "Europe/Oslo")).toMatchObject({ at, limited });
});

test("never after wins if the limits cross", () => {
    const settings = { ...LONDON, wakeEarliestMin: 540, wakeLatestMin: 420 };
    expect(wake(settings, "2027-01-12").at).toBe("01-12 07:00");
});

test("a polar night keeps the clock time of the last sunrise, in any order of asking", () => {
    const [late, early] = ["2028-01-10", "2027-12-01"].map((date) =>
        wake(TROMSO, date, "Europe/Oslo")
    );
    expect([early.noSunrise, late.noSunrise]).toEqual([true, true]);
    expect(early.at).toMatch(/^12-01 10:/);
    expect(late.at).toBe(early.at.replace("12-01", "01-10"));
});

test("the quick search back finds what a day-by-day one does, or else 07:00", () => {
    const latitude = fc.oneof(
        fc.integer({ min: 6600, max: 9000 }),
        fc.integer({ min: 8900, max: 9000 })
    );
    const days = fc.integer({ min: 20820, max: 21600 });
    const searchesAgree = (hundredths, sign, day) => {
        const place = { lat: (sign * hundredths) / 100, lon: 0 };
        const back = range(0, 367).find((n) => sunDay(place, day - n, "UTC").sunrise);
        const expected =
            back === undefined
                ? day * DAY + 7 * HOUR
                : sunDay(place, day - back, "UTC").sunrise + back * DAY;
        const { at } = sunriseWake(v.parse(Settings, place), day, "UTC");
        expect(at).toBe(Math.round(expected / MINUTE) * MINUTE);
    };
    fc.assert(fc.property(latitude, fc.constantFrom(1, -1), days, searchesAgree), {
        numRuns: 300
    });
    expect(wake({ lat: 90, lon: 60 }, "2027-12-21").at).toBe("12-21 07:00");
});

test("a Londoner in New York keeps the home clock time until they answer", () => {
    expect(wake(LONDON, "2027-01-12").at).toBe("01-12 08:02");
    expect(wake(LONDON, "2027-01-12", "America/New_York")).toMatchObject({
        at: "01-12 13:02",
        keptHomeTime: true
    });
});

test("a place confirmed from another zone is followed at its real sunrise", () => {
    const confirmed = { ...LONDON, homeZone: "America/New_York" };
    expect(wake(confirmed, "2027-01-12", "America/New_York")).toMatchObject({
        at: "01-12 08:02",
        keptHomeTime: false
    });
});
