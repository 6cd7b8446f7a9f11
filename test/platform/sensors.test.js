import { BatteryState, getPowerStateAsync } from "expo-battery";
import * as Location from "expo-location";
import { Accelerometer } from "expo-sensors";

import { createBattery } from "../../platform/battery";
import { createLocator } from "../../platform/locator";
import { createMotion } from "../../platform/motion";
import { createEvent, resetSystem } from "./support/system";

jest.mock("expo-battery");
jest.mock("expo-location");
jest.mock("expo-sensors", () => ({
    Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() }
}));

beforeEach(resetSystem);

test("motion is sampled ten times a second until it is no longer watched", () => {
    const [samples, onSample] = [createEvent(), jest.fn()];
    Accelerometer.addListener.mockImplementation(samples.add);
    const stop = createMotion().watch(onSample);
    samples.emit({ x: 0.1, y: 0.2, z: -1 });
    stop();
    samples.emit({ x: 0, y: 0, z: -1 });
    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(100);
    expect(onSample.mock.calls).toEqual([[0.1, 0.2, -1]]);
});

test("a fix is coarse, and is never geocoded", async () => {
    const coords = { latitude: 51.5, longitude: -0.1 };
    Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
    expect(await createLocator().locate()).toEqual({ lat: 51.5, lon: -0.1 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false
    });
    expect(Location.reverseGeocodeAsync).not.toHaveBeenCalled();
});

test.each([
    ["fails", () => Promise.reject(new Error("Location is off"))],
    ["takes over 15 s", () => new Promise(() => {})]
])("a fix that %s is null", async (_, find) => {
    Location.getCurrentPositionAsync.mockImplementationOnce(find);
    const fix = createLocator().locate();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await fix).toBeNull();
});

test.each([
    ["UNPLUGGED", Math.fround(0.1), { level: 0.1, charging: false }],
    ["NOT_CHARGING", 0.8, { level: 0.8, charging: true }],
    ["FULL", 1, { level: 1, charging: true }],
    ["UNKNOWN", -1, null]
])("a battery that is %s at %d reads %j", async (state, batteryLevel, expected) => {
    getPowerStateAsync.mockResolvedValue({
        batteryLevel,
        batteryState: BatteryState[state]
    });
    expect(await createBattery().read()).toEqual(expected);
});
