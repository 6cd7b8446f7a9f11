import { screen } from "@testing-library/react-native";

import Remarks from "@/components/NightDetail/Remarks";
import NightSounds from "@/components/Sounds/NightSounds";

import { renderScreen } from "../support/renderScreen";
import { sleepOn } from "../support/sleeps";

const tracked = (times, fields) =>
    sleepOn("2027-01-11", times, { origin: "tracked", ...fields });

const renderSounds = (sounds) =>
    renderScreen(<NightSounds night={tracked("23:00-07:00", { sounds })} />, {
        premium: true
    });

test("a staged night says how much of its time asleep no sensor covered", async () => {
    const stageMinutes = { awake: 20, light: 200, deep: 100, rem: 40 };
    const night = tracked("23:00-07:00", {
        summary: { staging: "staged", stageMinutes }
    });
    await renderScreen(<Remarks night={night} />);
    expect(screen.getByText(/no sensor data for 2\sh of this night/)).toBeTruthy();
});

test.each([
    ["21:00-21:02", 0],
    ["23:00-07:00", 1]
])("the phone's place is blamed for %s %i time(s)", async (times, count) => {
    await renderScreen(
        <Remarks night={tracked(times, { summary: { staging: "still" } })} />
    );
    expect(screen.queryAllByText("No movement sensed")).toHaveLength(count);
});

test("a night that was barely heard is not called quiet", async () => {
    await renderSounds({ heardSec: 120, snoreSec: 0 });
    expect(screen.getByText("No clips are kept for this night.")).toBeTruthy();
});

test("a shortened night says that its sound totals cover more", async () => {
    await renderSounds({ heardSec: 86_400, snoreSec: 0, talkSec: 36_000 });
    expect(screen.getByText(/whole recording \(24\sh\)/)).toBeTruthy();
});
