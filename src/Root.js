import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import LaunchFailure from "@/components/Shell/LaunchFailure";
import Layers from "@/components/Shell/Layers";
import Providers from "@/components/Shell/Providers";
import Routes from "@/components/Shell/Routes";
import { useLaunch } from "@/hooks/useLaunch";
import { openApp } from "@/runtime/openApp";
import { colors, fonts } from "@/theme";

const ROUTES = require.context("../app", true, /\.js$/);
const FONTS = {
    [fonts.regular]: Roboto_400Regular,
    [fonts.medium]: Roboto_500Medium,
    ...Ionicons.font
};

SplashScreen.preventAutoHideAsync();

/** The whole app, on whichever services its entry hands in. */
const Root = ({ services, onOpen }) => {
    const { app, error, retry } = useLaunch(openApp, services);
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const ready = Boolean((app || error) && (fontsLoaded || fontError));

    useEffect(() => {
        if (app) onOpen?.(app);
    }, [app, onOpen]);

    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style="light" />
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {ready && error && (
                    <LaunchFailure
                        error={error}
                        device={services.device}
                        onRetry={retry}
                    />
                )}
                {ready && app && (
                    <Providers app={app}>
                        <Layers>
                            <Routes context={ROUTES} />
                        </Layers>
                    </Providers>
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.night } });

export default Root;
