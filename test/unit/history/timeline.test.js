import { packMinutes } from "@/utils/sleep/epochCodec";
import { sleepWindowOf } from "@/utils/sleep/sleepWindow";
import { nightTimeline, timeTicks } from "@/utils/sleep/timeline";
import { MINUTE, toIso } from "@/utils/time/units";
import { localMinute } from "@/utils/time/zone";

import { IN_OSLO, sleepOn } from "../../support/sleeps";

const night = { start: toIso(MINUTE), end: toIso(9 * MINUTE) };
const minutes = ["awake", "awake", "light", "light", null, null, "light"].map(
    (stage) => ({ motion: stage && 0.2, stage })
);
const { gaps, stages, curves } = nightTimeline(night, packMinutes(toIso(0), minutes));
const inMinutes = (spans) => spans.map(({ from, to }) => [from / MINUTE, to / MINUTE]);

test("minutes without data are gaps, to the end of the night", () => {
    expect(inMinutes(gaps)).toEqual([
        [4, 6],
        [7, 9]
    ]);
});

test("neither the stage bar nor the curve bridges a gap or leaves the night", () => {
    expect(inMinutes(stages)).toEqual([
        [1, 2],
        [2, 4],
        [6, 7]
    ]);
    const ends = curves.map((piece) => ({
        from: piece[0].at,
        to: piece.at(-1).at
    }));
    expect(inMinutes(ends)).toEqual([
        [1, 4],
        [6, 7]
    ]);
});

test("the time axis shows the hour that comes twice", () => {
    const ticks = timeTicks(
        sleepWindowOf(sleepOn("2027-10-31", "00:30-04:10", IN_OSLO)),
        IN_OSLO.zone
    );
    expect(ticks.map((at) => localMinute(at, IN_OSLO.zone) / 60)).toEqual([
        1, 2, 2, 3, 4
    ]);
});
