import { entitlementChanged } from "@/state/actions/entitlementActions";
import { stopRing } from "@/state/actions/ringActions";
import { stopTracking } from "@/state/actions/sessionActions";
import { selectNights } from "@/state/selectors/nightSelectors";
import { epochsKey } from "@/state/storage/keys";
import { DEFAULT_TONE, WIND_DOWN_TONE } from "@/utils/model/alarm";
import { unpackMinutes } from "@/utils/sleep/epochCodec";
import { markedSpans } from "@/utils/sound/clipLog";
import { MINUTE, SECOND, toMs } from "@/utils/time/units";

import { beep, hiss, recording, repeated, snore } from "../../support/sounds";
import { startListeningNight } from "./listeningNight";

const AT_22_30 = [{ hour: 22, minute: 30 }];

const endNight = async (app) => {
    await app.dispatch(stopTracking());
    return selectNights(app.state())[0];
};

const expectNear = (iso, ms) =>
    expect(Math.abs(toMs(iso) - ms)).toBeLessThan(2.5 * SECOND);

test("a sound becomes a file, then a Clip that points to it", async () => {
    const app = await startListeningNight();
    const release = app.services.files.hold("write");
    await app.hearBang();
    expect(app.clips()).toEqual([]);

    release();
    await app.settle();
    const [clip] = app.clips();
    expect(clip).toMatchObject({ sessionId: app.id, type: "noise", durationSec: 3.5 });
    expect(clip.peakDb).toBeCloseTo(-30, 0);
    expect(clip.t).toBe("2027-01-11T22:00:03.000Z");
    expect(app.fileUris()).toEqual([clip.fileUri]);
});

test("a long episode gives one clip every 10 minutes, and all of it is counted", async () => {
    const app = await startListeningNight();
    const minute = recording(60, [{ atSec: 2, sound: repeated(snore(), 15, 4) }]);
    for (let count = 0; count < 12; count++)
        await app.services.microphone.hear(minute.samples);
    const { sounds } = await endNight(app);

    expect(app.clips().map(({ type, durationSec }) => [type, durationSec])).toEqual([
        ["snore", 15],
        ["snore", 15]
    ]);
    expect(sounds.snoreSec / 60).toBeCloseTo(12, 0);
    expect(sounds.snoreDb).toBe(-30);
    expect(markedSpans(app.log()).map(({ start, end }) => end - start)).toEqual([
        12 * MINUTE
    ]);
});

test("a sound still going on when the night ends is kept", async () => {
    const app = await startListeningNight();
    await app.services.microphone.hear(
        recording(6, [{ atSec: 4, sound: hiss(2) }]).samples
    );

    expect((await endNight(app)).sounds.noiseSec).toBe(2);
    expect(app.clips()).toHaveLength(1);
});

test("the audio session goes from wind-down to listening to ringing", async () => {
    const app = await startListeningNight({
        settings: { windDownMin: 10 },
        alarms: AT_22_30
    });
    const { calls, microphone, speaker } = app.services;
    const heard = () => speaker.isAudible() && speaker.playing().source.tone;

    await app.advance(MINUTE);
    expect(heard()).toBe(WIND_DOWN_TONE);
    await app.advance(10 * MINUTE);
    expect([speaker.playing(), microphone.isOpen()]).toEqual([null, true]);
    await app.advance(19 * MINUTE);
    expect(heard()).toBe(DEFAULT_TONE);

    expect(calls.filter((call) => /\.(play|start|stop)$/.test(call))).toEqual([
        "speaker.play",
        "speaker.stop",
        "microphone.start",
        "microphone.stop",
        "speaker.play"
    ]);
});

test("after a phone call it listens again, and clips keep their true time", async () => {
    const app = await startListeningNight();
    const { microphone } = app.services;
    await app.hearBang();

    microphone.interrupt();
    const hangUp = microphone.fail("start");
    await app.advance(20 * MINUTE);
    hangUp();
    await app.advance(5 * SECOND);

    const resumedAt = app.now();
    await app.hearBang();
    expect(app.clips()).toHaveLength(2);
    expectNear(app.clips()[1].t, resumedAt + 3 * SECOND);
});

test("a stream that goes dead is restarted", async () => {
    const app = await startListeningNight();
    app.services.microphone.interrupt();
    await app.advance(10 * SECOND);

    await app.hearBang();
    expect(app.clips()).toHaveLength(1);
});

test("a microphone that gives only zeros is not a night without snoring", async () => {
    const app = await startListeningNight();
    await app.services.microphone.hear(new Float32Array(130 * 16000));

    expect((await endNight(app)).sounds).toBeNull();
});

test("the alarm's own tone is never an event, nor is its echo", async () => {
    const app = await startListeningNight({ alarms: [...AT_22_30, { hour: 7 }] });
    const { microphone } = app.services;
    await app.advanceTo("2027-01-11T22:46:00Z");
    await microphone.hear(recording(16, [{ atSec: 4, sound: beep(3, 880) }]).samples);

    await app.dispatch(stopRing({ sleepOn: true }));
    await microphone.hear(recording(16, [{ atSec: 0, sound: beep(1.2, 880) }]).samples);
    expect(microphone.isOpen()).toBe(true);
    await endNight(app);
    expect(app.log()).toBeNull();
});

test("a free user's microphone gives the noise level and no clips", async () => {
    const app = await startListeningNight({ premium: false });
    await app.hearBang();
    await app.advance(2 * MINUTE);
    const night = await endNight(app);

    const [first, second] = unpackMinutes(app.stored(epochsKey(app.id)));
    expect(first.noiseDb).toBeGreaterThan(second.noiseDb + 10);
    expect([night.sounds, app.log(), app.fileUris()]).toEqual([null, null, []]);
});

test("no clip is saved once Premium has lapsed in the night", async () => {
    const app = await startListeningNight();
    await app.dispatch(entitlementChanged({ premium: false }));
    await app.hearBang();

    expect(app.fileUris()).toEqual([]);
});

test("with sound detection off the microphone stays shut", async () => {
    const app = await startListeningNight({ settings: { soundDetectionEnabled: false } });
    await app.advance(MINUTE);

    expect(app.services.calls).not.toContain("microphone.start");
});

test("a stream that cannot be analysed ends the listening, not the night", async () => {
    const app = await startListeningNight({ alarms: AT_22_30 });
    await app.services.microphone.hear(new Float32Array(200).fill(0.1), 100);
    expect(app.services.microphone.isOpen()).toBe(false);

    await app.advance(30 * MINUTE);
    expect(app.services.speaker.isAudible()).toBe(true);
});
