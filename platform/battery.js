import { BatteryState, getPowerStateAsync } from "expo-battery";

// A phone that holds its charge at 80% overnight is "not charging", and on its charger.
const ON_CHARGER = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const createBattery = () => ({
    read: async () => {
        const power = await getPowerStateAsync().catch(() => null);
        if (!power || power.batteryLevel < 0) return null;
        return {
            // The level is a 32-bit float, in which 10% is a little over 0.1.
            level: Math.round(power.batteryLevel * 100) / 100,
            charging: ON_CHARGER.includes(power.batteryState)
        };
    }
});
