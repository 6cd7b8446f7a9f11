import { LONDON } from "../support/seed";

export const WORK = { hour: 7, label: "Work", repeatDays: [1, 2, 3, 4, 5] };

export const LONG_LABEL = "Early train to the airport with Grandma";

/** A free user in London with a sunrise alarm, on a January evening. */
export const sleeper = (settings, rest) => ({
    settings: {
        ...LONDON,
        sunriseEnabled: true,
        sunriseOffsetMin: -45,
        limitsDeclined: true,
        alarmAdviceSeen: true,
        ...settings
    },
    ...rest
});

/** The same with Premium and some nights: a count of samples, or a list. */
export const member = (nights, path, rest) =>
    sleeper({}, { premium: true, nights, path, ...rest });

export const SVALBARD = {
    lat: 78.22,
    lon: 15.63,
    placeName: "Longyearbyen",
    placeZone: "Arctic/Longyearbyen",
    homeZone: "Arctic/Longyearbyen"
};

export const POLAR_DAY = { now: "2027-06-21T19:00:00Z", zone: "Arctic/Longyearbyen" };

export const LONG_PLACE = {
    lat: -28.47,
    lon: -65.78,
    placeName: "San Fernando del Valle de Catamarca",
    placeZone: "America/Argentina/Catamarca",
    locationSource: "gps"
};
