import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

import { TONES } from "@/assets";
import { colors } from "@/theme";
import { TONE_IDS, WIND_DOWN_TONE } from "@/utils/model/alarm";

import { expo } from "../../app.json";
import withBackupExclusion from "../../plugins/withBackupExclusion";

const ROOT = join(__dirname, "../..");

const optionsOf = (plugin) => expo.plugins.find(([name]) => name === plugin)[1];

let android, ios;

beforeAll(() => {
    const command = ["scripts/expo.js", "config", "--type", "introspect", "--json"];
    const config = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT }));
    ({ android, ios } = config._internal.modResults);
});

describe("the Android manifest", () => {
    const permissions = () =>
        android.manifest.manifest["uses-permission"].map(({ $ }) => $);
    const namesWith = (node) =>
        permissions()
            .filter((permission) => permission["tools:node"] === node)
            .map((permission) =>
                permission["android:name"].replace("android.permission.", "")
            )
            .sort();

    test("asks only for what the app uses", () => {
        expect(namesWith(undefined)).toEqual([
            "ACCESS_COARSE_LOCATION",
            "INTERNET",
            "MODIFY_AUDIO_SETTINGS",
            "POST_NOTIFICATIONS",
            "RECEIVE_BOOT_COMPLETED",
            "RECORD_AUDIO",
            "SCHEDULE_EXACT_ALARM",
            "USE_EXACT_ALARM",
            "VIBRATE",
            "com.android.vending.BILLING"
        ]);
        expect(permissions()).toContainEqual({
            "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
            "android:maxSdkVersion": "32"
        });
    });

    test.each(["ACCESS_FINE_LOCATION", "ACTIVITY_RECOGNITION", "WRITE_SETTINGS"])(
        "blocks %s, which a library adds",
        (name) => expect(namesWith("remove")).toContain(name)
    );

    test("switches off cloud backup and updates", () => {
        const [application] = android.manifest.manifest.application;
        expect(application.$["android:allowBackup"]).toBe("false");
        expect(application["meta-data"]).toContainEqual({
            $: {
                "android:name": "expo.modules.updates.ENABLED",
                "android:value": "false"
            }
        });
    });
});

test.each([
    ["AsyncStorage_db_size_in_MB", "200"],
    ["android.minSdkVersion", "26"]
])("Gradle has %s at %s", (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: "property", key, value });
});

test("iOS may send time-sensitive notifications, and cannot receive pushes", () => {
    expect(ios.entitlements).toEqual({
        "com.apple.developer.usernotifications.time-sensitive": true
    });
});

test("iOS runs only audio in the background, and keeps storage out of iCloud", () => {
    expect(ios.infoPlist).toMatchObject({
        UIBackgroundModes: ["audio"],
        UIUserInterfaceStyle: "Dark",
        NSLocationDefaultAccuracyReduced: true,
        RCTAsyncStorageExcludeFromBackup: true
    });
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test("iOS has just our own prompts, in each of its languages", () => {
    // The development launcher takes its own prompt out of release builds.
    const { NSLocalNetworkUsageDescription, ...prompts } = Object.fromEntries(
        Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"))
    );
    const promptsIn = (language) => require(join(ROOT, expo.locales[language])).ios;
    expect(prompts).toEqual(promptsIn("en"));
    for (const language of Object.keys(expo.locales)) {
        expect(Object.keys(promptsIn(language)).sort()).toEqual(
            Object.keys(prompts).sort()
        );
        // Expo writes these into a strings file unescaped.
        expect(Object.values(promptsIn(language)).join()).not.toMatch(/["\\]/);
    }
});

test("every tone is bundled, and every file that the config names exists", () => {
    expect(Object.keys(TONES)).toEqual([...TONE_IDS, WIND_DOWN_TONE]);
    expect(optionsOf("expo-notifications").sounds).toEqual(
        TONE_IDS.map((id) => `./assets/tones/${id}.wav`)
    );
    const paths = JSON.stringify(expo).match(/\.\/assets\/[^"]+/g);
    expect(paths.filter((path) => !existsSync(join(ROOT, path)))).toEqual([]);
});

test("the splash screen and system dialogs have the theme's colours", () => {
    expect(optionsOf("expo-splash-screen").backgroundColor).toBe(colors.night);
    expect(expo).toMatchObject({
        backgroundColor: colors.night,
        primaryColor: colors.accent
    });
});

describe("the backup exclusion", () => {
    const applyTo = async (contents) => {
        const { mods } = withBackupExclusion(
            {},
            optionsOf("./plugins/withBackupExclusion")
        );
        const mod = await mods.ios.appDelegate({
            modRequest: {},
            modResults: { contents }
        });
        return mod.modResults.contents;
    };

    test("marks clips and tracks before React Native starts, and is added once", async () => {
        const swift = await applyTo("    let delegate = ReactNativeDelegate()\n");
        expect(swift).toMatch(
            /"clips","tracks".*isExcludedFromBackup = true.*let delegate/s
        );
        expect(await applyTo(swift)).toBe(swift);
    });

    test("stops the build if it finds no place to go", async () => {
        await expect(applyTo("class AppDelegate {}")).rejects.toThrow("Failed to match");
    });
});
