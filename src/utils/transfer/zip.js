import { buf as crc32 } from "crc-32";
import { strFromU8, unzipSync } from "fflate";
import { Inflate } from "pako/browser/inflate";

import { sum } from "@/utils/numbers";

import { checkSize } from "./fileSize";
import { Refusal } from "./refusal";
import { eachChunk } from "./slices";

// Deflate packs up to a thousand to one, so a chunk is kept small.
const CHUNK_BYTES = 16 * 1024;
const ENTRY_SIGNATURE = 0x04034b50;
const TRAILER_SIGNATURE = 0x08074b50;
const HAS_TRAILER = 0x8;
const UTF8_NAME = 0x800;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

/** Reads only the zip's table of contents. */
const listEntries = (bytes) => {
    const entries = [];
    unzipSync(bytes, { filter: (entry) => !entries.push(entry) });
    return entries;
};

const chooseExport = (entries) => {
    const tables = entries.filter(({ name }) => /(^|\/)[^./][^/]*\.csv$/i.test(name));
    const named = tables.filter(({ name }) => /(^|\/)sleep-export\.csv$/i.test(name));
    const found = named.length ? named : tables;
    if (found.length !== 1) throw new Refusal(found.length ? "manyTables" : "noTable");
    return found[0];
};

// A trailer's signature is optional.
const trailerFieldsAt = (view, end) =>
    view.getUint32(end, true) === TRAILER_SIGNATURE ? end + 4 : end;

/**
 * Steps from entry to entry by their listed sizes. Android writes none in an entry's own
 * header, so fflate's `Unzip` would end it at any packed bytes that look like a signature.
 */
const readEntry = (wanted, bytes, entries) => {
    const sizes = new Map(entries.map(({ name, size }) => [name, size]));
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let at = 0; at >= 0; at = bytes.indexOf(bytes[0], at + 1)) {
        if (view.getUint32(at, true) !== ENTRY_SIGNATURE) continue;
        const [flags, nameLength, extraLength] = [6, 26, 28].map((offset) =>
            view.getUint16(at + offset, true)
        );
        const nameEnd = at + 30 + nameLength;
        const name = strFromU8(bytes.subarray(at + 30, nameEnd), !(flags & UTF8_NAME));
        const start = nameEnd + extraLength;
        const end = start + (sizes.get(name) ?? 0);
        if (name === wanted) {
            const crcAt = flags & HAS_TRAILER ? trailerFieldsAt(view, end) : at + 14;
            return {
                packed: bytes.subarray(start, end),
                crc: view.getInt32(crcAt, true)
            };
        }
        at = end - 1;
    }
    throw new Refusal("damagedZip");
};

// pako takes a third less time than fflate, on what is the longest step of an import.
const inflatingTo = (take) => {
    const stream = new Inflate({ raw: true });
    stream.onData = take;
    return (chunk) => stream.push(chunk);
};

/** Calls `take(chunk)` with the bytes of the one export in a zip. */
export const unpackExport = async (bytes, take, onProgress) => {
    try {
        const entries = listEntries(bytes);
        checkSize(sum(entries.map((entry) => entry.originalSize)));
        const { name, compression, originalSize } = chooseExport(entries);
        const entry = readEntry(name, bytes, entries);
        let left = originalSize;
        let crc = 0;
        const count = (chunk) => {
            left -= chunk.length;
            if (left < 0) throw new Refusal("damagedZip");
            crc = crc32(chunk, crc);
            take(chunk);
        };
        const push = compression ? inflatingTo(count) : count;
        await eachChunk(entry.packed, CHUNK_BYTES, push, onProgress);
        if (left || crc !== entry.crc) throw new Refusal("damagedZip");
    } catch (error) {
        throw error instanceof Refusal ? error : new Refusal("damagedZip");
    }
};
