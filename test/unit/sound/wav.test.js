import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { encodeWav, toInt16 } from "@/utils/sound/wav";

import * as listen from "../../../scripts/replay/listen";
import { readWav } from "../../../scripts/replay/readWav";
import * as tag from "../../../scripts/replay/tag";
import { recording, snore, speech } from "../../support/sounds";

const folder = mkdtempSync(join(tmpdir(), "wav-"));
afterAll(() => rmSync(folder, { recursive: true }));

const saved = (bytes, name = "sound.wav") => {
    writeFileSync(join(folder, name), bytes);
    return join(folder, name);
};
const small = () => Buffer.from(encodeWav(Int16Array.of(1, -2), 16_000));

test("a WAV file has the standard header, then the samples", () => {
    expect(small().toString("hex")).toBe(
        "524946462800000057415645" +
            "666d74201000000001000100803e0000007d000002001000" +
            "64617461040000000100feff"
    );
});

test("samples past full scale are clipped, not wrapped", () => {
    expect([...toInt16([0, 0.5, 1.7, -3, NaN])]).toEqual([0, 16383, 32767, -32767, 0]);
});

test("part of a larger array is encoded alone, and reads back", () => {
    const part = Int16Array.of(9, 16384, -32768, 9).subarray(1, 3);
    const { samples, sampleRate } = readWav(saved(encodeWav(part, 44_100)));
    expect([sampleRate, ...samples]).toEqual([44_100, 0.5, -1]);
});

test("other programs' chunks are skipped, even one that holds the word data", () => {
    const note = Buffer.from("LIST\x05\0\0\0data!\0", "latin1");
    const file = saved(
        Buffer.concat([small().subarray(0, 36), note, small().subarray(36)])
    );
    expect([...readWav(file).samples]).toEqual([1 / 32768, -2 / 32768]);
});

test.each([
    ["not a WAV file", Buffer.from("hello")],
    ["holds no audio", small().subarray(0, 30)],
    ["holds no audio", small().subarray(0, 44)],
    ["must be 16-bit mono PCM", small().fill(2, 22, 23)],
    ["a sample rate of 0 Hz", small().fill(0, 24, 28)]
])("a bad file is refused by name: %s", (reason, bytes) => {
    expect(() => readWav(saved(bytes))).toThrow(`sound.wav: ${reason}`);
});

test("replay gives an entry for each file", () => {
    const files = [snore(1.5), speech(2)].map((sound, i) => {
        const { samples, sampleRate } = recording(4, [{ atSec: 1, sound }], {
            sampleRate: 22_050
        });
        return saved(encodeWav(toInt16(samples), sampleRate), `${i}.wav`);
    });
    expect(tag.run(files)).toEqual(["snore", "talk"]);
    expect(listen.run(files)).toEqual(
        ["snore", "talk"].map((type) => [
            { type, startSec: expect.closeTo(1, 0), endSec: expect.closeTo(2.7, 0) }
        ])
    );
});
