import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

import { TONES } from "@/assets";
import { createAudioSession } from "@/runtime/audioSession";

import { createMicrophone } from "../../platform/audio/microphone";
import { createSpeaker } from "../../platform/audio/speaker";
import { createClock } from "../../platform/clock";
import { openInput, resetAudio, session } from "./support/audio";
import { putFile } from "./support/fileSystem";
import { resetSystem, settle } from "./support/system";

jest.mock("expo-audio", () => require("./support/audio").library);
jest.mock("expo-file-system", () => require("./support/fileSystem").library);
jest.mock("react-native-volume-manager", () => ({
    VolumeManager: {
        getVolume: async () => ({ volume: 0.2, alarm: 1 }),
        setVolume: jest.fn()
    }
}));

const TONE = { tone: "daybreak" };
const TRACK = { fileUri: "tracks/song.mp3" };
const codeOf = (promise) => promise.catch(({ code }) => code);
let speaker, microphone;

beforeEach(() => {
    resetSystem();
    resetAudio();
    putFile("/documents/tracks/song.mp3", Uint8Array.of(1));
    speaker = createSpeaker();
    microphone = createMicrophone();
});

test("a tone plays with the whole audio mode set", async () => {
    await speaker.play(TONE, { loop: true, volume: 0.1 });
    expect(createAudioPlayer).toHaveBeenCalledWith(TONES.daybreak, {
        keepAudioSessionActive: true
    });
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
        interruptionMode: "doNotMix",
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        shouldRouteThroughEarpiece: false,
        allowsRecording: false,
        allowsBackgroundRecording: false
    });
    expect(session.players).toMatchObject([{ playing: true, loop: true, volume: 0.1 }]);

    speaker.setVolume(0.5);
    await speaker.stop();
    expect(session.players).toMatchObject([{ playing: false, volume: 0.5 }]);
    expect(session.players[0].release).toHaveBeenCalledTimes(1);
});

test("a tone plays even if setting the mode never returns", async () => {
    setAudioModeAsync.mockReturnValueOnce(new Promise(() => {}));
    session.category = "playback";
    speaker.play(TONE);
    await jest.advanceTimersByTimeAsync(2000);
    expect(speaker.isPlaying()).toBe(true);
});

test("a locked iPhone rings after a night of listening and a phone call", async () => {
    const audio = createAudioSession({ clock: createClock(), microphone, speaker });
    await audio.listen(() => {});
    // No buffer comes, though the stream still says that it is streaming.
    await jest.advanceTimersByTimeAsync(5000);
    expect(session.streams).toMatchObject([
        { isStreaming: false },
        { isStreaming: true }
    ]);

    session.inBackground = true;
    await audio.play("ring", TONE, { loop: true });
    expect(session.streams[1].isStreaming).toBe(false);
    expect(session).toMatchObject({ category: "playback", mixes: true });
    expect(speaker.isPlaying()).toBe(true);
});

test.each([
    ["fails", () => session.players[0].report({ error: "Cannot decode" })],
    ["never starts", () => jest.advanceTimersByTimeAsync(5000)]
])("a track that %s is unplayable", async (_, happen) => {
    session.autoplay = false;
    const outcome = codeOf(speaker.play(TRACK));
    await settle();
    await happen();
    expect(await outcome).toBe("unplayable");
    expect(session.players[0].release).toHaveBeenCalledTimes(1);
});

test("a missing track is unplayable at once", async () => {
    expect(await codeOf(speaker.play({ fileUri: "tracks/gone.mp3" }))).toBe("unplayable");
    expect(await codeOf(speaker.measure({ fileUri: "tracks/gone.mp3" }))).toBe(
        "unplayable"
    );
});

test("a sound that is stopped while starting neither plays nor fails", async () => {
    await Promise.all([speaker.play(TONE), speaker.stop()]);
    expect(session.players[0].play).not.toHaveBeenCalled();
});

test("only the playing sound reports its end", async () => {
    const [replaced, playing] = [jest.fn(), jest.fn()];
    await speaker.play(TONE, { onEnd: replaced });
    await speaker.play(TRACK, { onEnd: playing });
    session.players.forEach((player) => player.report({ didJustFinish: true }));
    expect(replaced).not.toHaveBeenCalled();
    expect(playing).toHaveBeenCalledTimes(1);
});

test("a track is measured in the app's folder, without taking the session", async () => {
    const seconds = speaker.measure(TRACK);
    session.players[0].report({ isLoaded: true, duration: 187.5 });
    expect(await seconds).toBe(187.5);
    expect(createAudioPlayer.mock.lastCall[0]).toEqual({
        uri: "/documents/tracks/song.mp3"
    });
    expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test("the media volume and vibration are the system's", async () => {
    expect(await speaker.getMediaVolume()).toBe(0.2);
    await speaker.setMediaVolume(0.7);
    expect(VolumeManager.setVolume).toHaveBeenCalledWith(0.7, {
        type: "music",
        showUI: true
    });
    speaker.setVibrating(true);
    expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
    speaker.setVibrating(false);
    expect(Vibration.cancel).toHaveBeenCalled();
});

test("the microphone gives one channel, at the rate of each buffer", async () => {
    const heard = [];
    await microphone.start((samples, rate) => heard.push([...samples, rate]));
    const [{ format, buffers }] = session.streams;
    const { buffer: data } = Float32Array.of(0.5, -0.5, 1, -1);
    buffers.emit({ data, channels: 1, sampleRate: 16_000 });
    buffers.emit({ data, channels: 2, sampleRate: 48_000 });
    expect(format).toEqual({ sampleRate: 16_000, channels: 1, encoding: "float32" });
    expect(heard).toEqual([
        [0.5, -0.5, 1, -1, 16_000],
        [0.5, -0.5, 48_000]
    ]);
});

test("a microphone that is stopped while starting ends up closed", async () => {
    await Promise.all([microphone.start(() => {}), microphone.stop()]);
    expect(session.streams).toMatchObject([{ isStreaming: false }]);
});

test("a busy microphone gives a typed error, and is let go", async () => {
    openInput.mockRejectedValueOnce(new Error("In a call"));
    expect(await codeOf(microphone.start(() => {}))).toBe("microphoneUnavailable");
    expect(session.streams[0].release).toHaveBeenCalled();
});
