import fc from "fast-check";

import { createListener } from "@/utils/sound/listener";
import { toInt16 } from "@/utils/sound/wav";

import { listenTo } from "../../../scripts/replay/listen";
import { beep, recording, repeated, snore, speech } from "../../support/sounds";

const SNORES_THEN_TALK = [
    { atSec: 2, sound: repeated(snore(), 3, 3.5) },
    { atSec: 17, sound: speech(3) }
];

const wantsClip = () => true;
const outline = (events) =>
    events.map(({ type, startSec, endSec }) => [
        type,
        Math.round(startSec),
        Math.round(endSec)
    ]);
const zeros = (seconds) => ({
    samples: new Float32Array(16_000 * seconds),
    sampleRate: 16_000
});

const start = (options) => {
    const events = [];
    const listener = createListener({
        onEvent: (event) => events.push(event),
        ...options
    });
    const play = ({ samples, sampleRate }) => listener.push(samples, sampleRate);
    return { ...listener, events, play };
};

describe("the stream", () => {
    test.each([8000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000])(
        "may come at %i Hz",
        (sampleRate) => {
            expect(
                outline(listenTo(recording(22, SNORES_THEN_TALK, { sampleRate })))
            ).toEqual([
                ["snore", 2, 10],
                ["talk", 17, 20]
            ]);
        }
    );

    test("gives the very same events for any buffer size", () => {
        const room = recording(22, SNORES_THEN_TALK);
        const expected = listenTo(room);
        const sizes = fc.oneof(
            fc.integer({ min: 2, max: 5000 }),
            fc.integer({ min: 5000, max: 400_000 })
        );
        fc.assert(
            fc.property(sizes, (bufferSize) => {
                expect(listenTo(room, { bufferSize })).toEqual(expected);
            }),
            { numRuns: 8, examples: [[1]] }
        );
    });

    test("may change its rate, and time runs on", () => {
        const { play, flush, events } = start({ wantsClip });
        play(recording(11.05, SNORES_THEN_TALK.slice(0, 1), { sampleRate: 48_000 }));
        play(
            recording(8, [{ atSec: 3, sound: speech(3) }], {
                sampleRate: 8000,
                roomDb: -55
            })
        );
        flush();
        expect(outline(events)).toEqual([
            ["snore", 2, 10],
            ["talk", 14, 17]
        ]);
        expect(events.map(({ audio }) => audio.sampleRate)).toEqual([48_000, 8000]);
    });

    test.each([0, -1, NaN, undefined, 1e9])("is refused at %p Hz", (rate) => {
        expect(() => start().push(new Float32Array(100), rate)).toThrow(/sample rate/);
    });

    test.each([0, NaN, 0.25])(
        "counts a run of %p as time, but not as the room",
        (value) => {
            const { play, push, flush, events } = start();
            const room = (...sounds) => recording(10, sounds, { roomDb: -50 });
            play(room());
            push(zeros(60).samples.fill(value), 16_000);
            play(room({ atSec: 5, sound: speech(3), db: -20 }));
            flush();
            expect(outline(events)).toEqual([["talk", 75, 78]]);
        }
    );

    test("keeps sounds on either side of a pause apart, with no work at the pause", () => {
        const { play, interrupt, flush, events } = start();
        play(recording(11, SNORES_THEN_TALK.slice(0, 1)));
        interrupt();
        expect(events).toEqual([]);
        play(recording(5, [{ atSec: 1, sound: speech(3) }]));
        flush();
        expect(events.map(({ type }) => type)).toEqual(["snore", "talk"]);
    });

    test("reports an event without a flush, and only once", () => {
        const { play, flush, events } = start();
        play(recording(30, [{ atSec: 2, sound: speech(3) }]));
        expect(events).toHaveLength(1);
        flush();
        expect(events).toHaveLength(1);
    });
});

describe("the noise level", () => {
    test.each([8000, 16_000, 44_100])(
        "is the level since the last reading, at %i Hz",
        (sampleRate) => {
            const { play, takeNoiseDb } = start();
            for (const db of [-20, -45]) {
                play(
                    recording(3, [{ atSec: 0, sound: beep(3, 430), db }], { sampleRate })
                );
                expect(takeNoiseDb()).toBeCloseTo(db, 0);
            }
            expect(takeNoiseDb()).toBeNull();
        }
    );

    test("is missing for all-zero audio, which does not dilute the rest", () => {
        const { play, takeNoiseDb } = start();
        play(zeros(5));
        expect(takeNoiseDb()).toBeNull();
        play(zeros(20));
        play(recording(3, [{ atSec: 0, sound: beep(3, 430), db: -40 }]));
        expect(takeNoiseDb()).toBeCloseTo(-40, 0);
    });

    test("is all that is measured when classifying is off", () => {
        const { play, flush, takeNoiseDb, events } = start({
            classify: false,
            wantsClip
        });
        play(recording(22, SNORES_THEN_TALK));
        flush();
        expect(events).toEqual([]);
        expect(takeNoiseDb()).toBeGreaterThan(-45);
    });
});

describe("an event's audio", () => {
    test("is what the microphone heard, from a second before the sound", () => {
        // Late enough for the ring to wrap in the middle of it.
        const room = recording(50, [{ atSec: 37, sound: beep(2, 700) }]);
        const [{ audio }] = listenTo(room, { wantsClip });
        const expected = toInt16(room.samples.subarray(36 * 16_000, 39.5 * 16_000));
        expect(audio).toMatchObject({ startSec: 36, sampleRate: 16_000 });
        expect(
            Buffer.from(audio.samples.buffer).equals(Buffer.from(expected.buffer))
        ).toBe(true);
    });

    test("is at most 15 seconds", () => {
        const room = recording(60, [{ atSec: 2, sound: repeated(snore(), 13, 4) }]);
        const lengths = listenTo(room, { wantsClip }).map(
            ({ audio }) => audio.samples.length / audio.sampleRate
        );
        expect(lengths).toEqual([15, 15]);
    });

    test("is left out unless it is wanted, and the event still counts", () => {
        const onlyTalk = jest.fn(({ type }) => type === "talk");
        const events = listenTo(recording(22, SNORES_THEN_TALK), { wantsClip: onlyTalk });
        expect(events.map(({ audio }) => audio !== null)).toEqual([false, true]);
        expect(outline(onlyTalk.mock.calls.flat())).toEqual(outline(events));
    });
});
