import { MINUTE, toMs } from "@/utils/time/units";

/** A night's start and end, in milliseconds. */
export const sleepWindowOf = (night) => ({
    start: toMs(night.start),
    end: toMs(night.end)
});

export const minutesInBed = ({ start, end }) => Math.round((end - start) / MINUTE);
