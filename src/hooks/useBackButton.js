import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's back button to `onBack`, while there is one and this screen shows. */
export const useBackButton = (onBack) => {
    const focused = useIsFocused();

    useEffect(() => {
        if (!onBack || !focused || Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [focused, onBack]);
};
