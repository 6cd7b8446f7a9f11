import { Unzip, UnzipInflate, unzipSync } from "fflate";

import { sum } from "@/utils/numbers";

import { Refusal } from "./refusal";
import { inSlices } from "./slices";

const FILE_MAX_MB = 100;

// Deflate packs up to a thousand to one, so a slice of a zip is kept smaller.
const SLICE_BYTES = 64 * 1024;
const ZIP_SLICE_BYTES = 16 * 1024;

/** What the decoder puts in place of bytes that are not UTF-8. */
export const UNREADABLE_LETTER = "\uFFFD";

export const checkSize = (bytes) => {
    if (bytes > FILE_MAX_MB * 1e6) throw new Refusal("tooLarge", { limit: FILE_MAX_MB });
};

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

/** Reads only the zip's table of contents. */
const findExport = (bytes) => {
    const entries = [];
    unzipSync(bytes, { filter: (entry) => !entries.push(entry) });
    checkSize(sum(entries.map((entry) => entry.originalSize)));
    const tables = entries.filter(({ name }) => /(^|\/)[^./][^/]*\.csv$/i.test(name));
    const named = tables.filter(({ name }) => /(^|\/)sleep-export\.csv$/i.test(name));
    const found = named.length ? named : tables;
    if (found.length !== 1) throw new Refusal(found.length ? "manyTables" : "noTable");
    return found[0];
};

const unpack = async (bytes, take, onProgress) => {
    try {
        const { name, originalSize } = findExport(bytes);
        let left = originalSize;
        const zip = new Unzip((file) => {
            if (file.name !== name) return;
            file.ondata = (error, chunk, isLast) => {
                if (error) throw error;
                left -= chunk.length;
                if (left < 0) throw new Refusal("damagedZip");
                take(chunk, isLast);
            };
            file.start();
        });
        zip.register(UnzipInflate);
        const push = (from, to) =>
            zip.push(bytes.subarray(from, to), to === bytes.length);
        await inSlices(bytes.length, ZIP_SLICE_BYTES, push, onProgress);
        if (left) throw new Refusal("damagedZip");
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal("damagedZip");
    }
};

/** The text of a UTF-8 file, or of the export inside a zip. */
export const readText = async (bytes, onProgress) => {
    checkSize(bytes.length);
    const decoder = new TextDecoder();
    const pieces = [];
    const take = (chunk, isLast) =>
        pieces.push(decoder.decode(chunk, { stream: !isLast }));
    if (isZip(bytes)) {
        await unpack(bytes, take, onProgress);
    } else {
        const push = (from, to) => take(bytes.subarray(from, to), to === bytes.length);
        await inSlices(bytes.length, SLICE_BYTES, push, onProgress);
    }
    return pieces.join("");
};
