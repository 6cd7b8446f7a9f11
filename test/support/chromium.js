const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");

const COMMANDS = [
    "chromium",
    "chromium-browser",
    "google-chrome",
    "google-chrome-stable"
];
const MAC_APPS = ["Chromium", "Google Chrome"];
const WINDOWS_ROOTS = ["LOCALAPPDATA", "PROGRAMFILES", "PROGRAMFILES(X86)"];
const WINDOWS_APPS = ["Chromium", "Google/Chrome"];

const usualPlaces = () => [
    ...(process.env.PATH ?? "")
        .split(delimiter)
        .flatMap((folder) => COMMANDS.map((command) => join(folder, command))),
    ...MAC_APPS.map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`),
    ...Object.entries(process.env)
        .filter(([name]) => WINDOWS_ROOTS.includes(name.toUpperCase()))
        .flatMap(([, root]) =>
            WINDOWS_APPS.map((app) => join(root, app, "Application/chrome.exe"))
        )
];

/** The path of the system's Chromium or Chrome. */
exports.findChromium = () => {
    const path = process.env.CHROMIUM_PATH || usualPlaces().find(existsSync);
    if (!path) throw new Error("Install Chromium, or set CHROMIUM_PATH to where it is.");
    return path;
};
