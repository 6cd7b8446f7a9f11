import { getPosition } from "suncalc";

/** Degrees that the sun's centre appears above the horizon; negative below it. */
export const sunAltitude = ({ lat, lon }, ms) =>
    getPosition(new Date(ms), lat, lon).altitude;
