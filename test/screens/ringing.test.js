import { fireEvent, screen } from "@testing-library/react-native";

import AlarmAdvice from "@/components/Ringing/AlarmAdvice";
import RingingScreen from "@/components/Ringing/RingingScreen";
import TrackFailureNote from "@/components/Ringing/TrackFailureNote";
import { saveAlarm } from "@/state/actions/alarmActions";

import { daily, ringing, tuesday } from "../support/alarms";
import { renderScreen } from "../support/renderScreen";

jest.mock("@/components/Ringing/RingFace", () => () => {
    throw new Error("Failed on purpose");
});

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("an alarm can be stopped even if its screen fails to draw", async () => {
    const errors = jest.spyOn(console, "error").mockImplementation(() => {});
    const app = await renderScreen(<RingingScreen />, {
        now: tuesday("06:59"),
        alarms: [daily(7)]
    });
    await app.advanceTo(tuesday("07:00"));
    expect(screen.getByRole("button", { name: "Snooze" })).toBeVisible();
    press("Stop");
    expect(ringing(app)).toBeNull();
    await app.settle();
    errors.mockRestore();
});

test.each([
    ["ios", "Silent mode can mute your alarm"],
    ["android", "Keep your alarm reliable"]
])(
    "the advice for %s is said once, when the first alarm is set",
    async (platform, title) => {
        const app = await renderScreen(<AlarmAdvice />, { platform });
        expect(screen.queryByText(title)).toBeNull();
        await app.dispatch(saveAlarm({}));
        expect(screen.getByText(title)).toBeVisible();
        press("Got it");
        await app.dispatch(saveAlarm({ hour: 8 }));
        expect(screen.queryByText(title)).toBeNull();
    }
);

test("a missing track is explained after the ring", async () => {
    const alarms = [daily(7, 0, { soundId: "gone" })];
    const app = await renderScreen(<TrackFailureNote />, {
        now: tuesday("06:59"),
        alarms
    });
    await app.advanceTo(tuesday("07:00"));
    expect(screen.getByText(/no longer on this phone/)).toBeVisible();
    press("Dismiss");
    expect(screen.queryByText(/no longer on this phone/)).toBeNull();
});
