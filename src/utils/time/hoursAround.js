import { range } from "@/utils/numbers";

/** Every whole hour, in minutes, from just before some times to just after: an axis. */
export const hoursAround = (minutes) =>
    range(
        Math.ceil(Math.min(...minutes) / 60) - 1,
        Math.floor(Math.max(...minutes) / 60) + 2
    ).map((hour) => hour * 60);
