import { ease, toSamples } from "./voices";

// 1.5 dB of headroom, so that a phone's resampler does not clip between samples.
const CEILING = 0.84;
const ECHO_SECONDS = [0.0313, 0.0379, 0.0431, 0.0497, 0.0571, 0.0677];
const ROOM_DECAY_SECONDS = 1.3;
const FADE_OUT_SECONDS = 0.45;

const playNotes = ({ seconds, notes }) => {
    const track = new Float64Array(toSamples(seconds));
    for (const note of notes) {
        const rest = track.subarray(toSamples(note.at));
        const sound = note.voice(note.hz, note.seconds).subarray(0, rest.length);
        sound.forEach((value, index) => (rest[index] += value * note.level));
    }
    return track;
};

const addRoom = (dry, amount) => {
    const track = dry.slice();
    for (const seconds of ECHO_SECONDS) {
        const line = new Float64Array(toSamples(seconds));
        const feedback = 10 ** ((-3 * seconds) / ROOM_DECAY_SECONDS);
        let dulled = 0;
        dry.forEach((value, index) => {
            const slot = index % line.length;
            dulled += 0.7 * (line[slot] - dulled);
            line[slot] = value + dulled * feedback;
            track[index] += (dulled * amount * 2) / ECHO_SECONDS.length;
        });
    }
    return track;
};

/** Turns peaks down smoothly, starting just before each, instead of cutting them off. */
const limit = (track) => {
    const gains = track.map((value) => Math.min(1, CEILING / Math.abs(value)));
    const [attack, release] = [0.01, 0.25].map((seconds) => 1 / toSamples(seconds));
    for (let index = gains.length - 2; index >= 0; index--) {
        gains[index] = Math.min(gains[index], gains[index + 1] + attack);
    }
    for (let index = 1; index < gains.length; index++) {
        gains[index] = Math.min(gains[index], gains[index - 1] + release);
    }
    return track.map((value, index) => value * gains[index]);
};

const setLevel = (track, levelDb) => {
    const power = track.reduce((total, value) => total + value ** 2, 0) / track.length;
    const gain = 10 ** (levelDb / 20) / Math.sqrt(power);
    return limit(track.map((value) => value * gain));
};

/** A score as 16-bit samples at an RMS level in dBFS. It ends in silence, so it loops. */
export const mixdown = (score, levelDb) => {
    const track = addRoom(playNotes(score), score.room).map(
        (value, index, { length }) =>
            value * ease(length - 1 - index, toSamples(FADE_OUT_SECONDS))
    );
    // The second pass makes up the level that limiting took from the first.
    const levelled = setLevel(setLevel(track, levelDb), levelDb);
    return Int16Array.from(levelled, (value) => Math.round(value * 32_767));
};
