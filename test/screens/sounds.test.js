import { fireEvent, screen } from "@testing-library/react-native";

import NightSounds from "@/components/Sounds/NightSounds";
import SoundSettings from "@/components/Sounds/SoundSettings";
import { clipsKey } from "@/state/storage/keys";
import { finishNight } from "@/utils/sleep/finishNight";
import { clipUri } from "@/utils/sound/clipFiles";
import { packClip } from "@/utils/sound/clipLog";
import { toMs } from "@/utils/time/units";

import { createTestServices } from "../services";
import { renderScreen } from "../support/renderScreen";

const AT = toMs("2027-01-11T06:20:00Z");
const CLIP = packClip({
    id: "a",
    at: AT,
    type: "snore",
    durationSec: 9,
    peakDb: -30,
    waveform: [0, 1]
});

const { night } = finishNight({
    id: "heard",
    state: "done",
    start: "2027-01-11T04:00:00Z",
    end: "2027-01-11T12:00:00Z",
    zone: "America/New_York",
    sounds: { snoreSec: 1500, talkSec: 0, noiseSec: 0, snoreDb: -38 }
});

const withOneClip = () => {
    const { files } = createTestServices();
    files.contents.set(clipUri(night.id, AT), new Uint8Array(288_000));
    return { services: { files }, stored: { [clipsKey(night.id)]: { clips: [CLIP] } } };
};

test("a clip shows in its night's zone, and a screen reader can delete it", async () => {
    const app = await renderScreen(<NightSounds night={night} />, {
        premium: true,
        ...withOneClip()
    });

    fireEvent(screen.getByLabelText(/Play: Snoring, 01:20/), "accessibilityAction", {
        nativeEvent: { actionName: "delete" }
    });
    await app.settle();
    expect(screen.getByText("No clips are kept for this night.")).toBeTruthy();
    expect(app.services.files.contents.size).toBe(0);
});

test("a free user can switch detection off, and delete clips from their Premium days", async () => {
    const app = await renderScreen(<SoundSettings />, withOneClip());

    fireEvent.press(screen.getByRole("switch"));
    fireEvent.press(screen.getByText(/288.kB of 500.MB/));
    fireEvent.press(screen.getByText("Delete"));
    await app.settle();

    expect(app.stored("settings").soundDetectionEnabled).toBe(false);
    expect(app.services.files.contents.size).toBe(0);
});

test("a refused microphone leads to the system's settings", async () => {
    const app = await renderScreen(<SoundSettings />, {
        permissions: { microphone: "denied" }
    });

    fireEvent.press(screen.getByText("Allow microphone"));
    await app.settle();
    expect(app.services.calls).toContain("device.openSettings");
});
