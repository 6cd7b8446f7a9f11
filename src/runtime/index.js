import { startDeviceWatch } from "./deviceWatch";
import { startLanguageWatch } from "./languageWatch";
import { startToastTimer } from "./toastTimer";
import { startTravelWatch } from "./travel";

const PARTS = [startLanguageWatch, startDeviceWatch, startTravelWatch, startToastTimer];

/** Starts what runs whichever screen shows, and returns the function that stops it. */
export const startRuntime = (context) => {
    const stops = PARTS.map((start) => start(context));
    return () => stops.forEach((stop) => stop());
};
