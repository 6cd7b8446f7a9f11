import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import Time from "@/components/Shared/Time";

import { renderScreen } from "../support/renderScreen";

test("AM sets no line height of its own, which a phone would crop the digits to", async () => {
    await renderScreen(<Time minute={7 * 60} variant="hero" />, { hour12: true });
    const { style, maxFontSizeMultiplier } = screen.getByText(/^AM$/).props;
    expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
    expect(maxFontSizeMultiplier).toBeUndefined();
});
