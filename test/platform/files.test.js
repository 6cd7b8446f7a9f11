import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { MINUTE } from "@/utils/time/units";

import { createDocuments } from "../../platform/files/documents";
import { createFiles } from "../../platform/files/files";
import { disk, folders, putFile, resetDisk } from "./support/fileSystem";
import { resetSystem, runOn } from "./support/system";

jest.mock("expo-file-system", () => require("./support/fileSystem").library);
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const EXPORT = { name: "nights.csv", mimeType: "text/csv", bytes: BYTES };
const files = createFiles();
const onDisk = () => [...disk.keys()];

const pick = (kind) => {
    const uri = "/cache/DocumentPicker/copy";
    getDocumentAsync.mockImplementationOnce(async () => {
        putFile(uri, BYTES);
        return { canceled: false, assets: [{ name: "Chosen", uri }] };
    });
    return createDocuments().pick(kind);
};

beforeEach(() => {
    resetSystem();
    resetDisk();
});

test("clips are written, listed and removed by relative paths", async () => {
    expect(await files.list("clips")).toEqual([]);
    await files.write("clips/a.wav", BYTES);
    expect([...disk]).toEqual([["/documents/clips/a.wav", BYTES]]);
    expect(await files.list("clips")).toEqual([{ fileUri: "clips/a.wav", bytes: 3 }]);
    await files.remove("clips/a.wav");
    await files.remove("clips/a.wav");
    expect(onDisk()).toEqual([]);
});

test("a full disk is named, and leaves no half-written file", async () => {
    Paths.availableDiskSpace = 2;
    await expect(files.write("clips/a.wav", BYTES)).rejects.toMatchObject({
        code: "diskFull"
    });
    expect(onDisk()).toEqual([]);
});

test("a picked track ends up in the app's folder alone", async () => {
    await files.copyIn(await pick("audio"), "tracks/a.mp3");
    expect(getDocumentAsync).toHaveBeenCalledWith({
        type: "audio/*",
        copyToCacheDirectory: true
    });
    expect(onDisk()).toEqual(["/documents/tracks/a.mp3"]);
});

test("a picked track that has gone fails to copy", async () => {
    const picked = await pick("audio");
    disk.clear();
    await expect(files.copyIn(picked, "tracks/a.mp3")).rejects.toMatchObject({
        code: "failed"
    });
});

test("an import's copy is deleted once it is read", async () => {
    const picked = await pick("data");
    expect(picked).toMatchObject({ name: "Chosen", size: 3 });
    expect(await picked.read()).toEqual(BYTES);
    expect(onDisk()).toEqual([]);
    expect(await picked.read()).toEqual(BYTES);
});

test("a copy that was refused unread is deleted in a while", async () => {
    await pick("data");
    jest.advanceTimersByTime(5 * MINUTE);
    expect(onDisk()).toEqual([]);
});

test("backing out of the picker gives null", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await createDocuments().pick("data")).toBeNull();
});

test("iOS deletes a shared copy as the sheet closes, even on a failure", async () => {
    let shared;
    shareAsync.mockImplementationOnce(async (uri, options) => {
        shared = { uri, ...options, bytes: disk.get(uri) };
        throw new Error("No sheet");
    });
    await expect(createDocuments().share(EXPORT)).rejects.toThrow("No sheet");
    expect(shared).toEqual({
        uri: "/cache/shared/nights.csv",
        mimeType: "text/csv",
        bytes: BYTES
    });
    expect(onDisk()).toEqual([]);
});

test("Android gives the chosen app time to read each shared copy", async () => {
    runOn("android");
    const documents = createDocuments();
    await documents.share(EXPORT);
    jest.advanceTimersByTime(4 * MINUTE);
    await documents.share(EXPORT);
    jest.advanceTimersByTime(4 * MINUTE);
    expect(onDisk()).toHaveLength(1);
    jest.advanceTimersByTime(MINUTE);
    expect(onDisk()).toEqual([]);
});

test("a launch clears the copies that a kill left", () => {
    ["/cache/shared/a", "/cache/unfinished/b", "/documents/clips/c"].forEach((uri) =>
        putFile(uri, BYTES)
    );
    createDocuments();
    expect(onDisk()).toEqual(["/documents/clips/c"]);
});

test("removing everything keeps only the folders that iCloud is told to skip", async () => {
    await files.write("clips/a.wav", BYTES);
    await files.write("tracks/b.mp3", BYTES);
    await pick("data");
    await files.removeAll();
    expect(onDisk()).toEqual([]);
    expect([...folders]).toEqual(["/documents/clips", "/documents/tracks"]);
});
