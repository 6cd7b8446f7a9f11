import { act, fireEvent, screen } from "@testing-library/react-native";

import AlarmScreen from "@/components/Alarm/AlarmScreen";
import { armNap } from "@/state/actions/alarmActions";
import { snoozeRing } from "@/state/actions/ringActions";

import { daily } from "../support/alarms";
import { renderScreen } from "../support/renderScreen";

const press = (role, name) =>
    act(async () => fireEvent.press(screen.getByRole(role, { name })));

test("alarms are listed by time, with their days in the device's week", async () => {
    await renderScreen(<AlarmScreen />, {
        firstWeekday: 0,
        alarms: [
            { hour: 9, repeatDays: [6, 0] },
            { hour: 6, repeatDays: [0, 1, 5, 6] },
            { hour: 7, label: "Train" }
        ]
    });
    const rows = screen.getAllByTestId("classic-alarm");
    [/^06:00Fri–Mon/, /^07:00Train · Once/, /^09:00Sun, Sat/].forEach((text, index) =>
        expect(rows[index]).toHaveTextContent(text)
    );
});

test("at a polar place the alarm stays off until the question is answered", async () => {
    const app = await renderScreen(<AlarmScreen />, {
        zone: "Arctic/Longyearbyen",
        settings: { lat: 78.2, lon: 15.63 }
    });
    await press("switch", "Sunrise alarm");
    expect(app.state().settings.sunriseEnabled).toBe(false);
    await press("button", "Use these limits");
    await app.settle();
    expect(screen.getByRole("switch", { name: "Sunrise alarm" })).toBeChecked();
    expect(screen.getByTestId("wake-time")).toHaveTextContent("08:00");
});

test("a pending snooze shows, and can be cancelled", async () => {
    const app = await renderScreen(<AlarmScreen />, {
        alarms: [{ hour: 22, minute: 1 }]
    });
    await app.advanceTo("2027-01-11T22:01:00Z");
    await app.dispatch(snoozeRing());
    expect(screen.getByText("Snoozing until 22:10")).toBeOnTheScreen();
    await press("button", /cancel the snooze/);
    await app.settle();
    expect(app.pending()).toEqual([]);
});

test("a snoozed alarm counts down to its snooze, and offers no skip", async () => {
    const app = await renderScreen(<AlarmScreen />, { alarms: [daily(22, 1)] });
    expect(screen.getByText("Skip next")).toBeOnTheScreen();
    await app.advanceTo("2027-01-11T22:01:20Z");
    await app.dispatch(snoozeRing());
    expect(screen.getByText(/^Rings in 9\smin$/)).toBeOnTheScreen();
    expect(screen.queryByText("Skip next")).toBeNull();
});

test("a nap's alarm that is left armed shows, and can be cancelled", async () => {
    const app = await renderScreen(<AlarmScreen />);
    await app.dispatch(armNap(Date.parse("2027-01-11T22:45:00Z")));
    expect(screen.getByText("Rings at 22:45")).toBeOnTheScreen();
    await press("button", "Cancel");
    await app.settle();
    expect(app.pending()).toEqual([]);
});

test("an alarm that nobody answered leaves a note", async () => {
    const app = await renderScreen(<AlarmScreen />, {
        alarms: [{ hour: 22, minute: 1 }]
    });
    await app.advanceTo("2027-01-11T23:10:00Z");
    expect(screen.getByText(/You missed your 22:01 alarm/)).toBeOnTheScreen();
    await press("button", "Dismiss");
    expect(screen.queryByText(/You missed/)).toBeNull();
});

test("a plan that the system refuses is shown", async () => {
    const app = await renderScreen(<AlarmScreen />, { alarms: [{ enabled: false }] });
    app.services.scheduler.fail("schedule");
    await press("switch", /Alarm at 07:00/);
    await app.settle();
    expect(screen.getByText("Some alarms could not be set")).toBeOnTheScreen();
});
