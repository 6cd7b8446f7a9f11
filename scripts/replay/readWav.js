import { checkSampleRate } from "@/utils/sound/resample";

import { decodeFile } from "./decodeFile";

const PCM = 1;
const EXTENSIBLE = 0xfffe;

const chunksOf = (bytes) => {
    const tagAt = (at) => bytes.toString("latin1", at, at + 4);
    if (tagAt(0) !== "RIFF" || tagAt(8) !== "WAVE") throw new Error("not a WAV file");
    const chunks = new Map();
    for (let at = 12; at + 8 <= bytes.length && !chunks.has("data");) {
        const size = bytes.readUInt32LE(at + 4);
        chunks.set(tagAt(at), bytes.subarray(at + 8, at + 8 + size));
        at += 8 + size + (size % 2);
    }
    return chunks;
};

const decodeWav = (bytes) => {
    const chunks = chunksOf(bytes);
    const [format, data] = [chunks.get("fmt "), chunks.get("data")];
    if (!(format?.length >= 16 && data?.length >= 2)) throw new Error("holds no audio");
    const [encoding, channels, bits] = [0, 2, 14].map((at) => format.readUInt16LE(at));
    if (![PCM, EXTENSIBLE].includes(encoding) || channels !== 1 || bits !== 16) {
        throw new Error(
            `must be 16-bit mono PCM, not ${bits}-bit with ${channels} channel(s)`
        );
    }
    const sampleRate = format.readUInt32LE(4);
    checkSampleRate(sampleRate);
    const samples = new Float32Array(Math.floor(data.length / 2));
    for (let i = 0; i < samples.length; i++) samples[i] = data.readInt16LE(2 * i) / 32768;
    return { samples, sampleRate };
};

/** Reads a 16-bit mono WAV file as `{ samples, sampleRate }`, or says what is wrong. */
export const readWav = (file) => decodeFile(file, decodeWav);
