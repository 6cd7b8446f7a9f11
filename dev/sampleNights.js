import { range } from "@/utils/numbers";
import { packMinutes } from "@/utils/sleep/epochCodec";
import { finishNight } from "@/utils/sleep/finishNight";
import { weekdayOf } from "@/utils/time/calendar";
import { MINUTE, toIso } from "@/utils/time/units";
import { instantAt, localDay, localMinute } from "@/utils/time/zone";

import { seededRandom } from "../test/support/random";
import { nightstandMotion, sleeperMotion } from "./sampleMotion";

const EARLIEST_WAKE_MIN = 6 * 60 + 20;
const TAG_CHANCES = { alcohol: 0.2, "late coffee": 0.16, exercise: 0.22 };

// By position from the newest, in every thirty. The first five are always plain nights.
const ODDITIES = {
    5: "nap",
    7: "gap",
    10: "nightstand",
    13: "aborted",
    18: "nap",
    26: "nap"
};

const timesOf = (oddity, day, { now, zone }, within) => {
    if (oddity === "nap" || oddity === "aborted") {
        const start = instantAt(day, oddity === "nap" ? within(810, 900) : 20 * 60, zone);
        const length = oddity === "nap" ? [20, 45, 90][within(0, 2)] : within(8, 20);
        return { start, length };
    }
    const isWeekend = [0, 6].includes(weekdayOf(day));
    const start = instantAt(day, isWeekend ? within(-40, 45) : within(-95, -25), zone);
    const wake = EARLIEST_WAKE_MIN + (isWeekend ? within(70, 140) : within(0, 50));
    const end = Math.min(now, instantAt(day, wake, zone));
    return { start, length: Math.floor((end - start) / MINUTE) };
};

const makeSleep = (oddity, day, setting, random) => {
    const within = (low, high) => low + Math.floor(random() * (high - low + 1));
    const { start, length } = timesOf(oddity, day, setting, within);
    const end = start + length * MINUTE;
    const isNight = oddity !== "nap" && oddity !== "aborted";
    const tags = Object.keys(TAG_CHANCES).filter(
        (tag) => isNight && random() < TAG_CHANCES[tag]
    );
    const drank = tags.includes("alcohol");
    const snoozes = isNight ? Math.max(0, within(-4, 2)) : 0;
    const rangAt = toIso(end - snoozes * 9 * MINUTE);

    const motions =
        oddity === "nightstand"
            ? nightstandMotion(length)
            : sleeperMotion(
                  length,
                  random,
                  drank || tags.includes("late coffee") ? 1.6 : 1
              );
    const minutes = motions.map((motion, minute) =>
        oddity === "gap" && minute >= 190 && minute < 235
            ? {}
            : { motion, noiseDb: -62 + 24 * motion + 3 * random() }
    );
    const ending =
        oddity === "aborted"
            ? { state: "aborted", endedBy: "user" }
            : {
                  state: "done",
                  endedBy: "alarm",
                  alarmSource: isNight ? "sunrise" : "nap",
                  plannedWake: rangAt,
                  firstRingAt: rangAt,
                  actualWake: toIso(end),
                  snoozes
              };
    const sounds = {
        heardSec: length * 60,
        snoreSec: drank ? within(1500, 3900) : within(60, 1300),
        talkSec: Math.max(0, within(-40, 20)),
        noiseSec: within(10, 120),
        snoreDb: drank ? within(-34, -27) : within(-43, -35)
    };

    return finishNight(
        {
            id: `sample-${oddity ?? "night"}-${day}`,
            kind: oddity === "nap" ? "nap" : "night",
            start: toIso(start),
            end: toIso(end),
            zone: setting.zone,
            lat: setting.place?.lat,
            lon: setting.place?.lon,
            micUsed: true,
            sounds: isNight ? sounds : null,
            tags,
            ...ending
        },
        packMinutes(toIso(start), minutes)
    );
};

/** `count` invented sleeps as `{ night, epochs }`, newest first, up to the last morning. */
export const makeSampleNights = ({ count, seed = 1, ...setting }) => {
    const { now, zone } = setting;
    const random = seededRandom(seed);
    let day = localDay(now, zone) - (localMinute(now, zone) < EARLIEST_WAKE_MIN ? 1 : 0);

    return range(0, count).map((position) => {
        const oddity = ODDITIES[position % 30];
        const sharesItsDay = oddity === "nap" || oddity === "aborted";
        return makeSleep(oddity, sharesItsDay ? day : day--, setting, random);
    });
};
