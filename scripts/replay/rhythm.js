import * as v from "valibot";

import { chronotypeOf } from "@/utils/energy/chronotype";
import { instant, latitude, longitude, orNull, zone } from "@/utils/model/fields";
import { finishNight } from "@/utils/sleep/finishNight";
import { groupSleepDays } from "@/utils/sleep/sleepDays";
import { sleepTrend } from "@/utils/sleep/trend";
import { toMs } from "@/utils/time/units";
import { localDay } from "@/utils/time/zone";

import { readInputs } from "./readInputs";

const Sleep = v.pipe(
    v.object({ start: instant, end: instant }),
    v.check(({ start, end }) => toMs(start) <= toMs(end), "It ends before it starts")
);

const Input = v.object({
    now: instant,
    zone,
    lat: orNull(latitude),
    lon: orNull(longitude),
    nights: v.array(Sleep)
});

const rhythmOf = ({ now, nights: sleeps, ...where }) => {
    const byHand = { ...where, origin: "manual", state: "done" };
    const nights = sleeps.map(
        (sleep, index) => finishNight({ ...byHand, ...sleep, id: `night-${index}` }).night
    );
    const sleepDays = groupSleepDays(nights);
    const trend = sleepTrend(sleepDays, localDay(toMs(now), where.zone), 7);
    return {
        alignments: nights.map(({ summary }) => summary.alignment),
        meanBedtimeMin: trend.meanBedtimeMin,
        meanDurationMin: trend.meanDurationMin,
        chronotype: chronotypeOf(sleepDays)
    };
};

export const run = (files) => readInputs(files, Input).map(rhythmOf);
