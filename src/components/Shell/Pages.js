import { Stack } from "expo-router";

import Sky from "@/components/Sky/Sky";
import { colors } from "@/theme";

import Boundary from "./Boundary";
import ScreenFailure from "./ScreenFailure";

const OPTIONS = {
    headerShown: false,
    animation: "fade",
    // Sliders and the timeline are dragged sideways, so only the edge swipes back.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.night }
};

const renderPage = ({ children }) => (
    <Sky>
        <Boundary fallback={ScreenFailure}>{children}</Boundary>
    </Sky>
);

const Pages = () => <Stack screenOptions={OPTIONS} screenLayout={renderPage} />;

export default Pages;
