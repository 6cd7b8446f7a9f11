const { withAndroidManifest } = require("expo/config-plugins");

// Without one of these, expo-notifications quietly falls back to inexact timing. Alarm
// clocks are granted the first from Android 13; the second serves Android 12.
const PERMISSIONS = [
    { "android:name": "android.permission.USE_EXACT_ALARM" },
    {
        "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
        "android:maxSdkVersion": "32"
    }
];

const isOurs = ({ $ }) =>
    PERMISSIONS.some((permission) => permission["android:name"] === $["android:name"]);

const withExactAlarms = (config) =>
    withAndroidManifest(config, (mod) => {
        const { manifest } = mod.modResults;
        manifest["uses-permission"] = [
            ...(manifest["uses-permission"] ?? []).filter((entry) => !isOurs(entry)),
            ...PERMISSIONS.map(($) => ({ $ }))
        ];
        return mod;
    });

module.exports = withExactAlarms;
