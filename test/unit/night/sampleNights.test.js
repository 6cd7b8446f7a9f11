import { exclusionOf } from "@/utils/sleep/sleepDays";
import { toMs } from "@/utils/time/units";

import { makeSampleNights } from "../../../dev/sampleNights";

const sample = (count, now) =>
    makeSampleNights({ count, now: toMs(now), zone: "UTC", place: null }).map(
        ({ night }) => night
    );

test.each([
    ["2027-01-11T03:00:00Z", "2027-01-10"],
    ["2027-01-11T22:00:00Z", "2027-01-11"]
])("at %s, three plain nights end on %s", (now, date) => {
    const nights = sample(3, now);
    expect(nights[0].end).toContain(date);
    expect(nights.map(exclusionOf)).toEqual([null, null, null]);
});

test("a larger set has every kind of sleep, and no two overlap", () => {
    const nights = sample(90, "2027-01-11T22:00:00Z");
    expect(
        nights.flatMap(({ kind, state, summary }) => [kind, state, summary.staging])
    ).toEqual(expect.arrayContaining(["nap", "aborted", "still", "staged"]));
    nights
        .slice(1)
        .forEach(({ end }, newer) => expect(end < nights[newer].start).toBe(true));
});
