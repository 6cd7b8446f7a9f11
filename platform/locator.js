import * as Location from "expo-location";

import { MINUTE, SECOND } from "@/utils/time/units";
import { within } from "@/utils/within";

import { after } from "./clock";

const PATIENCE = 15 * SECOND;
// Shorter than any flight, so a remembered fix is never the place that was left.
const FRESH_FOR = 10 * MINUTE;

const findPosition = async () =>
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR })) ??
    Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        // A fix is also taken unasked, after a change of zone.
        mayShowUserSettingsDialog: false
    });

export const createLocator = () => ({
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () =>
        (await Location.requestForegroundPermissionsAsync()).status,
    locate: async () => {
        const position = await within(after, PATIENCE, findPosition()).catch(() => null);
        return (
            position && { lat: position.coords.latitude, lon: position.coords.longitude }
        );
    }
});
