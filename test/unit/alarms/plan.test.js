import fc from "fast-check";
import * as v from "valibot";

import { minuteOf } from "@/utils/alarms/occurrence";
import { CAP, planNotifications } from "@/utils/alarms/plan";
import { timelineOf } from "@/utils/alarms/timeline";
import { Ring } from "@/utils/model/ring";
import { range } from "@/utils/numbers";
import { EVERY_DAY } from "@/utils/time/calendar";
import { toIso, toMs } from "@/utils/time/units";

import { daily, timesOf } from "../../support/alarms";
import { LONDON } from "../../support/seed";

const MONDAY_NOON = "2027-01-11T12:00Z";

const planOf = (alarms, options = {}) => {
    const {
        now: iso = MONDAY_NOON,
        zone = "Europe/London",
        platform = "ios",
        settings = {},
        leadMin
    } = options;
    const now = toMs(iso);
    const setup = {
        zone,
        settings,
        alarms: alarms.map((alarm, n) => ({ id: `a${n}`, ...alarm }))
    };
    const { upcoming } = timelineOf(v.parse(Ring, { basis: { at: now, setup } }));
    return planNotifications({
        now,
        zone,
        platform,
        upcoming,
        bedtime: leadMin && { leadMin, after: now }
    });
};

const mornings = (count) =>
    range(0, count).map((n) => daily(6 + Math.floor(n / 6), (n % 6) * 10));
const counts = (plan) =>
    ["ring", "follow-up", "bedtime", "reminder"].map(
        (kind) => timesOf(plan, kind).length
    );

describe("occurrences", () => {
    test("follow the repeat days, each with two follow-ups", () => {
        const plan = planOf([{ hour: 7, repeatDays: [3, 6] }]);
        expect(timesOf(plan).slice(0, 3)).toEqual([
            "01-13 07:00",
            "01-16 07:00",
            "01-20 07:00"
        ]);
        expect(timesOf(plan, "follow-up")).toEqual([
            "01-13 07:01",
            "01-13 07:02",
            "01-16 07:01",
            "01-16 07:02"
        ]);
    });

    test("a one-off rings once, and needs no reminder", () => {
        const plan = planOf([{ hour: 11 }, daily(7, 0, { enabled: false })]);
        expect(timesOf(plan)).toEqual(["01-12 11:00"]);
        expect(counts(plan)).toEqual([1, 2, 0, 0]);
    });

    test.each([
        [
            "a missing time moves on by the gap",
            "America/New_York",
            2,
            "03-13",
            ["03-13 07:30", "03-14 07:30", "03-15 06:30"]
        ],
        [
            "a repeated time rings the first time",
            "America/New_York",
            1,
            "11-06",
            ["11-06 05:30", "11-07 05:30", "11-08 06:30"]
        ],
        [
            "a missing midnight stays on its date",
            "America/Santiago",
            0,
            "09-04",
            ["09-04 04:30", "09-05 04:30", "09-06 03:30"]
        ],
        [
            "a half-hour change is followed",
            "Australia/Lord_Howe",
            1,
            "04-02",
            ["04-02 14:30", "04-03 14:30", "04-04 15:00"]
        ]
    ])("%s", (_, zone, hour, date, rings) => {
        const plan = planOf([daily(hour, 30)], { zone, now: `2027-${date}T00:00Z` });
        expect(timesOf(plan).slice(0, 3)).toEqual(rings);
    });

    test("an offset across midnight follows the sunrise's weekday", () => {
        const saturdays = {
            lat: 65.58,
            lon: 22.15,
            sunriseEnabled: true,
            sunriseOffsetMin: -90,
            sunriseRepeatDays: [6]
        };
        const plan = planOf([], {
            settings: saturdays,
            zone: "Europe/Stockholm",
            now: "2027-06-14T12:00Z"
        });
        const hours = timesOf(plan).map((time) => time.slice(0, 8));
        expect(hours.slice(0, 2)).toEqual(["06-18 21", "06-25 21"]);
    });

    test("one minute is one ring, with the classic sound and all the labels", () => {
        const settings = { ...LONDON, sunriseEnabled: true, wakeLatestMin: 420 };
        const alarms = [
            daily(7, 0, { label: "Work", soundId: "bugle" }),
            daily(7, 0, { label: "Pills" })
        ];
        const [first, second] = planOf(alarms, { settings });
        expect(first.occurrence).toMatchObject({
            sources: ["a0", "a1", "sunrise"],
            labels: ["Work", "Pills"],
            soundId: "bugle"
        });
        expect(second.kind).toBe("follow-up");
    });

    test("a first ring displaces a follow-up on its minute", () => {
        const kinds = planOf([{ hour: 7 }, { hour: 7, minute: 2 }]).map(
            ({ kind }) => kind
        );
        expect(kinds).toEqual(["ring", "follow-up", "ring", "follow-up", "follow-up"]);
    });

    test("a pause holds repeating alarms only", () => {
        const plan = planOf([daily(7), { hour: 9 }], {
            settings: { pausedUntil: "2027-01-15" }
        });
        expect(timesOf(plan).slice(0, 2)).toEqual(["01-12 09:00", "01-15 07:00"]);
    });

    test("a pause longer than the plan still ends by itself", () => {
        const plan = planOf([daily(7)], { settings: { pausedUntil: "2027-03-20" } });
        expect(timesOf(plan)[0]).toBe("03-20 07:00");
        expect(counts(plan)).toEqual([15, 2, 0, 1]);
    });
});

describe("the platform's cap", () => {
    test.each([
        ["everything fits, to 30 days", 1, "ios", [30, 14, 0, 1]],
        ["later weeks give way first", 2, "ios", [32, 28, 0, 1]],
        ["then this week's follow-ups", 5, "ios", [35, 25, 0, 1]],
        ["then this week's rings", 10, "ios", [40, 20, 0, 1]],
        ["the first day keeps its follow-ups", 20, "ios", [20, 40, 0, 1]],
        ["Android holds more", 20, "android", [216, 280, 0, 1]]
    ])("%s", (_, alarms, platform, expected) => {
        expect(counts(planOf(mornings(alarms), { platform }))).toEqual(expected);
    });

    test("the reminder comes on an evening before the last ring", () => {
        expect(timesOf(planOf([daily(7)])).pop()).toBe("02-10 07:00");
        expect(timesOf(planOf([daily(7)]), "reminder")).toEqual(["02-08 19:00"]);
        expect(timesOf(planOf(mornings(20)), "reminder")).toEqual(["01-11 19:00"]);
    });

    test("bedtime reminders take only slots that no alarm within 7 days needs", () => {
        const roomy = planOf(mornings(2), { leadMin: 495 });
        expect(counts(roomy)).toEqual([25, 28, 7, 1]);
        expect(timesOf(roomy, "bedtime")[0]).toBe("01-11 21:45");
        expect(planOf(mornings(3), { leadMin: 495 })).toEqual(planOf(mornings(3)));
    });

    test("any plan is in the future, sounds once a minute and leaves room to snooze", () => {
        const alarm = fc.record({
            hour: fc.nat(3),
            minute: fc.nat(8),
            repeatDays: fc.subarray(EVERY_DAY)
        });
        const options = fc.record({
            now: fc.integer({ min: 1.8e12, max: 1.9e12 }).map(toIso),
            zone: fc.constantFrom("Europe/Oslo", "America/Havana", "Pacific/Chatham"),
            platform: fc.constantFrom("ios", "android")
        });
        const isSound = (alarms, given) => {
            const plan = planOf(alarms, given);
            const minutes = plan
                .filter(({ occurrence }) => occurrence)
                .map(({ at }) => minuteOf(at));
            expect(plan.length).toBeLessThanOrEqual(CAP[given.platform] - 3);
            expect(plan.every(({ at }) => at > toMs(given.now))).toBe(true);
            expect(new Set(minutes).size).toBe(minutes.length);
        };
        fc.assert(
            fc.property(fc.array(alarm, { maxLength: 40, size: "max" }), options, isSound)
        );
    });
});
