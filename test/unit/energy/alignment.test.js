import { alignmentOf } from "@/utils/energy/scores";
import { solarNightFor } from "@/utils/sun/solarNight";
import { HOUR, SECOND, toMs } from "@/utils/time/units";

import {
    IN_LONDON,
    IN_NEW_YORK,
    IN_OSLO,
    IN_SVALBARD,
    NOWHERE,
    sleepOn
} from "../../support/sleeps";

const IN_AKUREYRI = { lat: 65.68, lon: -18.09, zone: "Atlantic/Reykjavik" };
const IN_REYKJAVIK = { lat: 64.15, lon: -21.94, zone: "Atlantic/Reykjavik" };
const IN_KIRITIMATI = { lat: 1.87, lon: -157.43, zone: "Pacific/Kiritimati" };

const expectNear = (ms, iso) =>
    expect(Math.abs(ms - toMs(iso))).toBeLessThan(20 * SECOND);

// Expected values come from NOAA's solar position equations, solved apart from this code.
describe("alignment", () => {
    test.each([
        ["a bedtime before midnight", IN_LONDON, "2027-06-21", "22:00-06:00", 67],
        ["a bedtime after midnight", IN_LONDON, "2027-06-21", "00:30-08:30", 53],
        ["a day sleeper in summer", IN_LONDON, "2027-06-21", "09:00-16:00", 0],
        ["a day sleeper in winter", IN_LONDON, "2027-01-12", "06:00-14:00", 25],
        ["the clocks going forward", IN_LONDON, "2027-03-28", "23:00-09:00", 75],
        ["the clocks going back", IN_LONDON, "2027-10-31", "23:00-09:00", 81],
        ["Oslo in December", IN_OSLO, "2026-12-21", "23:00-07:00", 100],
        ["Oslo in June", IN_OSLO, "2027-06-21", "23:00-07:00", 40],
        ["a night abroad", IN_NEW_YORK, "2027-06-22", "21:00-04:00", 78],
        ["a sunset after midnight", IN_REYKJAVIK, "2027-06-21", "23:00-07:00", 11],
        ["a zone a day ahead of its sun", IN_KIRITIMATI, "2027-06-21", "23:00-08:00", 82]
    ])("%s", (_, place, date, times, expected) => {
        const night = sleepOn(date, times, place);
        expect(night.summary.alignment).toBe(expected);
        expect(night.solarNightFallback).toBe(false);
    });

    test.each([
        ["polar day", IN_SVALBARD, "2027-06-21", 75],
        ["polar night", IN_SVALBARD, "2026-12-21", 62],
        ["a sunrise within 2 h of sunset", IN_AKUREYRI, "2027-06-21", 78]
    ])("%s uses solar midnight ± 4 h", (_, place, date, expected) => {
        const night = sleepOn(date, "23:00-07:00", place);
        expect(night.summary.alignment).toBe(expected);
        expect(night.solarNightFallback).toBe(true);
        expect(toMs(night.solarNightEnd) - toMs(night.solarNightStart)).toBe(8 * HOUR);
    });

    test("time awake in bed is on both sides of the line", () => {
        const summary = { asleepMin: 300, awakenings: 2 };
        expect(sleepOn("2027-06-21", "22:00-06:00", { summary }).summary.alignment).toBe(
            67
        );
    });

    test("a short summer night caps the score", () => {
        expect(alignmentOf(sleepOn("2027-06-21", "23:00-07:00", IN_OSLO))).toEqual({
            score: 40,
            cap: 40,
            sharedMin: 190,
            solarMin: 190
        });
        expect(alignmentOf(sleepOn("2026-12-21", "23:00-07:00", IN_OSLO)).cap).toBe(100);
    });

    test("a night without a place has none", () => {
        expect(
            sleepOn("2027-06-21", "23:00-07:00", NOWHERE).summary.alignment
        ).toBeNull();
    });
});

describe("solarNightFor", () => {
    const between = (start, end) => solarNightFor(IN_LONDON, toMs(start), toMs(end));

    test("runs from two hours after sunset to sunrise", () => {
        const night = between("2027-06-20T22:00+01:00", "2027-06-21T06:00+01:00");
        expectNear(night.start, "2027-06-20T23:21:19+01:00");
        expectNear(night.end, "2027-06-21T04:43:02+01:00");
    });

    test("of two that a sleep touches, takes the one it overlaps most", () => {
        expectNear(
            between("2027-01-12T07:00Z", "2027-01-12T22:00Z").start,
            "2027-01-12T18:15:53Z"
        );
    });

    test("takes the nearest for a sleep that touches none", () => {
        const morning = between("2027-06-21T07:00+01:00", "2027-06-21T14:00+01:00");
        const evening = between("2027-06-20T16:00+01:00", "2027-06-20T22:00+01:00");
        expectNear(morning.end, "2027-06-21T04:43:02+01:00");
        expect(evening).toEqual(morning);
    });
});
