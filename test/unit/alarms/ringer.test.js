import { snoozeRing, stopRing } from "@/state/actions/ringActions";
import { goToBed } from "@/state/actions/sessionActions";
import { eraseAllData } from "@/state/actions/storageActions";
import { selectMissed, selectSleepOnUntil } from "@/state/selectors/alarmSelectors";
import { HOUR, MINUTE, SECOND, toMs } from "@/utils/time/units";

import {
    daily,
    leftToday,
    ringing,
    short,
    startMorning,
    startRinging,
    timesOf,
    tuesday
} from "../../support/alarms";

const playing = (app) => app.services.speaker.playing();

test("an open app rings by itself, looping and vibrating, even without notifications", async () => {
    const app = await startRinging({
        alarms: [daily(7, 0, { soundId: "marimba", gradual: false })],
        permissions: { notifications: "denied" }
    });
    expect(playing(app)).toEqual({ source: { tone: "marimba" }, loop: true, volume: 1 });
    expect(app.phone.get().vibrating).toBe(true);
    await app.dispatch(stopRing());
    expect([playing(app), app.phone.get().vibrating]).toEqual([null, false]);
});

test("gradual volume rises from 10% to 100% over 60 s", async () => {
    const app = await startRinging();
    for (const volume of [0.1, 0.55, 1, 1]) {
        expect(playing(app).volume).toBeCloseTo(volume);
        await app.advance(30 * SECOND);
    }
    expect(app.services.calls.filter((call) => call === "speaker.play")).toHaveLength(1);
});

test("Android goes to full volume before it stops the app's timers", async () => {
    const app = await startRinging({ platform: "android" });
    await app.background();
    expect(playing(app).volume).toBe(1);
});

describe("the media volume", () => {
    test.each([
        ["Stop", stopRing],
        ["Snooze", snoozeRing],
        ["Delete all data", eraseAllData]
    ])("is raised for the ring and put back by %s", async (_, end) => {
        const app = await startRinging({ mediaVolume: 0 });
        expect(app.services.speaker.isAudible()).toBe(true);
        await app.dispatch(end());
        expect(app.phone.get().mediaVolume).toBe(0);
    });

    test("is put back after a kill in the middle of the ring", async () => {
        const app = await startRinging({ mediaVolume: 0.2 });
        await app.reopen();
        expect(app.phone.get().mediaVolume).toBe(0.6);
        await app.dispatch(stopRing());
        expect(app.phone.get().mediaVolume).toBe(0.2);
    });

    test("is left alone when it is loud enough", async () => {
        const app = await startRinging({ mediaVolume: 0.9 });
        await app.dispatch(stopRing());
        expect(app.services.calls).not.toContain("speaker.setMediaVolume");
    });

    test.each(["fail", "hold"])(
        "does not delay the sound if reading it should %s",
        async (upset) => {
            const app = await startMorning();
            app.services.speaker[upset]("getMediaVolume");
            await app.advanceTo(tuesday("07:00"));
            expect(app.services.speaker.isAudible()).toBe(true);
        }
    );
});

describe("the user's own track", () => {
    const track = {
        id: "song",
        kind: "user",
        name: "Song",
        fileUri: "tracks/song.mp3",
        durationSec: 90
    };

    test.each([
        [null, [track], 9, { fileUri: track.fileUri }],
        ["unplayable", [track], 0, { tone: "daybreak" }],
        ["missing", [], 0, { tone: "daybreak" }]
    ])(
        "plays, or the default tone does and the reason is kept: %s",
        async (failure, sounds, bytes, source) => {
            const app = await startMorning({
                alarms: [daily(7, 0, { soundId: "song" })],
                stored: { sounds }
            });
            await app.services.files.write(track.fileUri, new Uint8Array(bytes));
            await app.advanceTo(tuesday("07:00"));
            expect(playing(app).source).toEqual(source);
            await app.dispatch(stopRing());
            expect(app.stored("ring").trackFailure).toBe(failure);
        }
    );
});

test("a ring that cannot start, as in a phone call, starts when it can", async () => {
    const app = await startMorning({ alarms: [daily(7, 0, { soundId: "bugle" })] });
    const hangUp = app.services.speaker.fail("play");
    await app.advanceTo(tuesday("07:03"));
    hangUp();
    await app.advance(5 * SECOND);
    expect(playing(app).source).toEqual({ tone: "bugle" });
});

test("unanswered, it rings 15 minutes and rests 5, three times, and is then missed", async () => {
    const app = await startRinging();
    let heard = "";
    for (let step = 0; step < 13; step++) {
        heard += playing(app) ? "R" : ringing(app) ? "." : "x";
        await app.advance(5 * MINUTE);
    }
    expect(heard).toBe("RRR.RRR.RRR.x");
    expect(short(selectMissed(app.state()).at)).toBe("01-12 07:00");
});

test("a ring cut short by a kill is not taken up after 30 minutes", async () => {
    const app = await startRinging();
    app.kill();
    await app.advance(45 * MINUTE);
    await app.reopen();
    expect([ringing(app), playing(app)]).toEqual([null, null]);
});

describe("in Night mode", () => {
    const startInBed = async (options) => {
        const app = await startMorning(options);
        await app.dispatch(goToBed());
        return app;
    };

    test("notifications stay armed behind the ring, and the follow-ups sound", async () => {
        const app = await startInBed({ settings: { windDownMin: 0 } });
        expect(leftToday(app)).toEqual(["07:00", "07:01", "07:02"]);
        await app.advanceTo(tuesday("07:02"));
        expect(app.services.speaker.isAudible()).toBe(true);
        const { tray } = app.phone.get();
        expect([timesOf(tray), timesOf(tray, "follow-up")]).toEqual([
            [],
            ["01-12 07:01", "01-12 07:02"]
        ]);
    });

    test.each([
        [startInBed, 19, toMs(tuesday("19:00"))],
        [startInBed, 20, null],
        [startMorning, 8, null]
    ])(
        "Sleep on needs a night, and another alarm within 12 h: %p, %i",
        async (start, hour, until) => {
            const app = await start({ alarms: [daily(7), daily(hour)] });
            await app.advanceTo(tuesday("07:00"));
            expect(selectSleepOnUntil(app.state())).toBe(until);
        }
    );

    test("an alarm that passed while the app was suspended is missed, and ends the night", async () => {
        const app = await startInBed();
        await app.background();
        await app.jump(3 * HOUR);
        await app.foreground();
        expect([ringing(app), app.state().session]).toEqual([null, null]);
        expect(short(selectMissed(app.state()).at)).toBe("01-12 07:00");
    });
});
