import { snoozeRing, stopRing } from "@/state/actions/ringActions";
import { stopTracking } from "@/state/actions/sessionActions";

import { atMinute, startInBed } from "../../support/inBed";

const DIM = 0.02;

describe("the screen", () => {
    test("is dim and awake, and restored on leaving the app and at the end", async () => {
        const app = await startInBed();
        expect(app.phone.get()).toMatchObject({ nightMode: true, brightness: DIM });
        await app.background();
        expect(app.phone.get().brightness).toBeNull();
        await app.foreground();
        expect(app.phone.get().brightness).toBe(DIM);
        await app.dispatch(stopTracking());
        expect(app.phone.get()).toMatchObject({ nightMode: false, brightness: null });
    });

    test("rises over the last 15 minutes, and stays up through a snooze", async () => {
        const app = await startInBed();
        await app.until(45);
        expect(app.phone.get().brightness).toBe(DIM);
        for (const minute of [46, 46.5, 53, 59, 60]) {
            const before = app.phone.get().brightness;
            await app.until(minute);
            expect(app.phone.get().brightness).toBeGreaterThan(before);
        }
        await app.dispatch(snoozeRing());
        await app.until(62);
        expect(app.phone.get().brightness).toBe(1);
    });

    test.each([
        [
            "with dawn light off",
            { settings: { dawnLight: false }, alarms: [{ hour: 0, minute: 20 }] }
        ],
        ["in a nap", { napMin: 20 }]
    ])("stays dim until the ring %s", async (name, options) => {
        const app = await startInBed(options);
        await app.until(19.9);
        expect(app.phone.get().brightness).toBe(DIM);
        await app.until(20);
        expect(app.phone.get().brightness).toBeNull();
    });
});

test.each([
    ["plays on", "ios", true],
    ["pauses, as no timer could end it,", "android", false]
])("the wind-down tone %s when %s is locked", async (_, platform, plays) => {
    const app = await startInBed({ platform, settings: { windDownMin: 20 } });
    await app.background();
    expect(app.services.speaker.isPlaying()).toBe(plays);
    await app.foreground();
    expect(app.services.speaker.isPlaying()).toBe(true);
    await app.until(20);
    expect(app.services.speaker.isPlaying()).toBe(false);
    expect(app.session().state).toBe("tracking");
});

// The simulated sleeper lies still from minute 27, and stirs from minute 74.
describe("smart wake", () => {
    const smart = {
        premium: true,
        settings: { smartWakeMin: 30 },
        alarms: [{ hour: 1, minute: 30 }]
    };

    test("rings at the first stirring in its window, in place of the set time", async () => {
        const app = await startInBed(smart);
        await app.until(74);
        expect(app.session().state).toBe("tracking");
        await app.until(78);
        expect(app.session()).toMatchObject({
            state: "ringing",
            plannedWake: atMinute(90)
        });
        await app.dispatch(stopRing());
        await app.until(93);
        expect(app.state().ring.active).toBeNull();
        expect(app.phone.get().tray).toEqual([]);
    });

    test.each([
        ["with no stirring", { placement: "nightstand" }, 90],
        ["by default", { settings: {} }, 90],
        ["without Premium", { premium: false }, 90],
        ["in a nap", { napMin: 20 }, 20],
        ["when the phone was only just put down", { alarms: [{ hour: 0, minute: 9 }] }, 9]
    ])("leaves the alarm at its time %s", async (name, options, minute) => {
        const app = await startInBed({ ...smart, ...options });
        await app.until(minute);
        expect(app.session().firstRingAt).toBe(atMinute(minute));
    });
});

describe("a low battery", () => {
    test("stops the sensors at 10%, and the alarm still rings", async () => {
        const app = await startInBed({ battery: { level: 0.11, charging: false } });
        await app.until(50.5);
        expect(app.services.motion.isWatched()).toBe(true);
        await app.setPhone({ battery: { level: Math.fround(0.1), charging: false } });
        await app.until(52);
        expect(app.services.motion.isWatched()).toBe(false);
        expect(app.services.microphone.isOpen()).toBe(false);
        await app.until(59);
        expect(app.phone.get()).toMatchObject({ nightMode: true, brightness: DIM });
        await app.until(60);
        expect(app.services.speaker.isAudible()).toBe(true);
        await app.dispatch(stopRing());
        expect(app.night()).toMatchObject({
            lowBatteryAt: atMinute(51),
            end: atMinute(60)
        });
        expect(app.epochs()[55]).toMatchObject({
            motion: null,
            noiseDb: null,
            stage: null
        });
    });

    test("a charger starts them again, and the sound totals carry on", async () => {
        const app = await startInBed({ premium: true });
        await app.until(20);
        await app.setPhone({ battery: { level: 0.05, charging: false } });
        await app.until(25);
        const { heardSec } = app.session().sounds;
        await app.setPhone({ battery: { level: 0.05, charging: true } });
        await app.until(30);
        expect(app.epochs()[29].motion).not.toBeNull();
        await app.dispatch(stopTracking());
        expect(app.night().sounds.heardSec).toBeGreaterThan(heardSec);
    });
});

test("a display, battery and speaker that fail cost nothing of the night", async () => {
    const app = await startInBed({ settings: { windDownMin: 10 } });
    app.services.display.fail("restoreBrightness");
    app.services.battery.fail("read");
    app.services.speaker.fail("stop");
    await app.until(40);
    await app.dispatch(stopTracking());
    expect(app.night().summary.durationMin).toBe(40);
});
