import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button and gesture while the screen has the focus. */
export const useBackButton = (onBack) =>
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== "android") return;
            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack])
    );
