import { fireEvent, screen } from "@testing-library/react-native";

import { saveNight } from "@/state/actions/nightActions";

import { addSampleNights } from "../support/addSampleNights";
import { renderApp } from "../support/renderApp";
import { LONDON } from "../support/seed";

test("a listed night opens with its timeline, which then follows its epochs", async () => {
    const app = await renderApp({
        settings: { ...LONDON, onboarded: true },
        premium: true
    });
    const [{ night, epochs }] = await addSampleNights(app, { count: 1 });
    fireEvent.press(screen.getByRole("tab", { name: /Sleep$/ }));
    await app.settle();

    fireEvent.press(screen.getByTestId("night-row"));
    expect(screen.getByTestId("night-timeline")).toBeOnTheScreen();
    await app.settle();
    expect(screen.queryByText("No sensor data")).toBeNull();

    const cutShort = { ...epochs, minutes: epochs.minutes.slice(0, 400) };
    await app.dispatch(saveNight({ ...night }, cutShort));
    expect(screen.getByText("No sensor data")).toBeOnTheScreen();
});
