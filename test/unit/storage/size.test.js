import { measureStorage } from "@/state/actions/storageActions";
import { FORMAT_KEY, epochsKey } from "@/state/storage/keys";

import { startTestApp } from "../../support/testApp";

test("the storage used follows every change, and reads only what changed", async () => {
    const [a, b, c] = ["a", "b", "c"].map(epochsKey);
    const app = await startTestApp({ stored: { [a]: "one", [b]: "two", [c]: "three" } });
    const { files, storage, vault } = app.services;
    const onDisk = () => [...storage.contents].flat().join("").length;
    expect(await app.dispatch(measureStorage())).toEqual({ records: onDisk(), audio: 0 });

    vault.write(a, "a longer value");
    vault.remove(b);
    await files.write("clips/a.wav", new Uint8Array(4));
    await files.write("tracks/a.mp3", new Uint8Array(5));
    await app.settle();
    const reads = jest.spyOn(storage, "multiGet");
    expect(await app.dispatch(measureStorage())).toEqual({ records: onDisk(), audio: 9 });
    expect(reads.mock.calls).toEqual([[[a, FORMAT_KEY]]]);
});
