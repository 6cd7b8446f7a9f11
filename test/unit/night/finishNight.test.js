import fc from "fast-check";
import * as v from "valibot";

import { STAGES } from "@/utils/model/night";
import { sum } from "@/utils/numbers";
import { PackedEpochs, epochAt, packMinutes } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { MINUTE, toIso, toMs } from "@/utils/time/units";

import { PLAIN_NIGHT, runsOf } from "../../support/motion";

const START = "2027-01-11T23:00:00.000Z";
const at = (minute) => toIso(toMs(START) + minute * MINUTE);
const FIELDS = {
    id: "n",
    state: "done",
    start: START,
    end: at(480),
    zone: "Europe/London"
};
const pack = (motions) =>
    packMinutes(
        START,
        motions.map((motion) => ({ motion }))
    );

test("epochs come back from packing as they went in", () => {
    const minute = fc.record({
        motion: fc.option(fc.nat(1000).map((steps) => steps / 1000)),
        noiseDb: fc.option(fc.integer({ min: -140, max: 0 })),
        stage: fc.constantFrom(null, ...STAGES)
    });
    fc.assert(
        fc.property(fc.array(minute), (minutes) => {
            const packed = v.parse(PackedEpochs, packMinutes(START, minutes));
            for (let index = -1; index <= minutes.length; index++) {
                expect(epochAt(packed, "n", toMs(at(index + 0.5)))).toEqual({
                    sessionId: "n",
                    t: at(index),
                    ...(minutes[index] ?? { motion: null, noiseDb: null, stage: null })
                });
            }
        })
    );
});

test.each(["abc", "ab!d", 1234])("%j is not packed epochs", (minutes) => {
    expect(v.is(PackedEpochs, { start: START, minutes })).toBe(false);
});

test("time asleep is time in bed less the awake minutes", () => {
    const { summary } = finishNight(
        { ...FIELDS, lat: 51.51, lon: -0.13 },
        pack(PLAIN_NIGHT)
    ).night;
    expect(summary).toMatchObject({
        durationMin: 480,
        asleepMin: 460,
        latencyMin: 12,
        awakenings: 1,
        stageMinutes: { awake: 20 },
        alignment: 100
    });
    expect(sum(Object.values(summary.stageMinutes))).toBe(480);
});

test("the stage at the alarm is the last epoch before the first ring", () => {
    const woken = {
        ...FIELDS,
        end: at(490),
        firstRingAt: at(480.5),
        actualWake: at(490)
    };
    const { night } = finishNight(woken, pack([...PLAIN_NIGHT, ...runsOf([10, 1])]));
    expect(night.summary).toMatchObject({ stageAtAlarm: "deep", wakeQuality: 70 });
});

test("a nightstand gives no stages, awakenings or deep-wake penalty", () => {
    const woken = { ...FIELDS, firstRingAt: at(480), actualWake: at(480) };
    expect(finishNight(woken, pack(runsOf([480, 0]))).night.summary).toMatchObject({
        staging: "still",
        asleepMin: null,
        awakenings: null,
        stageMinutes: null,
        recovery: 100,
        wakeQuality: 100
    });
});

test("shortening a night and lengthening it again loses nothing", () => {
    const whole = finishNight(FIELDS, pack(PLAIN_NIGHT));
    const cut = finishNight(
        { ...whole.night, start: at(60), end: at(400) },
        whole.epochs
    );
    expect(epochAt(cut.epochs, "n", toMs(START))).toMatchObject({
        motion: 0.8,
        stage: null
    });
    expect(finishNight({ ...cut.night, ...FIELDS }, cut.epochs)).toEqual(whole);
});

test("a night stretched far past its epochs has no stages", () => {
    const { night } = finishNight({ ...FIELDS, start: at(-300) }, pack(PLAIN_NIGHT));
    expect(night.summary).toMatchObject({ staging: "sparse", asleepMin: null });
});

test("a duration comes from instants when the clocks go forward", () => {
    const times = {
        start: "2027-03-27T23:00:00+00:00",
        end: "2027-03-28T07:00:00+01:00"
    };
    expect(finishNight({ ...FIELDS, ...times })).toMatchObject({
        epochs: null,
        night: { summary: { staging: "none", durationMin: 420, alignment: null } }
    });
});

test("an end before the start is refused", () => {
    expect(() => finishNight({ ...FIELDS, end: at(-1) })).toThrow("cannot end before");
});
