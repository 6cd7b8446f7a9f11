import { checkSize } from "./fileSize";
import { eachChunk } from "./slices";
import { isZip, unpackExport } from "./zip";

const CHUNK_BYTES = 64 * 1024;

/** What the decoder puts in place of bytes that are not UTF-8. */
export const UNREADABLE_LETTER = "\uFFFD";

/**
 * The text of a UTF-8 file, or of the export inside a zip, in blocks of whole lines. Joining
 * them would hold a large file in memory once more.
 */
export const readBlocks = async (bytes, onProgress) => {
    checkSize(bytes.length);
    const decoder = new TextDecoder();
    const blocks = [];
    let rest = "";
    const take = (chunk) => {
        const text = decoder.decode(chunk, { stream: true });
        const cut = text.lastIndexOf("\n") + 1;
        if (cut) blocks.push(rest + text.slice(0, cut));
        rest = cut ? text.slice(cut) : rest + text;
    };
    if (isZip(bytes)) await unpackExport(bytes, take, onProgress);
    else await eachChunk(bytes, CHUNK_BYTES, take, onProgress);
    return [...blocks, rest + decoder.decode()];
};
