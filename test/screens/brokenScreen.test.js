import { fireEvent, screen } from "@testing-library/react-native";

import AlarmScreen from "@/components/Alarm/AlarmScreen";
import Pages from "@/components/Shell/Pages";

import { daily, leftToday, ringing, tuesday } from "../support/alarms";
import { renderApp } from "../support/renderApp";

jest.mock("@/components/Alarm/AlarmScreen", () => jest.fn());
jest.mock("@/components/Shell/Pages", () => jest.fn());

beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    Pages.mockImplementation(jest.requireActual("@/components/Shell/Pages").default);
});

test.each([
    ["a screen", AlarmScreen],
    ["the navigator", Pages]
])("an alarm rings and stops though %s has thrown", async (_, Broken) => {
    Broken.mockImplementation(() => {
        throw new Error("Failed on purpose");
    });
    const app = await renderApp({
        now: tuesday("06:59"),
        settings: { onboarded: true },
        alarms: [daily(7)]
    });
    expect(screen.getByTestId("failure")).toBeVisible();

    await app.advanceTo(tuesday("07:00"));
    expect(app.services.speaker.isAudible()).toBe(true);

    fireEvent.press(screen.getByRole("button", { name: "Stop" }));
    await app.settle();
    expect(ringing(app)).toBeNull();
    expect(app.services.speaker.playing()).toBeNull();
    expect(leftToday(app)).toEqual([]);
});
