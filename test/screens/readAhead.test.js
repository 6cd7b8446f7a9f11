import { fireEvent, screen } from "@testing-library/react-native";

import { commitData, loadHistory, saveNight } from "@/state/actions/nightActions";

import { makeSampleNights } from "../../dev/sampleNights";
import { renderApp } from "../support/renderApp";
import { LONDON } from "../support/seed";

test("a listed night opens with its timeline, which then follows its epochs", async () => {
    const app = await renderApp({
        settings: { ...LONDON, onboarded: true },
        premium: true
    });
    const records = makeSampleNights({
        count: 1,
        now: app.now(),
        zone: "Europe/London",
        place: LONDON
    });
    await app.dispatch(loadHistory());
    await app.dispatch(commitData({ records }));
    fireEvent.press(screen.getByRole("tab", { name: /Sleep$/ }));
    await app.settle();

    fireEvent.press(screen.getByTestId("night-row"));
    expect(screen.getByTestId("night-timeline")).toBeOnTheScreen();
    await app.settle();
    expect(screen.queryByText("No sensor data")).toBeNull();

    const [{ night, epochs }] = records;
    const cutShort = { ...epochs, minutes: epochs.minutes.slice(0, 400) };
    await app.dispatch(saveNight({ ...night }, cutShort));
    expect(screen.getByText("No sensor data")).toBeOnTheScreen();
});
