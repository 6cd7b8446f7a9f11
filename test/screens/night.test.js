import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { useSelector } from "react-redux";

import GoToBedBar from "@/components/Night/GoToBedBar";
import NightScreen from "@/components/Night/NightScreen";
import { selectSession } from "@/state/selectors/sessionSelectors";

import { renderScreen } from "../support/renderScreen";

const Bedroom = () => (useSelector(selectSession) ? <NightScreen /> : <GoToBedBar />);

const tapThrough = async (options, ...names) => {
    const app = await renderScreen(<Bedroom />, { alarms: [{ hour: 7 }], ...options });
    for (const name of names) {
        fireEvent.press(screen.getByRole("button", { name }));
        await app.settle();
    }
    return app;
};

afterEach(() => jest.restoreAllMocks());

test("Android's back button asks before the night ends", async () => {
    const app = await tapThrough({});
    jest.replaceProperty(Platform, "OS", "android");
    const listen = jest.spyOn(BackHandler, "addEventListener");
    fireEvent.press(screen.getByRole("button", { name: "Go to bed" }));
    await app.settle();

    const [, onBack] = listen.mock.calls.at(-1);
    act(() => expect(onBack()).toBe(true));
    expect(screen.getByText("Stop tracking?")).toBeOnTheScreen();
    expect(app.state().session.end).toBeNull();
});

describe("the first Go to bed", () => {
    const unasked = { permissions: { microphone: "undetermined" } };

    test("explains the microphone, and then asks for it", async () => {
        const app = await tapThrough(unasked, "Go to bed", "Continue");
        expect(app.state().session.micUsed).toBe(true);
        expect(screen.queryByText("Sounds are off")).toBeNull();
    });

    test("does not ask someone who wants no sounds", async () => {
        const app = await tapThrough(unasked, "Go to bed", "Track without sounds");
        expect(app.services.calls).not.toContain("microphone.requestPermission");
        expect(screen.getByText("Sounds are off")).toBeOnTheScreen();
    });
});

test("a low battery is warned of, and the Night screen says what it means", async () => {
    await tapThrough(
        { battery: { level: 0.08, charging: false } },
        "Go to bed",
        "Continue anyway"
    );
    expect(screen.getByText(/what is left is kept for the alarm/)).toBeOnTheScreen();
});

test("smart wake leads a free user to the paywall, and the night goes on", async () => {
    const app = await tapThrough({}, "Go to bed", "Night options");
    fireEvent.press(screen.getAllByRole("radio", { name: "20 min" }).at(-1));
    await app.settle();
    expect(screen).toHavePathname("/paywall");
    expect(app.state()).toMatchObject({
        settings: { smartWakeMin: 0 },
        session: { end: null }
    });
});
