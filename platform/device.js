import { getRandomValues } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";

import { usableZone } from "./zone";

const SUBSCRIPTION_PAGES = {
    ios: "https://apps.apple.com/account/subscriptions",
    android: "https://play.google.com/store/account/subscriptions"
};

export const createDevice = () => ({
    platform: Platform.OS,
    read: () => {
        const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
        return {
            zone: usableZone(timeZone),
            languageTags: getLocales().map(({ languageTag }) => languageTag),
            hour12: !uses24hourClock,
            firstWeekday: firstWeekday - 1
        };
    },
    onForegroundChange: (listener) => {
        let last = AppState.currentState;
        const subscription = AppState.addEventListener("change", (state) => {
            // iOS is "inactive" under a dialog or Control Centre, with the app running on.
            if (state === "inactive" || state === last) return;
            last = state;
            listener(state === "active");
        });
        return () => subscription.remove();
    },
    openSettings: (page) =>
        page === "subscriptions"
            ? Linking.openURL(SUBSCRIPTION_PAGES[Platform.OS])
            : Linking.openSettings(),
    randomBytes: (count) => getRandomValues(new Uint8Array(count))
});
