import * as v from "valibot";

import { date, latitude, longitude, zone } from "@/utils/model/fields";
import { sunDay } from "@/utils/sun/sunDay";
import { dateToDay } from "@/utils/time/calendar";
import { toIso } from "@/utils/time/units";

import { readInputs } from "./readInputs";

const Input = v.object({ lat: latitude, lon: longitude, zone, date });

const isoOrNull = (ms) => (ms === null ? null : toIso(ms));

export const run = (files) =>
    readInputs(files, Input).map((input) => {
        const { sunrise, sunset } = sunDay(input, dateToDay(input.date), input.zone);
        return { sunrise: isoOrNull(sunrise), sunset: isoOrNull(sunset) };
    });
