import { gradientAt } from "@/utils/colorRamp";
import { clamp } from "@/utils/numbers";
import { MINUTE } from "@/utils/time/units";

export const DAWN_MIN = 15;

// Not 0, which switches some Android backlights off.
const NIGHT_BRIGHTNESS = 0.02;

// From the top of the screen down to the horizon: black, through red and amber, to daylight.
const COLORS = [
    [0, ["#000000", "#000000", "#000000"]],
    [0.2, ["#050000", "#240402", "#5A0B04"]],
    [0.5, ["#4A0D08", "#8E230C", "#D14A12"]],
    [0.7, ["#C85F1C", "#F08A2E", "#FFB04A"]],
    [1, ["#FFE9C4", "#FFF3DA", "#FFFBF0"]]
];

/** From 0, a quarter of an hour before the alarm, to 1 as it rings. */
export const dawnProgress = (now, alarmAt) =>
    clamp(1 - (alarmAt - now) / (DAWN_MIN * MINUTE), 0, 1);

export const dawnColors = (progress) => gradientAt(COLORS, progress);

/** Whether dark text now reads better on the dawn than light text. */
export const isDawnBright = (progress) => progress > 0.58;

/** Squared, because eyes that are used to the dark notice the first steps most. */
export const dawnBrightness = (progress) =>
    NIGHT_BRIGHTNESS + (1 - NIGHT_BRIGHTNESS) * progress ** 2;
