import { SafeAreaProvider } from "react-native-safe-area-context";

import Layers from "@/components/Shell/Layers";

import DateInput from "../../platform/pickers/DateInput";
import TimeInput from "../../platform/pickers/TimeInput";
import { renderRoutes } from "./renderScreen";

const METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 }
};

const Frame = ({ children }) => (
    <SafeAreaProvider initialMetrics={METRICS}>
        <Layers>{children}</Layers>
    </SafeAreaProvider>
);

/** Renders the real routes as Root nests them, with the phone's own pickers. */
export const renderApp = (options) =>
    renderRoutes(
        "app",
        { services: { pickers: { DateInput, TimeInput } }, ...options },
        Frame
    );
