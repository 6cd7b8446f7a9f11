import { startClipSweeper } from "./clipSweeper";
import { startDeviceWatch } from "./deviceWatch";
import { startEntitlementWatch } from "./entitlementWatch";
import { startLanguageWatch } from "./languageWatch";
import { startNightWatch } from "./night";
import { startReplanner } from "./replanner";
import { startRinger } from "./ringer";
import { startToastTimer } from "./toastTimer";
import { startTrackSweeper } from "./trackSweeper";
import { startTravelWatch } from "./travel";

const PARTS = [
    startLanguageWatch,
    startDeviceWatch,
    startNightWatch,
    startRinger,
    startReplanner,
    startTravelWatch,
    startEntitlementWatch,
    startTrackSweeper,
    startClipSweeper,
    startToastTimer
];

/** Starts what runs whichever screen shows, and returns the function that stops it. */
export const startRuntime = (context) => {
    const stops = PARTS.map((start) => start(context));
    return () => stops.forEach((stop) => stop());
};
