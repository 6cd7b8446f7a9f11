import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import { NavigationBar } from "expo-navigation-bar";
import moment from "moment-timezone";
import { Linking } from "react-native";

import { DAY } from "@/utils/time/units";
import { isZone } from "@/utils/time/zone";

import { createClock } from "../../platform/clock";
import { createDevice } from "../../platform/device";
import { createDisplay } from "../../platform/display";
import { resetSystem, runOn, setAppState } from "./support/system";

jest.mock("expo-keep-awake");
jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock("expo-localization", () => ({
    getCalendars: jest.fn(),
    getLocales: () => [{ languageTag: "de-AT" }, { languageTag: "en-GB" }]
}));
jest.mock("expo-brightness", () => {
    let level;
    return {
        getBrightnessAsync: async () => level,
        setBrightnessAsync: async (value) => void (level = value),
        restoreSystemBrightnessAsync: jest.fn()
    };
});

const readIn = (timeZone) => {
    getCalendars.mockReturnValue([{ timeZone, uses24hourClock: true, firstWeekday: 2 }]);
    return createDevice().read();
};

beforeEach(resetSystem);

test("the region is read from the system", () => {
    expect(readIn("Europe/Vienna")).toEqual({
        zone: "Europe/Vienna",
        languageTags: ["de-AT", "en-GB"],
        hour12: false,
        firstWeekday: 1
    });
});

test.each([
    ["Asia/Kathmandu", "UTC+05:45"],
    ["America/St_Johns", "UTC-02:30"],
    ["Europe/Istanbul", "UTC+03:00"]
])("if the app's data lacked %s, it would be %s", (name, fixed) => {
    jest.advanceTimersByTime(59_500);
    jest.spyOn(moment.tz, "zone").mockReturnValueOnce(null);
    expect(readIn(name).zone).toBe(fixed);
});

test.each([null, "Nowhere/Known"])("a zone of %s still gives a usable one", (name) => {
    expect(isZone(readIn(name).zone)).toBe(true);
});

test("a dialog over the app is not a trip to the background", async () => {
    const listener = jest.fn();
    createDevice().onForegroundChange(listener);
    for (const state of ["inactive", "active", "inactive", "background", "active"]) {
        await setAppState(state);
    }
    expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("settings and subscriptions open the system's own pages", async () => {
    await createDevice().openSettings("app");
    await createDevice().openSettings("subscriptions");
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(Linking.openURL).toHaveBeenCalledWith(
        "https://apps.apple.com/account/subscriptions"
    );
});

test("a wait of 30 days neither fires early nor outlives its cancel", () => {
    const [kept, cancelled] = [jest.fn(), jest.fn()];
    createClock().after(30 * DAY, kept);
    const cancel = createClock().after(30 * DAY, cancelled);
    jest.advanceTimersByTime(30 * DAY - 1);
    expect(kept).not.toHaveBeenCalled();
    cancel();
    jest.advanceTimersByTime(1);
    expect(kept).toHaveBeenCalledTimes(1);
    expect(cancelled).not.toHaveBeenCalled();
});

test("an iPhone gets its own brightness back outside the app and after the night", async () => {
    await Brightness.setBrightnessAsync(0.6);
    const display = createDisplay();
    await Promise.all([display.setBrightness(0.02), display.setBrightness(0)]);
    await setAppState("inactive");
    expect(await Brightness.getBrightnessAsync()).toBe(0.6);

    await Brightness.setBrightnessAsync(0.4);
    await setAppState("active");
    expect(await Brightness.getBrightnessAsync()).toBe(0);
    await display.restoreBrightness();
    expect(await Brightness.getBrightnessAsync()).toBe(0.4);
});

test("Android stays awake without its bar, then gets both back with its brightness", async () => {
    runOn("android");
    const display = createDisplay();
    await display.setNightMode(true);
    expect(activateKeepAwakeAsync).toHaveBeenCalledWith("night");
    await display.setNightMode(false);
    await display.restoreBrightness();
    expect(deactivateKeepAwake).toHaveBeenCalledWith("night");
    expect(NavigationBar.setHidden.mock.calls).toEqual([[true], [false]]);
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});
