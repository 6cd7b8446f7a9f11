import { range, sum } from "@/utils/numbers";

import { listenTo } from "../../../scripts/replay/listen";
import {
    beep,
    fan,
    hiss,
    recording,
    repeated,
    snore,
    speech
} from "../../support/sounds";

const eventsIn = (...room) => listenTo(recording(...room));
const typesOf = (events) => events.map(({ type }) => type);

describe("the gate", () => {
    test.each([
        ["a quiet room", []],
        ["a fan", [{ atSec: 0, sound: fan(120), db: -35 }]]
    ])("hears nothing in %s alone", (_, sounds) => {
        expect(eventsIn(120, sounds)).toEqual([]);
    });

    test("does not fire while it is still learning a room", () => {
        const events = range(0, 40).flatMap((seed) => eventsIn(4, [], { seed }));
        expect(events).toEqual([]);
    });

    test.each([-75, -55, -35])("wants 15 dB over a room at %i dB", (roomDb) => {
        const over = (db) =>
            eventsIn(12, [{ atSec: 4, sound: hiss(2), db: roomDb + db }], { roomDb });
        expect(over(12)).toEqual([]);
        expect(over(17)).toMatchObject([{ startSec: 4, endSec: 6 }]);
    });

    test("holds a burst that has begun until it has nearly died away", () => {
        const faint = { atSec: 4, sound: hiss(2), db: -54 };
        const onset = { atSec: 4, sound: hiss(0.2, 6), db: -45 };
        expect(eventsIn(12, [onset])).toEqual([]);
        expect(eventsIn(12, [onset, faint])).toMatchObject([{ startSec: 4, endSec: 6 }]);
    });

    test("works band by band, so a fan's hum does not hide a snore", () => {
        const events = eventsIn(25, [
            { atSec: 0, sound: fan(25), db: -38 },
            { atSec: 5, sound: repeated(snore(), 4, 4), db: -30 }
        ]);
        expect(typesOf(events)).toEqual(["snore"]);
    });

    test("takes a fan that is switched on into the baseline, and hears over it", () => {
        const [switchedOn, ...later] = eventsIn(110, [
            { atSec: 40, sound: fan(70), db: -40 },
            { atSec: 95, sound: speech(3), db: -25 }
        ]);
        expect(switchedOn).toMatchObject({ type: "noise", startSec: 40 });
        expect(switchedOn.endSec).toBeLessThan(65);
        expect(typesOf(later)).toEqual(["talk"]);
    });

    test("hears faint sounds again once the room has gone quiet", () => {
        const events = eventsIn(70, [
            { atSec: 0, sound: hiss(35), db: -35 },
            { atSec: 20, sound: speech(3), db: -45 },
            { atSec: 60, sound: speech(3), db: -45 }
        ]);
        expect(events.map(({ startSec }) => Math.round(startSec))).toEqual([60]);
    });

    test("ignores a constant offset in the samples", () => {
        const room = recording(12, [{ atSec: 4, sound: beep(2, 900), db: -40 }]);
        const events = listenTo({
            ...room,
            samples: room.samples.map((value) => value + 0.1)
        });
        expect(events).toMatchObject([{ startSec: 4, endSec: 6 }]);
        expect(events[0].peakDb).toBeCloseTo(-40, 0);
    });
});

describe("events", () => {
    test("last at least a second", () => {
        const lasting = (seconds) =>
            eventsIn(10, [{ atSec: 2, sound: beep(seconds, 900) }]);
        expect(lasting(0.9)).toEqual([]);
        expect(lasting(1)).toMatchObject([{ type: "noise", startSec: 2, endSec: 3 }]);
    });

    test("join bursts a breath apart, so short snores count", () => {
        const events = eventsIn(25, [{ atSec: 2, sound: repeated(snore(0.7), 4, 5) }]);
        expect(typesOf(events)).toEqual(["snore"]);
        expect(events[0].endSec - events[0].startSec).toBeCloseTo(15.6, 0);
    });

    test("are not made of two stray clicks", () => {
        expect(eventsIn(12, [{ atSec: 2, sound: repeated(hiss(0.1), 2, 3) }])).toEqual(
            []
        );
    });

    test("stay apart after a longer silence, in order and each with its type", () => {
        const events = eventsIn(40, [
            { atSec: 2, sound: repeated(snore(), 3, 4) },
            { atSec: 18, sound: speech(4) },
            { atSec: 29, sound: repeated(beep(0.3, 2000), 6, 0.5) }
        ]);
        expect(typesOf(events)).toEqual(["snore", "talk", "noise"]);
    });

    test("cover a long episode end to end, without lifting the baseline", () => {
        const events = eventsIn(310, [
            { atSec: 2, sound: repeated(snore(2), 100, 3), db: -40 }
        ]);
        expect(new Set(typesOf(events))).toEqual(new Set(["snore"]));
        expect(events.length).toBe(10);
        events
            .slice(1)
            .forEach(({ startSec }, i) => expect(startSec).toBe(events[i].endSec));
        expect(
            sum(events.map(({ startSec, endSec }) => endSec - startSec))
        ).toBeGreaterThan(297);
    });

    test("turn to talk when someone speaks in the middle of an episode", () => {
        const events = eventsIn(130, [
            { atSec: 2, sound: repeated(snore(), 15, 4) },
            { atSec: 62.5, sound: speech(29) },
            { atSec: 93, sound: repeated(snore(), 7, 4) }
        ]);
        expect(typesOf(events)).toEqual(["snore", "snore", "talk", "snore"]);
    });

    test("are not snores on rhythm alone", () => {
        const events = eventsIn(30, [{ atSec: 2, sound: repeated(beep(1, 1000), 6, 4) }]);
        expect(typesOf(events)).toEqual(["noise"]);
    });
});
