import { goToBed, stopTracking } from "@/state/actions/sessionActions";
import { settingsChanged } from "@/state/actions/settingsActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { selectRingToSkip } from "@/state/selectors/sessionSelectors";
import { HOUR, MINUTE } from "@/utils/time/units";

import { atMinute, startInBed } from "../../support/inBed";

describe("wind-down", () => {
    test("the soft tone fades out, and then tracking and listening begin", async () => {
        const app = await startInBed({ settings: { windDownMin: 10 } });
        const { speaker, microphone } = app.services;
        expect(app.session()).toMatchObject({
            state: "winding",
            alarmSource: "alarm-1",
            plannedWake: atMinute(60)
        });
        expect(speaker.playing()).toEqual({
            source: { tone: "drift" },
            loop: true,
            volume: 0.5
        });
        expect(speaker.isAudible()).toBe(true);
        await app.until(9.5);
        expect(speaker.playing().volume).toBeLessThan(0.1);
        await app.until(10);
        expect(app.session().state).toBe("tracking");
        expect(speaker.playing()).toBeNull();
        expect(microphone.isOpen()).toBe(true);
    });

    test("it can be begun and ended from the bed, and the choice is kept", async () => {
        const app = await startInBed();
        expect(app.session().state).toBe("tracking");
        await app.dispatch(settingsChanged({ windDownMin: 30 }));
        expect(app.session().state).toBe("winding");
        expect(app.services.speaker.isAudible()).toBe(true);
        await app.until(15);
        await app.dispatch(settingsChanged({ windDownMin: 10 }));
        expect(app.session().state).toBe("tracking");
        expect(app.stored("settings").windDownMin).toBe(10);
    });
});

test("only one Session is open at a time", async () => {
    const app = await startInBed();
    const before = app.session();
    await app.dispatch(goToBed(20));
    expect(app.session()).toBe(before);
    expect(app.ringTimes()).toEqual([atMinute(60)]);
});

describe("Stop tracking", () => {
    test.each([
        [29.9, "aborted"],
        [30, "done"]
    ])(
        "at %s minutes is %s, and leaves only the alarm running",
        async (minute, state) => {
            const app = await startInBed();
            await app.until(minute);
            await app.dispatch(stopTracking());
            expect(app.session()).toBeNull();
            expect(app.night()).toMatchObject({
                state,
                end: atMinute(minute),
                endedBy: "user",
                actualWake: null
            });
            expect(app.ringTimes()).toEqual([atMinute(60)]);
            expect(app.services.motion.isWatched()).toBe(false);
            expect(app.services.microphone.isOpen()).toBe(false);
        }
    );

    test("offers to skip an alarm only once it is within 2 hours", async () => {
        const app = await startInBed({ alarms: [{ hour: 2, minute: 10 }] });
        await app.until(9);
        expect(selectRingToSkip(app.state())).toBeNull();
        await app.until(10);
        await app.dispatch(stopTracking(selectRingToSkip(app.state())));
        expect(app.ringTimes()).toEqual([]);
    });
});

describe("the wall clock", () => {
    const gapsOf = (app) =>
        app.epochs().flatMap(({ motion }, minute) => (motion === null ? [minute] : []));

    test("minutes in which the app was suspended are gaps", async () => {
        const app = await startInBed();
        await app.until(5);
        await app.jump(3 * MINUTE);
        await app.until(12);
        expect(app.epochs()).toHaveLength(12);
        expect(gapsOf(app)).toEqual([5, 6, 7]);
    });

    test("so are those that Android spends in the background", async () => {
        const app = await startInBed({ platform: "android" });
        await app.until(5);
        await app.background();
        await app.until(7);
        await app.foreground();
        await app.until(9);
        expect(gapsOf(app)).toEqual([5, 6]);
    });

    test("a clock that is set back overwrites nothing", async () => {
        const app = await startInBed();
        await app.until(10);
        const before = app.epochs();
        await app.jump(-20 * MINUTE);
        await app.until(12);
        expect(app.epochs()).toEqual([...before, expect.anything(), expect.anything()]);
    });

    test("a night keeps the zone that it began in", async () => {
        const app = await startInBed({ alarms: [] });
        await app.setPhone({ zone: "Asia/Tokyo" });
        await app.until(35);
        await app.dispatch(stopTracking());
        expect(app.night()).toMatchObject({
            zone: "Europe/London",
            summary: { durationMin: 35 }
        });
    });

    test("a forgotten night closes after a day", async () => {
        const app = await startInBed({ alarms: [] });
        await app.jump(23.9 * HOUR);
        await app.until(25 * 60);
        expect(app.night()).toMatchObject({ endedBy: "timeout", end: atMinute(24 * 60) });
    });
});

test.each([
    ["refused", { permissions: { microphone: "denied" } }],
    ["switched off", { settings: { soundDetectionEnabled: false } }]
])("with the microphone %s, only motion is tracked", async (name, options) => {
    const app = await startInBed(options);
    await app.until(2);
    expect(app.session().micUsed).toBe(false);
    expect(app.services.calls).not.toContain("microphone.start");
    expect(app.epochs()[1]).toMatchObject({ motion: expect.any(Number), noiseDb: null });
});

test("a free user's microphone gives the noise level", async () => {
    const app = await startInBed();
    await app.until(2);
    expect(app.epochs()[1].noiseDb).toBeCloseTo(-65, -1);
});

test("Delete all data stops a running night, which leaves nothing behind", async () => {
    const app = await startInBed({ premium: true });
    await app.until(40);
    await app.dispatch(eraseAllData());
    await app.until(45);
    expect([...app.services.storage.contents.keys()]).toEqual([]);
    expect(app.night()).toBeUndefined();
    expect(app.services.motion.isWatched()).toBe(false);
    expect(app.phone.get()).toMatchObject({ nightMode: false, brightness: null });
});
