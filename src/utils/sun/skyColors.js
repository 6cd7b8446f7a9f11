import { gradientAt } from "@/utils/colorRamp";

// By the sun's altitude in degrees. Every colour is dark enough for the app's text.
const SKIES = [
    [-18, ["#070B1F", "#10163A", "#1B1F52"]],
    [-10, ["#0E1336", "#251F5C", "#452A6B"]],
    [-4, ["#1A1D52", "#4B2B6E", "#87364F"]],
    [1, ["#252C6B", "#73365E", "#8A4010"]],
    [7, ["#173A78", "#45477E", "#7D4720"]],
    [16, ["#0B3473", "#134A8C", "#1A5590"]]
];

/** The sky from zenith to horizon. */
export const skyColors = (altitude) => gradientAt(SKIES, altitude);
