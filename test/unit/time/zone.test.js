import fc from "fast-check";

import { dateToDay, dayToDate, weekdayOf } from "@/utils/time/calendar";
import { toIso } from "@/utils/time/units";
import {
    fixedZone,
    instantAt,
    instantsAt,
    isZone,
    localDay,
    localMinute
} from "@/utils/time/zone";

const at = (date, minute, zone) => toIso(instantAt(dateToDay(date), minute, zone));

test("a time that does not exist moves forward by the gap", () => {
    expect(at("2027-03-28", 150, "Europe/Oslo")).toBe("2027-03-28T01:30:00.000Z");
    expect(at("2027-10-03", 135, "Australia/Lord_Howe")).toBe("2027-10-02T15:45:00.000Z");
});

test("a time that comes twice is the first one", () => {
    expect(instantsAt(dateToDay("2027-10-31"), 150, "Europe/Oslo").map(toIso)).toEqual([
        "2027-10-31T00:30:00.000Z",
        "2027-10-31T01:30:00.000Z"
    ]);
    expect(at("2027-10-31", 150, "Europe/Oslo")).toBe("2027-10-31T00:30:00.000Z");
});

test("summer time still applies decades ahead", () => {
    expect(at("2055-07-01", 420, "Europe/London")).toBe("2055-07-01T06:00:00.000Z");
});

test("a fixed offset serves as a zone, and an unknown name is refused", () => {
    expect(at("2027-01-01", 0, fixedZone(-210))).toBe("2027-01-01T03:30:00.000Z");
    expect(isZone("Mars/Olympus")).toBe(false);
    expect(() => localDay(0, "Mars/Olympus")).toThrow('Unknown time zone "Mars/Olympus"');
});

test("dates, weekdays and clock times agree with Intl", () => {
    const zones = [
        "Europe/London",
        "Pacific/Chatham",
        "Pacific/Kiritimati",
        "America/St_Johns"
    ];
    const instants = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2025, 0) });
    fc.assert(
        fc.property(fc.constantFrom(...zones), instants, (timeZone, ms) => {
            const [date, time] = new Date(ms)
                .toLocaleString("sv", { timeZone })
                .split(" ");
            const [hour, minute] = time.split(":").map(Number);
            expect(dayToDate(localDay(ms, timeZone))).toBe(date);
            expect(localMinute(ms, timeZone)).toBe(hour * 60 + minute);
            expect(weekdayOf(dateToDay(date))).toBe(new Date(date).getUTCDay());
        })
    );
});
