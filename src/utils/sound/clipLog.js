import { SOUND_TYPES } from "@/utils/model/night";
import { range } from "@/utils/numbers";
import { DAY_MIN, MINUTE, toIso } from "@/utils/time/units";

import { clipUri } from "./clipFiles";

export const CLIPS_PER_NIGHT = 50;

// Only a clock that was reset in the night can put an event further off.
const LONGEST_MARKS = 7 * DAY_MIN;

const tenths = (value) => Math.round(value * 10) / 10;
const bitOf = (type) => 1 << SOUND_TYPES.indexOf(type);

export const packClip = ({ id, at, type, durationSec, peakDb, waveform }) => [
    id,
    at,
    type,
    tenths(durationSec),
    tenths(peakDb),
    waveform.map((height) => Math.round(height * 9)).join("")
];

/** A log's Clips, oldest first, each with a `waveform` of heights from 0 to 1. */
export const clipsOf = (log, sessionId) =>
    log.clips.map(([id, at, type, durationSec, peakDb, waveform]) => ({
        id,
        sessionId,
        t: toIso(at),
        type,
        durationSec,
        fileUri: clipUri(sessionId, at),
        peakDb,
        waveform: [...waveform].map((digit) => digit / 9)
    }));

export const withoutFiles = (log, sessionId, fileUris) => ({
    ...log,
    clips: log.clips.filter(([, at]) => !fileUris.includes(clipUri(sessionId, at)))
});

/** Marks every minute that an event touches. */
export const withMark = (log, { type, start, end }) => {
    const [from, to] = [Math.floor(start / MINUTE), Math.ceil(end / MINUTE)];
    const known = log.marks ? log.firstMinute : from;
    const firstMinute = Math.min(known, from);
    const last = Math.max(known + log.marks.length, to);
    if (last - firstMinute > LONGEST_MARKS) return log;

    const marks = range(firstMinute, last).map(
        (minute) =>
            Number(log.marks[minute - known] ?? 0) |
            (minute >= from && minute < to ? bitOf(type) : 0)
    );
    return { ...log, firstMinute, marks: marks.join("") };
};

/** The runs of marked minutes, as `{ type, start, end }` in milliseconds. */
export const markedSpans = ({ marks, firstMinute }) =>
    SOUND_TYPES.flatMap((type) => {
        const heard = marks.replace(/./g, (digit) => (digit & bitOf(type) ? "x" : " "));
        return [...heard.matchAll(/x+/g)].map(({ 0: run, index }) => ({
            type,
            start: (firstMinute + index) * MINUTE,
            end: (firstMinute + index + run.length) * MINUTE
        }));
    });
