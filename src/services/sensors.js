import { defineInterface } from "./interface";

export const Motion = defineInterface("Motion", [
    // (onSample(x, y, z)) => unsubscribe; in g with gravity, at whatever rate the phone
    // gives. Samples stop while Android has the app in the background
    "watch"
]);

export const Locator = defineInterface("Locator", [
    // () => Promise<"granted" | "denied" | "undetermined">
    "getPermission",
    "requestPermission",
    // () => Promise<{ lat, lon } | null>; null when no fix comes within about 15 s
    "locate"
]);

export const Battery = defineInterface("Battery", [
    // () => Promise<{ level: 0–1, charging } | null>; null when the device cannot tell
    "read"
]);
