const { findChromium } = require("./chromium");

/** Chromium's pretend microphone plays `microphoneFile`, a WAV, in a loop; else it beeps. */
exports.launchOptions = ({ microphoneFile } = {}) => ({
    executablePath: findChromium(),
    args: [
        "--autoplay-policy=no-user-gesture-required",
        "--use-fake-device-for-media-stream",
        ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : [])
    ]
});

exports.contextOptions = {
    baseURL: process.env.APP_URL ?? "http://127.0.0.1:4317",
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    colorScheme: "dark",
    reducedMotion: "reduce",
    permissions: ["geolocation", "microphone"]
};
