import fc from "fast-check";

import { sunAltitude } from "@/utils/sun/sunAltitude";
import { sunDay } from "@/utils/sun/sunDay";
import { dateToDay } from "@/utils/time/calendar";
import { localDay, localMinute } from "@/utils/time/zone";

const LONDON = { lat: 51.51, lon: -0.13 };
const MIDSUMMER = dateToDay("2027-06-21");

test("London's midsummer sun is up from 04:43 to 21:21, and reaches 62°", () => {
    const { sunrise, sunset, noon } = sunDay(LONDON, MIDSUMMER, "Europe/London");
    expect(localMinute(sunrise, "Europe/London")).toBe(4 * 60 + 43);
    expect(localMinute(sunset, "Europe/London")).toBe(21 * 60 + 21);
    expect(sunAltitude(LONDON, noon)).toBeCloseTo(90 - 51.51 + 23.44, 1);
});

test("a sunset after midnight belongs to the noon before it", () => {
    const zone = "Atlantic/Reykjavik";
    const { sunrise, sunset } = sunDay({ lat: 64.14, lon: -21.9 }, MIDSUMMER, zone);
    expect(localDay(sunrise, zone)).toBe(MIDSUMMER);
    expect(localDay(sunset, zone)).toBe(MIDSUMMER + 1);
});

test.each([
    ["Pacific/Kiritimati", 1.87, -157.43],
    ["Pacific/Apia", -13.83, -171.77],
    ["Pacific/Chatham", -43.95, -176.56]
])(
    "%s, across the date line from its longitude, keeps its own date",
    (zone, lat, lon) => {
        const days = Object.values(sunDay({ lat, lon }, MIDSUMMER, zone)).map((at) =>
            localDay(at, zone)
        );
        expect(days).toEqual([MIDSUMMER, MIDSUMMER, MIDSUMMER]);
    }
);

test.each(["2027-06-21", "2027-12-21"])(
    "Svalbard has no sunrise or sunset on %s",
    (date) => {
        const day = sunDay(
            { lat: 78.2, lon: 15.63 },
            dateToDay(date),
            "Arctic/Longyearbyen"
        );
        expect(day).toEqual({ sunrise: null, sunset: null, noon: expect.any(Number) });
    }
);

test("wherever the sun rises, it is at the horizon then, and noon follows", () => {
    const degrees = (max) =>
        fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
    const place = fc.record({ lat: degrees(90), lon: degrees(180) });
    fc.assert(
        fc.property(place, fc.integer({ min: 0, max: 3650 }), (where, later) => {
            const { sunrise, noon } = sunDay(where, MIDSUMMER + later, "UTC");
            return (
                sunrise === null ||
                (sunrise <= noon && Math.abs(sunAltitude(where, sunrise)) < 0.5)
            );
        }),
        { numRuns: 3000 }
    );
});
