// Stands in for expo-audio, with the one audio session that iOS gives an app.
import { createEvent } from "./system";

export const session = {};

export const resetAudio = () =>
    Object.assign(session, {
        category: "ambient",
        mixes: true,
        inBackground: false,
        autoplay: true,
        players: [],
        streams: []
    });

const createAudioPlayer = () => {
    const updates = createEvent();
    const player = {
        playing: false,
        currentStatus: {},
        report: (status) => {
            Object.assign(player, status);
            updates.emit(status);
        },
        addListener: (name, listener) =>
            name === "playbackStatusUpdate" && updates.add(listener),
        play: jest.fn(() => {
            if (session.inBackground && !session.mixes)
                throw new Error("Cannot interrupt");
            if (session.autoplay)
                player.report({ playing: session.category === "playback" });
        }),
        pause: () => player.report({ playing: false }),
        remove: jest.fn(),
        release: jest.fn()
    };
    session.players.push(player);
    return player;
};

export const openInput = jest.fn(async () => {});

class AudioStream {
    buffers = createEvent();
    isStreaming = false;
    release = jest.fn();

    constructor(format) {
        this.format = format;
        session.streams.push(this);
    }

    addListener(name, listener) {
        return name === "audioStreamBuffer" && this.buffers.add(listener);
    }

    async start() {
        await openInput();
        session.category = "record";
        this.isStreaming = true;
    }

    stop() {
        this.isStreaming = false;
    }
}

export const library = {
    getRecordingPermissionsAsync: async () => ({ status: "granted" }),
    AudioModule: { AudioStream },
    createAudioPlayer: jest.fn(createAudioPlayer),
    setAudioModeAsync: jest.fn(async ({ playsInSilentMode, interruptionMode }) => {
        session.category = playsInSilentMode ? "playback" : "ambient";
        session.mixes = interruptionMode !== "doNotMix";
    })
};
