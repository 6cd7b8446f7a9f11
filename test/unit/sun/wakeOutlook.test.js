import fc from "fast-check";
import * as v from "valibot";

import { Settings } from "@/utils/model/settings";
import { sunPath } from "@/utils/sun/sunPath";
import { limitsCross, suggestLimits } from "@/utils/sun/wakeLimits";
import {
    awkwardWake,
    isPolar,
    nextWake,
    wakeDays,
    wakeExtremes
} from "@/utils/sun/wakeOutlook";
import { dateToDay } from "@/utils/time/calendar";
import { DAY, MINUTE, toIso } from "@/utils/time/units";

const ZONE = "Europe/Oslo";
const NEW_YEAR = dateToDay("2027-01-01");
const oslo = (fields) => v.parse(Settings, { lat: 59.91, lon: 10.75, ...fields });

const yearsSpan = (settings) => {
    const { earliest, latest } = wakeExtremes(wakeDays(settings, NEW_YEAR, 365, ZONE));
    return [earliest.wakeMin, latest.wakeMin];
};

test("Oslo's year spans over five hours, and limits cut both ends", () => {
    const [earliest, latest] = yearsSpan(oslo());
    expect(latest - earliest).toBeGreaterThan(5 * 60);
    expect(yearsSpan(oslo({ sunriseOffsetMin: -30 }))).toEqual([
        earliest - 30,
        latest - 30
    ]);
    expect(yearsSpan(oslo({ wakeEarliestMin: 360, wakeLatestMin: 450 }))).toEqual([
        360, 450
    ]);
});

test("a wake time before midnight continues the curve below zero", () => {
    const [earliest] = yearsSpan(
        oslo({ lat: 69.65, lon: 18.96, sunriseOffsetMin: -120 })
    );
    expect(earliest).toBeLessThan(0);
});

test.each([
    ["2027-03-01", {}, undefined],
    ["2027-04-20", {}, "early"],
    ["2027-04-20", { wakeEarliestMin: 270 }, undefined],
    ["2027-11-20", { wakeEarliestMin: 360 }, "late"]
])("on %s with %j the coming month in Oslo is %s", (date, limits, kind) => {
    expect(awkwardWake(oslo(limits), dateToDay(date), ZONE)?.kind).toBe(kind);
});

test.each([
    [64.14, false],
    [66.2, true],
    [78.2, true],
    [-77.85, true]
])("latitude %d has days with no sunrise: %s", (lat, polar) => {
    expect(isPolar({ lat, lon: 15 }, NEW_YEAR, ZONE)).toBe(polar);
});

test("the next wake keeps to the repeat days", () => {
    const friday = Date.parse("2027-01-01T12:00:00Z");
    const dateFor = (sunriseRepeatDays) =>
        toIso(nextWake(oslo({ sunriseRepeatDays }), friday, ZONE).at).slice(0, 10);
    expect([[], [1], [5]].map(dateFor)).toEqual([
        "2027-01-02",
        "2027-01-04",
        "2027-01-08"
    ]);
});

test.each([
    [600, null],
    [null, 240],
    [null, null]
])("suggestions for limits %s and %s do not cross", (wakeEarliestMin, wakeLatestMin) => {
    expect(limitsCross(suggestLimits({ wakeEarliestMin, wakeLatestMin }))).toBe(false);
});

test("the sun's path holds the wake time, anywhere and however far off it is", () => {
    const whole = (min, max) => fc.integer({ min, max });
    fc.assert(
        fc.property(whole(-90, 90), whole(0, 365), whole(1, 4000), (lat, day, wait) => {
            const now = (NEW_YEAR + day) * DAY;
            const wakeAt = now + wait * MINUTE;
            const { from, to, low, high, heightAt } = sunPath(
                { lat, lon: 10 },
                now,
                wakeAt,
                ZONE
            );
            return (
                from < wakeAt &&
                wakeAt < to &&
                low < high &&
                Number.isFinite(heightAt(wakeAt))
            );
        })
    );
});
