import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { AppState, Platform } from "react-native";

import { createTurns } from "@/utils/inTurn";

const KEEP_AWAKE_TAG = "night";

/** Android dims only the app's window. */
const windowBrightness = () => ({
    setBrightness: Brightness.setBrightnessAsync,
    restoreBrightness: Brightness.restoreSystemBrightnessAsync
});

/** iOS dims the whole phone, so its own level is put back whenever the app is left. */
const screenBrightness = () => {
    const inTurn = createTurns();
    let wanted = null;
    let original = null;

    const apply = async () => {
        const level = AppState.currentState === "active" ? wanted : null;
        if (level !== null) {
            original ??= await Brightness.getBrightnessAsync();
            await Brightness.setBrightnessAsync(level);
        } else if (original !== null) {
            await Brightness.setBrightnessAsync(original);
            original = null;
        }
    };

    const setBrightness = (level) => {
        wanted = level;
        return inTurn(apply);
    };

    AppState.addEventListener("change", () => inTurn(apply));
    return { setBrightness, restoreBrightness: () => setBrightness(null) };
};

export const createDisplay = () => ({
    ...(Platform.OS === "android" ? windowBrightness() : screenBrightness()),
    setNightMode: async (on) => {
        if (Platform.OS === "android") NavigationBar.setHidden(on);
        await (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG);
    }
});
