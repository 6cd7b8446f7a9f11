const HEADER_BYTES = 44;
const FULL_SCALE = 32767;

/** Samples from −1 to 1 as 16-bit ones. Anything louder is clipped, not wrapped. */
export const toInt16 = (samples) => {
    const whole = new Int16Array(samples.length);
    for (let i = 0; i < whole.length; i++) {
        const sample = samples[i];
        whole[i] = FULL_SCALE * (sample > 1 ? 1 : sample < -1 ? -1 : sample);
    }
    return whole;
};

/** The bytes of a 16-bit mono WAV file. */
export const encodeWav = (samples, sampleRate) => {
    const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
    const view = new DataView(bytes.buffer);
    const writeTag = (at, tag) =>
        [...tag].forEach((letter, i) => view.setUint8(at + i, letter.charCodeAt(0)));

    writeTag(0, "RIFF");
    view.setUint32(4, bytes.length - 8, true);
    writeTag(8, "WAVEfmt ");
    view.setUint32(16, 16, true); // size of the format chunk
    view.setUint16(20, 1, true); // PCM
    view.setUint16(22, 1, true); // channels
    view.setUint32(24, sampleRate, true);
    view.setUint32(28, 2 * sampleRate, true); // bytes a second
    view.setUint16(32, 2, true); // bytes a sample
    view.setUint16(34, 16, true); // bits a sample
    writeTag(36, "data");
    view.setUint32(40, samples.byteLength, true);
    // Phones are little-endian, as WAV is, so the samples are copied in one go.
    new Int16Array(bytes.buffer, HEADER_BYTES).set(samples);
    return bytes;
};
