import fc from "fast-check";

import { chronotypeOf } from "@/utils/energy/chronotype";
import { sleepRegularity } from "@/utils/energy/regularity";
import { scoreNight } from "@/utils/energy/scores";
import { sleepDebt } from "@/utils/energy/sleepDebt";
import { socialJetLag } from "@/utils/energy/socialJetLag";
import { yearInLight } from "@/utils/energy/yearInLight";
import { STAGES } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { groupSleepDays } from "@/utils/sleep/sleepDays";
import { sleepTrend } from "@/utils/sleep/trend";
import { dateToDay, wrapMinute } from "@/utils/time/calendar";
import { circularMean, circularMedian, clockDifference } from "@/utils/time/circular";
import { DAY, DAY_MIN, MINUTE, toIso, toMs } from "@/utils/time/units";

import { sleepOn } from "../../support/sleeps";

const FIRST = dateToDay("2027-03-20");
const TODAY = FIRST + 12;
const ZONES = ["Europe/London", "Pacific/Kiritimati", "America/Nuuk", "Asia/Kathmandu"];

const whole = (min, max) => fc.integer({ min, max });
const sleepAt = (startMin, lengthMin, fields) =>
    sleepOn("2027-03-20", "00:00-00:01", {
        start: toIso(FIRST * DAY + startMin * MINUTE),
        end: toIso(FIRST * DAY + (startMin + lengthMin) * MINUTE),
        ...fields
    });

const fields = fc.record({
    lat: whole(-90, 90),
    lon: whole(-180, 180),
    zone: fc.constantFrom(...ZONES),
    kind: fc.constantFrom("night", "night", "nap"),
    snoozes: whole(0, 12),
    actualWake: fc.constantFrom(null, "2027-03-20T07:00:00Z"),
    reportedAsleepMin: fc.option(whole(0, 2000)),
    summary: fc.record({
        asleepMin: fc.option(whole(0, 1200)),
        latencyMin: fc.option(whole(0, 300)),
        awakenings: fc.option(whole(0, 60)),
        stageAtAlarm: fc.constantFrom(null, ...STAGES)
    })
});
const nightWithin = (days) =>
    fc
        .tuple(whole(0, days * DAY_MIN), whole(0, 1200), fields)
        .map((args) => sleepAt(...args));
const history = fc.array(nightWithin(12), { maxLength: 40, size: "max" });

const expectWithin = (value, low, high) =>
    expect(
        value === null || (Number.isInteger(value) && value >= low && value <= high)
    ).toBe(true);

test("a night's scores are 0–100 or absent, anywhere and in any season", () => {
    fc.assert(
        fc.property(nightWithin(365), (night) => {
            Object.values(scoreNight(night)).forEach((score) =>
                expectWithin(score, 0, 100)
            );
        }),
        { numRuns: 500 }
    );
});

test("the figures of any history are in range or absent", () => {
    fc.assert(
        fc.property(history, (nights) => {
            const days = groupSleepDays(nights);
            expectWithin(sleepRegularity(days, TODAY).index, 0, 100);
            expectWithin(sleepDebt(days, TODAY, 480)?.debtMin ?? null, 0, 14 * 480);
            expectWithin(socialJetLag(days, TODAY, [0, 6]).shiftMin, -720, 720);
            expectWithin(sleepTrend(days, TODAY, 7).meanBedtimeMin, 0, DAY_MIN - 1);
            expectWithin(chronotypeOf(days)?.midpointMin ?? null, 0, DAY_MIN - 1);
            const home = { place: null, zone: "UTC" };
            const { bars, darkness } = yearInLight(days, {
                firstDay: FIRST,
                lastDay: TODAY,
                home
            });
            expect([...bars, ...darkness].every(({ from, to }) => from <= to)).toBe(true);
        })
    );
});

test("the order of the nights changes nothing", () => {
    fc.assert(
        fc.property(
            fc.uniqueArray(nightWithin(12), { selector: ({ start }) => start }),
            (nights) => {
                const summarise = (some) =>
                    groupSleepDays(some).map(({ day, main, asleepMin }) => [
                        day,
                        main.start,
                        asleepMin
                    ]);
                expect(summarise([...nights].reverse())).toEqual(summarise(nights));
            }
        )
    );
});

test("regularity equals the index counted minute by minute, from noon to noon", () => {
    const week = fc.array(fc.tuple(whole(-180, 120), whole(240, 560)), {
        minLength: 7,
        maxLength: 7
    });
    fc.assert(
        fc.property(week, (times) => {
            const nights = times.map(([from, length], day) =>
                sleepAt(day * DAY_MIN + from, length)
            );
            const asleep = new Uint8Array(7 * DAY_MIN);
            const sinceNoon = (iso) => (toMs(iso) - FIRST * DAY) / MINUTE + 720;
            nights.forEach(({ start, end }) =>
                asleep.fill(1, sinceNoon(start), sinceNoon(end))
            );
            const same = range(0, 6 * DAY_MIN).filter(
                (t) => asleep[t] === asleep[t + DAY_MIN]
            );
            const counted = (200 * same.length) / (6 * DAY_MIN) - 100;
            const { index } = sleepRegularity(groupSleepDays(nights), TODAY);
            expect(Math.abs(index - counted)).toBeLessThan(0.501);
        }),
        { numRuns: 30 }
    );
});

test("turning the clock turns a cluster's mean and median with it", () => {
    const cluster = fc.array(whole(0, 180), { minLength: 1 });
    fc.assert(
        fc.property(cluster, whole(0, DAY_MIN), (minutes, turn) => {
            const turned = minutes.map((minute) => wrapMinute(minute + turn));
            expect(
                clockDifference(circularMean(minutes) + turn, circularMean(turned))
            ).toBe(0);
            expect(circularMedian(turned, 1080)).toBe(
                wrapMinute(circularMedian(minutes, 1080) + turn)
            );
        })
    );
});
